import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { clearPremiumSheetRequest, usePremiumSheetStore } from '../../store/premiumSheet.js';
import BottomSheet from '../common/BottomSheet.js';
import Notice from '../common/Notice.js';
import PremiumBenefits from './PremiumBenefits.js';
import PurchaseOptions from './PurchaseOptions.js';

/** Renders the request of `openPremiumSheet`. */
export default function PremiumSheet() {
  const { t } = useTranslation();
  const request = usePremiumSheetStore((state) => state.request);
  const sheetRef = useRef(null);

  useEffect(() => {
    if (request) sheetRef.current.openSheet();
  }, [request]);

  return (
    <BottomSheet ref={sheetRef} title={t('premium.title')} onClose={clearPremiumSheetRequest}>
      {request?.reason && (
        <Notice
          icon="sparkles-outline"
          message={t(`premium.reasons.${request.reason}`, PLAN_LIMITS.free)}
        />
      )}
      <PremiumBenefits />
      <PurchaseOptions closeSheet={() => sheetRef.current.closeSheet()} />
    </BottomSheet>
  );
}

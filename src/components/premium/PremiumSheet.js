import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInStep } from '../../hooks/account/useSignInStep.js';
import { useRouteStep } from '../../hooks/common/useRouteStep.js';
import { useIsAppLocked } from '../../hooks/useAppLock.js';
import {
  clearPremiumSheetRequest,
  openPremiumSheet,
  usePremiumSheetStore,
} from '../../store/premiumSheet.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import Notice from '../common/status/Notice.js';
import PolicyLinks from './PolicyLinks.js';
import PremiumBenefits from './PremiumBenefits.js';
import PremiumCoverageNotice from './PremiumCoverageNotice.js';
import PurchaseOptions from './PurchaseOptions.js';

/** Renders the request of `openPremiumSheet`. */
export default function PremiumSheet() {
  const { t } = useTranslation();
  const request = usePremiumSheetStore((state) => state.request);
  const isAppLocked = useIsAppLocked();
  const openRoute = useRouteStep();
  const openSignIn = useSignInStep();
  const sheetRef = useRef(null);
  const closeSheet = () => sheetRef.current.closeSheet();
  const reopenSheet = () => openPremiumSheet(request?.reason);

  useEffect(() => {
    if (request && !isAppLocked) sheetRef.current.openSheet();
  }, [request, isAppLocked]);

  // The screen behind the sheet stays mounted during sign-in, so its draft is kept.
  async function signInAndReopen() {
    await closeSheet();
    openSignIn(reopenSheet);
  }

  async function showPolicyAndReopen(pathname) {
    await closeSheet();
    openRoute(pathname, reopenSheet);
  }

  return (
    <BottomSheet ref={sheetRef} title={t('premium.title')} onClose={clearPremiumSheetRequest}>
      {request?.reason && (
        <Notice
          icon="sparkles-outline"
          message={t(`premium.reasons.${request.reason}`, PLAN_LIMITS.free)}
        />
      )}
      <PremiumBenefits />
      <PremiumCoverageNotice />
      <PurchaseOptions closeSheet={closeSheet} onSignIn={signInAndReopen} />
      <PolicyLinks onOpen={showPolicyAndReopen} />
    </BottomSheet>
  );
}

import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignInStep } from '../../hooks/account/useSignInStep.js';
import { useSelectedChild } from '../../hooks/children/useChildren.js';
import { useRouteStep } from '../../hooks/common/useRouteStep.js';
import { useIsAppLocked } from '../../hooks/useAppLock.js';
import {
  clearPremiumSheetRequest,
  openPremiumSheet,
  usePremiumSheetStore,
} from '../../store/premiumSheet.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import PolicyLinks from './PolicyLinks.js';
import PremiumBenefits from './PremiumBenefits.js';
import PremiumCoverageNotice from './PremiumCoverageNotice.js';
import PremiumPreview from './PremiumPreview.js';
import PurchaseOptions from './PurchaseOptions.js';

/** Renders the request of `openPremiumSheet`. */
export default function PremiumSheet() {
  const { t } = useTranslation();
  const request = usePremiumSheetStore((state) => state.request);
  const reason = request?.reason;
  const child = useSelectedChild();
  const isAppLocked = useIsAppLocked();
  const openRoute = useRouteStep();
  const openSignIn = useSignInStep();
  const sheetRef = useRef(null);
  const closeSheet = () => sheetRef.current.closeSheet();
  const reopenSheet = () => openPremiumSheet(reason);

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
      {child?.canManage && <PremiumPreview child={child} reason={reason} />}
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" maxSize="message" align="center">
          {t('premium.headline', { context: reason })}
        </AppText>
        <AppText variant="small" color="textMuted" maxSize="control" align="center">
          {reason ? t(`premium.reasons.${reason}`, PLAN_LIMITS) : t('premium.summary')}
        </AppText>
      </View>
      <PremiumCoverageNotice />
      <PurchaseOptions closeSheet={closeSheet} onSignIn={signInAndReopen} />
      <PremiumBenefits />
      <PolicyLinks onOpen={showPolicyAndReopen} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, paddingVertical: SPACING.xs } });

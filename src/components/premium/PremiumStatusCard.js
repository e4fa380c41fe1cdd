import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../hooks/premium/usePremium.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import GradientCard from '../common/cards/GradientCard.js';
import QueryView from '../common/status/QueryView.js';

export default function PremiumStatusCard() {
  const { t } = useTranslation();
  const entitlementQuery = useEntitlement();

  return (
    <QueryView query={entitlementQuery}>
      {(entitlement) => (
        <GradientCard
          icon="sparkles-outline"
          overline={t('premium.yourPlan')}
          title={t(`premium.status.${getPlanStatus(entitlement)}.title`)}
          subtitle={t(`premium.status.${getPlanStatus(entitlement)}.subtitle`, {
            date: entitlement.expiresAt,
            context: entitlement.period,
          })}
          onPress={openPremiumSheet}
        />
      )}
    </QueryView>
  );
}

function getPlanStatus({ plan, expiresAt }) {
  return plan === 'free' && expiresAt ? 'lapsed' : plan;
}

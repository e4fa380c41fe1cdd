import { useTranslation } from 'react-i18next';
import { usePremiumCoverage } from '../../hooks/premium/usePremium.js';
import { formatMemberName } from '../../utils/memberFormatters.js';
import Notice from '../common/status/Notice.js';

/** Says whose Premium covers each child that has another owner, and what a purchase would add. */
export default function PremiumCoverageNotice() {
  const { t } = useTranslation();
  const coverage = usePremiumCoverage().data;
  if (!coverage?.sharedChildren.length) return null;

  const { plan, sharedChildren, upgradableNames } = coverage;
  const sentences = sharedChildren.map((child) => describeChild(t, child, plan));
  if (plan === 'free') {
    const names = upgradableNames.join(', ');
    sentences.push(
      t(names ? 'premium.coverage.purchase' : 'premium.coverage.noPurchase', { names }),
    );
  }
  return <Notice icon="people-outline" message={sentences.join(' ')} />;
}

function describeChild(t, { name, isOwner, subscribers }, plan) {
  if (subscribers.length > 0) {
    const names = subscribers.map((owner) => formatMemberName(t, owner)).join(', ');
    return t('premium.coverage.byOthers', { name, names });
  }
  if (!isOwner) return t('premium.coverage.ownersOnly', { name });
  return t(plan === 'premium' ? 'premium.coverage.byUser' : 'premium.coverage.none', { name });
}

import { useTranslation } from 'react-i18next';
import AppText from '../src/components/common/AppText.js';
import PolicyScreen from '../src/components/settings/PolicyScreen.js';

const LAST_UPDATE_DATE = '2027-01-08';
const SECTION_ICONS = {
  license: 'document-text-outline',
  content: 'images-outline',
  conduct: 'people-outline',
  premium: 'sparkles-outline',
  backups: 'archive-outline',
  liability: 'shield-outline',
  termination: 'exit-outline',
};

export default function TermsRoute() {
  const { t } = useTranslation();

  return (
    <PolicyScreen title={t('settings.terms')} keyPrefix="terms" sectionIcons={SECTION_ICONS}>
      <AppText variant="small" color="textMuted" align="center">
        {t('terms.lastUpdated', { date: LAST_UPDATE_DATE })}
      </AppText>
    </PolicyScreen>
  );
}

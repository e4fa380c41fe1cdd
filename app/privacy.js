import { useTranslation } from 'react-i18next';
import PolicyScreen from '../src/components/settings/PolicyScreen.js';

// docs/privacy.md lists the data that these sections must cover.
const SECTION_ICONS = {
  device: 'phone-portrait-outline',
  backups: 'archive-outline',
  account: 'person-outline',
  sync: 'cloud-outline',
  family: 'people-outline',
  browser: 'mail-outline',
  media: 'location-outline',
  suggestions: 'sparkles-outline',
  reports: 'flag-outline',
  deletion: 'trash-outline',
};

export default function PrivacyRoute() {
  const { t } = useTranslation();

  return (
    <PolicyScreen title={t('settings.privacy')} keyPrefix="privacy" sectionIcons={SECTION_ICONS} />
  );
}

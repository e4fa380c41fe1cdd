import { useTranslation } from 'react-i18next';
import PolicyScreen from '../src/components/settings/PolicyScreen.js';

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
    <PolicyScreen title={t('settings.terms')} keyPrefix="terms" sectionIcons={SECTION_ICONS} />
  );
}

import { useTranslation } from 'react-i18next';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function AboutSection() {
  const { t } = useTranslation();

  return (
    <ListSection title={t('about.appName')}>
      <ListRow icon="shield-checkmark-outline" title={t('settings.privacy')} href="/privacy" />
      <ListRow icon="document-text-outline" title={t('settings.terms')} href="/terms" />
      <ListRow icon="information-circle-outline" title={t('about.title')} href="/about" />
    </ListSection>
  );
}

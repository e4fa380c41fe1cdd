import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function AboutSection() {
  const { t } = useTranslation();

  return (
    <ListSection title={t('about.appName')}>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
      <ListRow
        icon="document-text-outline"
        title={t('settings.terms')}
        onPress={() => router.navigate('/terms')}
      />
      <ListRow
        icon="information-circle-outline"
        title={t('about.title')}
        onPress={() => router.navigate('/about')}
      />
    </ListSection>
  );
}

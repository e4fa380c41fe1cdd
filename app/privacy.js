import { useTranslation } from 'react-i18next';
import ScrollScreen from '../src/components/common/ScrollScreen.js';
import TextCard from '../src/components/common/TextCard.js';

// docs/privacy.md lists the code that makes each statement true.
const SECTION_ICONS = {
  device: 'phone-portrait-outline',
  backups: 'archive-outline',
  account: 'person-outline',
  sync: 'cloud-outline',
  family: 'people-outline',
  media: 'location-outline',
  suggestions: 'sparkles-outline',
  reports: 'flag-outline',
  deletion: 'trash-outline',
};

export default function PrivacyRoute() {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('settings.privacy')}>
      {Object.entries(SECTION_ICONS).map(([section, icon]) => (
        <TextCard
          key={section}
          icon={icon}
          title={t(`privacy.${section}.title`)}
          text={t(`privacy.${section}.text`)}
        />
      ))}
    </ScrollScreen>
  );
}

import { useTranslation } from 'react-i18next';
import TextCard from '../common/cards/TextCard.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import SupportSection from './SupportSection.js';

/** Shows `children`, then the texts at `<keyPrefix>.<section>` for each section in `sectionIcons`. */
export default function PolicyScreen({ title, keyPrefix, sectionIcons, children }) {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={title}>
      {children}
      {Object.entries(sectionIcons).map(([section, icon]) => (
        <TextCard
          key={section}
          icon={icon}
          title={t(`${keyPrefix}.${section}.title`)}
          text={t(`${keyPrefix}.${section}.text`)}
        />
      ))}
      <SupportSection />
    </ScrollScreen>
  );
}

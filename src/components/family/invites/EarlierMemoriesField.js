import { useTranslation } from 'react-i18next';
import RadioField from '../../common/forms/RadioField.js';

const VISIBILITY_ICONS = { shared: 'people-outline', private: 'lock-closed-outline' };

export default function EarlierMemoriesField(props) {
  const { t } = useTranslation();
  const options = Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`invite.earlierOptions.${value}`),
    subtitle: t(`invite.earlierHints.${value}`),
  }));

  return (
    <RadioField
      label={t('invite.earlierMemories')}
      hint={t('invite.newMemoriesHint')}
      options={options}
      {...props}
    />
  );
}

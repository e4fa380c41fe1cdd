import { useTranslation } from 'react-i18next';
import RadioField from '../common/forms/RadioField.js';

const ICONS = { shared: 'people-outline', private: 'lock-closed-outline' };

/** Asks whether the family of `child` may see one or several memories. Takes the props of `RadioField`. */
export default function VisibilityField({ child, isPlural, ...fieldProps }) {
  const { t } = useTranslation();
  const context = isPlural ? 'several' : undefined;

  return (
    <RadioField
      label={t('siblings.visibilityLabel', { name: child.name, context })}
      options={Object.entries(ICONS).map(([value, icon]) => ({
        value,
        icon,
        title: t(`siblings.visibility.${value}`, { context }),
      }))}
      {...fieldProps}
    />
  );
}

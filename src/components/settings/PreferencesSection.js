import { useTranslation } from 'react-i18next';
import { useSetting, useUpdateSettings } from '../../hooks/settings/useSettings.js';
import { LANGUAGE_OPTIONS } from '../../i18n/index.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import SelectRow from '../common/lists/SelectRow.js';

export default function PreferencesSection() {
  const { t } = useTranslation();
  const selectedLanguage = useSetting('language');
  const selectedColorScheme = useSetting('colorScheme');
  const settingsMutation = useUpdateSettings();
  const systemOption = { value: null, label: t('settings.followSystem') };

  return (
    <ListSection title={t('settings.preferences')}>
      <SelectRow
        icon="language-outline"
        title={t('settings.language')}
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={selectedLanguage}
        onChange={(language) => settingsMutation.mutate({ language })}
      />
      <SelectRow
        icon="contrast-outline"
        title={t('settings.theme')}
        options={[
          systemOption,
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        value={selectedColorScheme}
        onChange={(colorScheme) => settingsMutation.mutate({ colorScheme })}
      />
      <ListRow icon="notifications-outline" title={t('reminders.title')} href="/reminders" />
    </ListSection>
  );
}

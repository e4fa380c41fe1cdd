import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useUpdateSettings } from '../../hooks/settings/useSettings.js';
import { LANGUAGE_OPTIONS } from '../../i18n/index.js';
import { SPACING } from '../../utils/theme.js';
import AppLogo from '../common/AppLogo.js';
import AppText from '../common/AppText.js';
import ChipGroup from '../common/controls/ChipGroup.js';

export default function WelcomeHeader() {
  const { t } = useTranslation();
  const language = useLanguage();
  const settingsMutation = useUpdateSettings();

  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <AppLogo size={44} />
        <ChipGroup
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(language) => settingsMutation.mutate({ language })}
        />
      </View>
      <AppText role="heading" variant="title">
        {t('onboarding.title')}
      </AppText>
      <AppText variant="small" color="textMuted" maxSize="control">
        {t('onboarding.subtitle')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
});

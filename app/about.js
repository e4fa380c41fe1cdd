import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '../app.config.js';
import AppLogo from '../src/components/common/AppLogo.js';
import AppText from '../src/components/common/AppText.js';
import TextCard from '../src/components/common/cards/TextCard.js';
import ScrollScreen from '../src/components/common/screens/ScrollScreen.js';
import SupportSection from '../src/components/settings/SupportSection.js';
import { SPACING } from '../src/utils/theme.js';

export default function AboutRoute() {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('about.title')}>
      <View style={styles.header}>
        <AppLogo size={88} />
        <AppText variant="title">{t('about.appName')}</AppText>
        <AppText variant="small" color="textMuted">
          {t('about.version', { version: appConfig.version })}
        </AppText>
      </View>
      <SupportSection />
      <TextCard icon="book-outline" title={t('about.purposeTitle')} text={t('about.purpose')} />
      <TextCard icon="egg-outline" title={t('about.nameTitle')} text={t('about.name')} />
      <TextCard icon="heart-outline" title={t('about.creditsTitle')} text={t('about.credits')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
});

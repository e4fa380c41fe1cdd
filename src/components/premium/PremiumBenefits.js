import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Icon from '../common/Icon.js';

const BENEFIT_ICONS = {
  media: 'images-outline',
  recordings: 'videocam-outline',
  stories: 'book-outline',
  letters: 'mail-outline',
  family: 'people-outline',
};
const LIMITS = {
  ...PLAN_LIMITS.premium,
  videoDurationMin: PLAN_LIMITS.premium.videoDurationSec / 60,
};

export default function PremiumBenefits() {
  const { t } = useTranslation();

  return (
    <Card isPadded>
      <AppText weight="semiBold">{t('premium.benefits.title')}</AppText>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <Icon name={icon} color="accent" />
          <AppText variant="small" style={styles.text}>
            {t(`premium.benefits.${benefit}`, LIMITS)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});

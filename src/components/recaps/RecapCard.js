import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatPeriodAndCount,
  formatRecapTitle,
  listRecapBadges,
} from '../../utils/recapFormatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import RecapCollage from './RecapCollage.js';
import RecapHeading from './RecapHeading.js';

function RecapCard({ child, recap }) {
  const { t } = useTranslation();
  const labels = [
    formatRecapTitle(t, child, recap),
    formatPeriodAndCount(t, recap),
    ...listRecapBadges(t, child, recap).map((badge) => badge.label),
  ];

  return (
    <Card>
      <AppPressable label={labels.join(', ')} onPress={() => router.navigate(`/recap/${recap.id}`)}>
        <RecapCollage items={recap.collageItems} />
        <View style={styles.text}>
          <RecapHeading child={child} recap={recap} variant="heading" />
          <AppText variant="small" color="textMuted" numberOfLines={3}>
            {recap.story.split('\n')[0]}
          </AppText>
        </View>
      </AppPressable>
    </Card>
  );
}

export default memo(RecapCard);

const styles = StyleSheet.create({ text: { gap: SPACING.sm, padding: SPACING.lg } });

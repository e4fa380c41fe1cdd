import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatPeriodAndCount,
  formatRecapTitle,
  listRecapBadges,
} from '../../utils/recapFormatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import BadgeRow from '../common/status/BadgeRow.js';

/** The period, title and sending state of a recap. `titleProps` go to the title's `AppText`. */
export default function RecapHeading({ child, recap, ...titleProps }) {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <AppText variant="overline" color="accent">
        {formatPeriodAndCount(t, recap)}
      </AppText>
      <AppText {...titleProps}>{formatRecapTitle(t, child, recap)}</AppText>
      <BadgeRow badges={listRecapBadges(t, child, recap)} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });

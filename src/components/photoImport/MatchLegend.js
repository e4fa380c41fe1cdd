import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByKey } from '../../utils/collections.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

export const MATCH_ICONS = {
  exact: 'people-outline',
  likely: 'copy-outline',
  deleted: 'trash-bin-outline',
};

/** One line for each `match` value in `photos`, which explains the icon on those thumbnails. */
export default function MatchLegend({ photos }) {
  const { t } = useTranslation();
  const matchedPhotos = photos.filter((photo) => photo.match);

  return [...groupByKey(matchedPhotos, (photo) => photo.match)].map(([match, { length }]) => (
    <View key={match} style={styles.row}>
      <Icon name={MATCH_ICONS[match]} size={16} color="textMuted" />
      <AppText variant="small" color="textMuted" style={styles.text}>
        {t(`photoImport.matches.${match}`, { count: length })}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});

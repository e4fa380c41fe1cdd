import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import { formatPhotoCount } from './formatPhotoCount.js';

export default function DayHeading({ child, day, onChangeGrouping }) {
  const { t } = useTranslation();
  const { date, photos, isGrouped } = day;
  const dateText = t('format.date', { date });
  const groupingLabel = t(isGrouped ? 'photoImport.splitDay' : 'photoImport.groupDay');

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText role="heading" weight="semiBold">
          {dateText}
        </AppText>
        <AppText variant="small" color="textMuted">
          {`${formatAge(t, child.birthDate, date)} · ${formatPhotoCount(t, 'photoImport.dayCount', photos)}`}
        </AppText>
      </View>
      {photos.length > 1 && child.plan === 'premium' && (
        <Button
          variant="text"
          label={groupingLabel}
          accessibleLabel={`${groupingLabel}: ${dateText}`}
          onPress={() => onChangeGrouping(date, !isGrouped)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.lg,
    paddingLeft: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});

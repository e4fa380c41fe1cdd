import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeatureGate } from '../../hooks/useFeatureGate.js';
import { SPACING } from '../../utils/theme.js';
import ListSection from '../common/ListSection.js';
import Notice from '../common/Notice.js';
import SwitchRow from '../common/SwitchRow.js';
import PrivateSwitch from './PrivateSwitch.js';

/** The choices and notices that apply to the whole pick. */
export default function ReviewHeader({ child, review, onChooseDate }) {
  const { t } = useTranslation();
  const requireFeature = useFeatureGate(child);
  const groupableDays = review.days.filter((day) => day.photoCount > 1);
  const duplicateCount = review.countPhotos('duplicate');
  const undatedPhotos = review.photosByStatus.get('undated');

  function changeGrouping(isGrouped) {
    const dates = review.days.map((day) => day.date);
    if (isGrouped) requireFeature('occasions', () => review.setGrouping(dates, true));
    else review.setGrouping(dates, false);
  }

  return (
    <View style={styles.header}>
      {groupableDays.length > 0 && (
        <ListSection>
          <SwitchRow
            icon="albums-outline"
            title={t('photoImport.groupDays')}
            subtitle={t('photoImport.groupDaysHint', { context: child.plan })}
            value={groupableDays.some((day) => day.isGrouped)}
            onChange={changeGrouping}
          />
        </ListSection>
      )}
      {child.sharedCloud && (
        <PrivateSwitch value={review.isPrivate} onChange={review.setIsPrivate} />
      )}
      {duplicateCount > 0 && (
        <Notice
          icon="copy-outline"
          message={t('photoImport.duplicateNotice', { count: duplicateCount })}
        />
      )}
      {undatedPhotos && (
        <Notice
          icon="calendar-outline"
          color="warning"
          message={t('photoImport.undatedNotice', { count: undatedPhotos.length })}
          action={
            undatedPhotos.length > 1 && {
              label: t('photoImport.setAllDates'),
              onPress: () => onChooseDate(undatedPhotos),
            }
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeatureGate } from '../../hooks/premium/useFeatureGate.js';
import { SPACING } from '../../utils/theme.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';
import Notice from '../common/status/Notice.js';
import SiblingSwitches from '../siblings/SiblingSwitches.js';
import { formatPhotoCount } from './formatPhotoCount.js';
import LongVideoNotice from './LongVideoNotice.js';
import PrivateSwitch from './PrivateSwitch.js';

/** The choices and notices that apply to the whole pick. */
export default function ReviewHeader({ child, review, onChooseDate }) {
  const { t } = useTranslation();
  const requireFeature = useFeatureGate(child);
  const groupableDays = review.days.filter((day) => day.photos.length > 1);
  const duplicates = review.listPhotos('duplicate');
  const undatedPhotos = review.listPhotos('undated');

  function changeGrouping(isGrouped) {
    if (isGrouped) requireFeature('occasions', () => review.setAllGrouping(true));
    else review.setAllGrouping(false);
  }

  function getBirthDateHint({ birthDate }) {
    const hasEarlierDay = review.days.some(({ date }) => date < birthDate);
    return hasEarlierDay ? t('siblings.importHint', { date: birthDate }) : undefined;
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
      <SiblingSwitches
        child={child}
        siblings={review.siblings}
        getSubtitle={getBirthDateHint}
        onChange={review.setSiblings}
      />
      {[child, ...review.siblings].some(({ sharedCloud }) => sharedCloud) && (
        <PrivateSwitch value={review.isPrivate} onChange={review.setIsPrivate} />
      )}
      <LongVideoNotice child={child} review={review} />
      {duplicates.length > 0 && (
        <Notice
          icon="copy-outline"
          message={formatPhotoCount(t, 'photoImport.duplicateNotice', duplicates)}
        />
      )}
      {undatedPhotos.length > 0 && (
        <Notice
          icon="calendar-outline"
          color="warning"
          message={formatPhotoCount(t, 'photoImport.undatedNotice', undatedPhotos)}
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

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../utils/theme.js';
import AppList from '../common/AppList.js';
import Button from '../common/Button.js';
import FooterBar from '../common/FooterBar.js';
import Screen from '../common/Screen.js';
import DayHeading from './DayHeading.js';
import EntryCard from './EntryCard.js';
import PhotoDateSheet from './PhotoDateSheet.js';
import ReviewHeader from './ReviewHeader.js';
import UndatedPhotoCard from './UndatedPhotoCard.js';

export default function ImportReview({ child, review }) {
  const { t } = useTranslation();
  const [photosToDate, setPhotosToDate] = useState(null);
  const { days, photosByStatus } = review;
  const rows = useMemo(
    () => listRows(photosByStatus.get('undated') ?? [], days),
    [photosByStatus, days],
  );
  const selectedCount = review.countPhotos('selected');

  function renderRow({ item: { photo, day, entry } }) {
    if (photo) {
      return <UndatedPhotoCard child={child} photo={photo} onChooseDate={setPhotosToDate} />;
    }
    if (day) return <DayHeading child={child} day={day} onChangeGrouping={review.setGrouping} />;
    return (
      <EntryCard
        entry={entry}
        typedTitle={review.getTypedTitle(entry)}
        onChangeTitle={review.setTitle}
        onChangePhotos={review.updatePhotos}
        onChooseDate={setPhotosToDate}
      />
    );
  }

  return (
    <Screen title={t('photoImport.reviewTitle')}>
      <AppList
        data={rows}
        renderItem={renderRow}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ReviewHeader child={child} review={review} onChooseDate={setPhotosToDate} />
        }
      />
      <FooterBar>
        <Button
          label={t('photoImport.submit', { count: selectedCount })}
          disabled={selectedCount === 0}
          onPress={review.startImport}
        />
      </FooterBar>
      {photosToDate && (
        <PhotoDateSheet
          photos={photosToDate}
          birthDate={child.birthDate}
          onSubmit={(date) => review.updatePhotos(photosToDate, { date, status: 'selected' })}
          onClose={() => setPhotosToDate(null)}
        />
      )}
    </Screen>
  );
}

function listRows(undatedPhotos, days) {
  return [
    ...undatedPhotos.map((photo) => ({ key: `undated-${photo.id}`, photo })),
    ...days.flatMap((day) => [
      { key: day.date, day },
      ...day.entries.map((entry) => ({ key: entry.id, entry })),
    ]),
  ];
}

function renderScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={SPACING.xxl} {...props} />;
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, paddingTop: SPACING.sm } });

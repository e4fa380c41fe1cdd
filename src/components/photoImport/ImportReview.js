import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import AppList from '../common/lists/AppList.js';
import FooterBar from '../common/screens/FooterBar.js';
import Screen from '../common/screens/Screen.js';
import DayHeading from './DayHeading.js';
import EntryCard from './EntryCard.js';
import { formatPhotoCount } from './formatPhotoCount.js';
import PhotoDateSheet from './PhotoDateSheet.js';
import ReviewHeader from './ReviewHeader.js';
import UndatedPhotoCard from './UndatedPhotoCard.js';

export default function ImportReview({ child, review }) {
  const { t } = useTranslation();
  const [photosToDate, setPhotosToDate] = useState(null);
  const { days, listPhotos } = review;
  const rows = useMemo(() => listRows(listPhotos('undated'), days), [listPhotos, days]);
  const selectedPhotos = listPhotos('selected');

  function renderRow({ item: { photo, day, entry } }) {
    if (photo) {
      return <UndatedPhotoCard child={child} photo={photo} onChooseDate={setPhotosToDate} />;
    }
    if (day) {
      return <DayHeading child={child} day={day} onChangeGrouping={review.setDayGrouping} />;
    }
    return (
      <EntryCard
        entry={entry}
        typedTitle={review.getTypedTitle(entry)}
        onChangeTitle={review.setTitle}
        onChangeStatus={review.setStatus}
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
          label={formatPhotoCount(t, 'photoImport.submit', selectedPhotos)}
          disabled={selectedPhotos.length === 0}
          onPress={review.startImport}
        />
      </FooterBar>
      {photosToDate && (
        <PhotoDateSheet
          photos={photosToDate}
          birthDate={child.birthDate}
          onSubmit={(date) => review.chooseDate(photosToDate, date)}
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

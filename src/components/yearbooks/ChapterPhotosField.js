import { isDateInRange } from '@minnebo/domain/calendarDate.js';
import { MAX_CHAPTER_PHOTO_COUNT } from '@minnebo/domain/yearbook.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listIds } from '../../utils/collections.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import Field from '../common/forms/Field.js';
import ListSection from '../common/lists/ListSection.js';
import Notice from '../common/status/Notice.js';
import ChapterPhotoRow from './ChapterPhotoRow.js';
import PhotoPicker from './PhotoPicker.js';

export default function ChapterPhotosField({ form, chapter }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { photos, setPhotos } = form;
  const { candidatePhotos } = chapter;
  const selectedIds = listIds(photos);
  const hasCandidates = candidatePhotos.length > 0;
  const isFull = photos.length === MAX_CHAPTER_PHOTO_COUNT;

  function togglePhoto(photo) {
    setPhotos(
      selectedIds.includes(photo.id)
        ? photos.filter(({ id }) => id !== photo.id)
        : [...photos, photo],
    );
  }

  function movePhoto(photo, targetIndex) {
    const reorderedPhotos = photos.filter(({ id }) => id !== photo.id);
    reorderedPhotos.splice(targetIndex, 0, photo);
    setPhotos(reorderedPhotos);
  }

  return (
    <Field label={t('yearbook.photos')}>
      {photos.length === 0 ? (
        <Notice
          icon="leaf-outline"
          message={t(hasCandidates ? 'yearbook.noPhotosChosen' : 'yearbook.noPhotosInMonth')}
        />
      ) : (
        <ListSection>
          {photos.map((photo, index) => (
            <ChapterPhotoRow
              key={photo.id}
              photo={photo}
              index={index}
              isLast={index === photos.length - 1}
              isOutOfRange={!isDateInRange(photo.memory.date, chapter)}
              onMove={(targetIndex) => movePhoto(photo, targetIndex)}
              onRemove={() => togglePhoto(photo)}
            />
          ))}
        </ListSection>
      )}
      {photos.length > 1 && (
        <AppText variant="caption" color="textMuted">
          {t('yearbook.photosHint')}
        </AppText>
      )}
      {hasCandidates && (
        <Button
          variant="secondary"
          isCompact
          icon="images-outline"
          label={t('yearbook.choosePhotos')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {form.values.photoIds !== null && (
        <Button
          variant="text"
          label={t('yearbook.useSuggestedPhotos')}
          onPress={form.resetPhotos}
        />
      )}
      {isPickerOpen && (
        <PhotoPicker
          title={t('yearbook.choosePhotos')}
          subtitle={t(isFull ? 'yearbook.chosenMaximum' : 'yearbook.chosenCount', {
            count: photos.length,
            maximum: MAX_CHAPTER_PHOTO_COUNT,
          })}
          role="checkbox"
          photos={candidatePhotos}
          selectedIds={selectedIds}
          isFull={isFull}
          onPressPhoto={togglePhoto}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

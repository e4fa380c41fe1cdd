import { findPassages } from '@minnebo/domain/quotes.js';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChapter, saveCover } from '../services/yearbooks/yearbooks.js';
import { showDialog } from '../store/dialog.js';
import { indexById, listIds } from '../utils/collections.js';
import { useDiscardGuard } from './common/useDiscardGuard.js';
import { useServiceMutation } from './common/useServiceMutation.js';

export function useCoverForm({ record, cover, photos }) {
  const form = useRecordForm(saveCover, record, {
    title: cover.title,
    photoId: record.coverPhotoId,
    theme: cover.theme,
    dedication: cover.dedication,
  });
  const photo = photos.find(({ id }) => id === form.values.photoId) ?? cover.suggestedPhoto;
  return { ...form, photo };
}

export function useChapterForm(chapter) {
  const { t } = useTranslation();
  const form = useRecordForm(saveChapter, chapter.record, {
    month: chapter.month,
    ...chapter.edits,
  });
  const { values, updateValues } = form;
  const photosById = indexById(chapter.candidatePhotos);
  const text = values.text ?? chapter.suggestedText;

  const hasPrivateText =
    values.text === null
      ? chapter.isSuggestedTextPrivate
      : findPassages(text, chapter.privatePassages).length > 0;

  function setText(nextText) {
    updateValues({ text: nextText === chapter.suggestedText ? null : nextText });
  }

  async function resetText() {
    const isConfirmed = await showDialog({
      icon: 'refresh-outline',
      title: t('yearbook.replaceTextTitle'),
      message: t('yearbook.replaceTextMessage'),
      confirmLabel: t('yearbook.replace'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) updateValues({ text: null });
  }

  return {
    ...form,
    text,
    hasPrivateText,
    photos:
      values.photoIds?.map((id) => photosById.get(id)).filter(Boolean) ?? chapter.suggestedPhotos,
    setText,
    resetText,
    appendText: (paragraph) => setText(`${text.trim()}\n\n${paragraph}`.trim()),
    setPhotos: (photos) => updateValues({ photoIds: listIds(photos) }),
    resetPhotos: () => updateValues({ photoIds: null }),
  };
}

/** Holds `values` that `saveValues` stores in `baseRecord`, and asks before they are discarded. */
function useRecordForm(saveValues, baseRecord, initialValues) {
  const [values, setValues] = useState(initialValues);
  const { closeForm } = useDiscardGuard(!isEqual(values, initialValues));
  const mutation = useServiceMutation(saveValues, { onSuccess: closeForm });

  function updateValues(changes) {
    mutation.clearError();
    setValues((current) => ({ ...current, ...changes }));
  }

  return {
    values,
    isSaving: mutation.isSubmitted,
    getFieldError: mutation.getFieldError,
    updateValues,
    saveForm: () => mutation.mutate({ ...values, baseRecord }),
  };
}

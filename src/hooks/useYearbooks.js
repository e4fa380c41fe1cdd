import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getChapter, getYearbook } from '../services/yearbooks/content.js';
import { getPreviewCoverSize, TYPICAL_COVER_SIZE } from '../services/yearbooks/coverSize.js';
import { exportYearbook, getPaperSize } from '../services/yearbooks/exportPdf.js';
import { layOutBook } from '../services/yearbooks/layout/bookLayout.js';
import { layOutShopCover } from '../services/yearbooks/layout/coverLayout.js';
import { backfillQuotedPassages } from '../services/yearbooks/privacy.js';
import {
  chooseCoverTitle,
  createYearbook,
  deleteYearbook,
  listCovers,
  listYearbookRecords,
  listYearOptions,
  setCaptions,
  setPrivateMemories,
} from '../services/yearbooks/yearbooks.js';
import { requireDeletionConfirmation, withConfirmation } from '../store/dialog.js';
import { getErrorMessage } from '../utils/errors.js';
import { navigateBack } from '../utils/navigation.js';
import { useDirectorySaving } from './backup/useDirectorySaving.js';
import { useCancellableMutation } from './common/useCancellableMutation.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { useStartupTask } from './common/useStartupTask.js';

const CONTENT_TABLES = ['yearbooks', 'memories', 'media_items', 'children'];

export function useYearbookBackfill() {
  useStartupTask(backfillQuotedPassages);
}

export function useYearbookCount(childId) {
  return useLocalQuery(['yearbookRecords', childId], listYearbookRecords, {
    tables: ['yearbooks'],
    select: (records) => records.length,
  });
}

export function useYearbookCovers(childId) {
  return useLocalQuery(['yearbookCovers', childId], listCovers, { tables: CONTENT_TABLES });
}

export function useYearOptions(childId) {
  return useLocalQuery(['yearOptions', childId], listYearOptions, { tables: CONTENT_TABLES });
}

export function useYearbook(id) {
  return useLocalQuery(['yearbook', id], getYearbook, { tables: CONTENT_TABLES });
}

/** Returns the `{ pageSize, pages }` that the PDF is printed from. */
export function useBookLayout(yearbook, formatName) {
  const { t } = useTranslation();
  return useMemo(() => layOutBook(t, yearbook, formatName), [t, yearbook, formatName]);
}

/** Like `useBookLayout`. Without valid `sizeValues`, the cover has a typical size. */
export function useShopCoverLayout(cover, sizeValues) {
  const { width, height, spineWidth } = sizeValues
    ? getPreviewCoverSize(sizeValues)
    : TYPICAL_COVER_SIZE;
  return useMemo(
    () => layOutShopCover(cover, { width, height, spineWidth }),
    [cover, width, height, spineWidth],
  );
}

export function useChooseCoverTitle() {
  return useServiceMutation(chooseCoverTitle);
}

export function useSetCaptions() {
  return useServiceMutation(setCaptions);
}

export function useSetPrivateMemories() {
  return useServiceMutation(setPrivateMemories);
}

// These load once. After a deletion on another device, a reload would unmount the edited form.

export function useInitialYearbook(id) {
  return useLocalQuery(['initialYearbook', id], getYearbook);
}

export function useInitialChapter(id, month) {
  return useLocalQuery(['initialChapter', { id, month }], getChapter);
}

export function useCreateYearbook() {
  return useServiceMutation(createYearbook, {
    onSuccess: (id) => router.replace(`/yearbook/${id}`),
  });
}

export function useDeleteYearbook() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, id) => {
    await requireDeletionConfirmation({
      title: t('yearbook.deleteTitle'),
      message: t('yearbook.deleteMessage'),
      confirmLabel: t('yearbook.delete'),
    });
    await deleteYearbook(context, id);
    navigateBack();
  });
}

export function useExportYearbook() {
  const { t } = useTranslation();
  const { showSavedFileName } = useDirectorySaving();
  const confirmAndExport = withConfirmation(exportYearbook, (error) => ({
    icon: 'lock-closed-outline',
    title: t('yearbook.privateTitle'),
    message: getErrorMessage(t, error),
    confirmLabel: t('yearbook.includeAndExport'),
  }));
  return useCancellableMutation(confirmAndExport, { onSuccess: showSavedFileName });
}

export function usePaperSize() {
  return useLocalQuery(['paperSize'], getPaperSize, { tables: ['settings'] }).data;
}

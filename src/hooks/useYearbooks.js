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
import { showDialog } from '../store/dialog.js';
import { getErrorMessage } from '../utils/errors.js';
import { navigateBack } from '../utils/navigation.js';
import { useDirectorySaving } from './backup/useDirectorySaving.js';
import { useCancellableMutation } from './common/useCancellableMutation.js';
import { useErrorPresenter } from './common/useErrorPresenter.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { useStartupTask } from './common/useStartupTask.js';

const CONTENT_TABLES = ['yearbooks', 'memories', 'media_items', 'children'];

export function useYearbookBackfill() {
  useStartupTask(backfillQuotedPassages);
}

export function useYearbookCount(childId) {
  return useLocalQuery({
    queryKey: ['yearbookCount', childId],
    tables: ['yearbooks'],
    queryFn: async (context) => (await listYearbookRecords(context, childId)).length,
  });
}

export function useYearbookCovers(childId) {
  return useLocalQuery({
    queryKey: ['yearbookCovers', childId],
    tables: CONTENT_TABLES,
    queryFn: (context) => listCovers(context, childId),
  });
}

export function useYearOptions(childId) {
  return useLocalQuery({
    queryKey: ['yearOptions', childId],
    tables: CONTENT_TABLES,
    queryFn: (context) => listYearOptions(context, childId),
  });
}

export function useYearbook(id) {
  return useLocalQuery({
    queryKey: ['yearbook', id],
    tables: CONTENT_TABLES,
    queryFn: (context) => getYearbook(context, id),
  });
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

// A form reads once. If it refreshed, a deletion on another device would close it with its text.

export function useInitialYearbook(id) {
  return useLocalQuery({
    queryKey: ['initialYearbook', id],
    tables: [],
    queryFn: (context) => getYearbook(context, id),
  });
}

export function useInitialChapter(id, month) {
  return useLocalQuery({
    queryKey: ['initialChapter', id, month],
    tables: [],
    queryFn: (context) => getChapter(context, { id, month }),
  });
}

/** Replaces the form with the yearbook. */
export function useCreateYearbook() {
  return useServiceMutation(createYearbook, {
    onSuccess: (id) => router.replace(`/yearbook/${id}`),
  });
}

/** Returns `confirmDeletion()`, which asks, deletes the yearbook and leaves its screen. */
export function useDeleteYearbook(id) {
  const { t } = useTranslation();
  const mutation = useServiceMutation(deleteYearbook, { onSuccess: navigateBack });

  return async function confirmDeletion() {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      title: t('yearbook.deleteTitle'),
      message: t('yearbook.deleteMessage'),
      confirmLabel: t('yearbook.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(id);
  };
}

/** `mutate({ id })` exports the yearbook, and first asks if it has private content. */
export function useExportYearbook() {
  const { t } = useTranslation();
  const presentError = useErrorPresenter();
  const { showSavedFileName } = useDirectorySaving();
  const mutation = useCancellableMutation(exportYearbook, {
    onSuccess: showSavedFileName,
    onError(error, variables) {
      if (error.code === 'private_content') confirmPrivateContent(error, variables);
      else if (!error.details?.field) presentError(error);
    },
  });

  async function confirmPrivateContent(error, variables) {
    const isConfirmed = await showDialog({
      icon: 'lock-closed-outline',
      title: t('yearbook.privateTitle'),
      message: getErrorMessage(t, error),
      confirmLabel: t('yearbook.includeAndExport'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) mutation.mutate({ ...variables, isPrivateContentConfirmed: true });
  }

  return mutation;
}

export function usePaperSize() {
  return useLocalQuery({ queryKey: ['paperSize'], tables: ['settings'], queryFn: getPaperSize })
    .data;
}

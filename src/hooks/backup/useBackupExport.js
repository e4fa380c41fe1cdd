import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { previewExport } from '../../services/backup/export/contents.js';
import {
  discardUnfinishedExport,
  downloadMissingMedia,
  exportJournal,
  exportNextPart,
  saveExport,
  shareExport,
} from '../../services/backup/export/exportJournal.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useSetting } from '../settings/useSettings.js';
import { useDirectorySaving } from './useDirectorySaving.js';

/**
 * `options` are those of `previewExport`. `archive` is the last finished file, for which the share
 * sheet opens.
 */
export function useExport(options) {
  const context = useServiceContext();
  const [archive, setArchive] = useState(null);
  // The preview checks every file, which is too slow to repeat after each commit of a running sync.
  const previewQuery = useQuery({
    queryKey: ['exportPreview', options],
    queryFn: ({ signal }) => previewExport(context, options, { signal }),
  });
  const shareMutation = useServiceMutation(shareExport);

  function presentArchive(newArchive) {
    setArchive(newArchive);
    shareMutation.mutate(newArchive);
  }

  const exportMutation = useCancellableMutation(exportJournal, {
    onSettled(newArchive, error) {
      if (newArchive) presentArchive(newArchive);
      else if (error.code !== 'cancelled') previewQuery.refetch();
    },
  });
  const nextPartMutation = useCancellableMutation(exportNextPart, { onSuccess: presentArchive });
  const downloadMutation = useCancellableMutation(downloadMissingMedia, {
    onSettled: () => previewQuery.refetch(),
  });
  return {
    archive,
    previewQuery,
    downloadMutation,
    exportMutation,
    nextPartMutation,
    shareMutation,
  };
}

/** Returns the last saved part of an unfinished export of `childId`, or of all children without it. */
export function useLastSavedPart(childId) {
  const part = useSetting('lastSavedExportPart');
  return part && part.plan.options.childId === childId ? part : null;
}

export function useDiscardUnfinishedExport() {
  return useServiceMutation(discardUnfinishedExport);
}

export function useSaveExport() {
  const { showSavedFileName } = useDirectorySaving();
  return useServiceMutation(saveExport, { onSuccess: showSavedFileName });
}

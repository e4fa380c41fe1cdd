import { useQuery } from '@tanstack/react-query';
import { previewExport } from '../services/export/contents.js';
import {
  downloadMissingMedia,
  exportJournal,
  saveExport,
  shareExport,
} from '../services/export/exportJournal.js';
import { useCancellableMutation } from './useCancellableMutation.js';
import { useDirectorySaving } from './useDirectorySaving.js';
import { useJournal } from './useJournal.js';
import { useServiceMutation } from './useServiceMutation.js';

/** `options` are those of `previewExport`. A finished export opens the share sheet. */
export function useExport(options) {
  const context = useJournal();
  // The preview checks every file, which is too slow to repeat after each commit of a running sync.
  const previewQuery = useQuery({
    queryKey: ['exportPreview', options],
    queryFn: ({ signal }) => previewExport(context, options, { signal }),
  });
  const shareMutation = useServiceMutation(shareExport);
  const exportMutation = useCancellableMutation(exportJournal, {
    onSettled(archive, error) {
      if (archive) shareMutation.mutate(archive);
      else if (error.code === 'export_incomplete') previewQuery.refetch();
    },
  });
  const downloadMutation = useCancellableMutation(downloadMissingMedia, {
    onSettled: () => previewQuery.refetch(),
  });
  return { previewQuery, downloadMutation, exportMutation, shareMutation };
}

export function useSaveExport() {
  const { showSavedFileName } = useDirectorySaving();
  return useServiceMutation(saveExport, { onSuccess: showSavedFileName });
}

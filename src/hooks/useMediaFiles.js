import { useQuery } from '@tanstack/react-query';
import { maintainMediaFiles } from '../services/media/maintenance.js';
import { shareMediaItem } from '../services/media/sharing.js';
import { downloadOriginal } from '../services/sync/downloads.js';
import { useCancellableMutation } from './useCancellableMutation.js';
import { useJournal } from './useJournal.js';
import { useStartupTask } from './useStartupTask.js';

export function useMediaMaintenance() {
  useStartupTask(maintainMediaFiles);
}

/** Returns the URI of a relative media path, or null for a null path. */
export function useMediaUri(relativePath) {
  const { files } = useJournal();
  return relativePath ? files.getDocumentUri(relativePath) : null;
}

/** Returns `{ uri, error, retryDownload }` for the full-size file of an item that the user opened. */
export function useOriginalFile(item) {
  const context = useJournal();
  const downloadQuery = useQuery({
    queryKey: ['originalFile', item.recordId, item.remoteKey, item.localPath],
    queryFn: ({ signal }) => downloadOriginal(context, item, signal),
  });

  return {
    uri: useMediaUri(downloadQuery.error ? null : (downloadQuery.data ?? item.localPath)),
    error: downloadQuery.error,
    retryDownload: () => downloadQuery.refetch(),
  };
}

export function useShareMediaItem() {
  return useCancellableMutation(shareMediaItem);
}

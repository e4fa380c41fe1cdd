import { AppError } from '@minnebo/domain/errors.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { maintainMediaFiles } from '../../services/storage/maintenance.js';
import { shareMediaItem } from '../../services/storage/originalSharing.js';
import { canStream, getOriginalSource } from '../../services/storage/originalSource.js';
import { pauseBackgroundTransfers } from '../../services/sync/files/transferPriority.js';
import { requestThumbnail } from '../../services/sync/index.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useStartupTask } from '../common/useStartupTask.js';

export function useMediaMaintenance() {
  useStartupTask(maintainMediaFiles);
}

/** Returns the URI of a relative media path, or null for a null path. */
export function useMediaUri(relativePath) {
  const { files } = useServiceContext();
  return relativePath ? files.getDocumentUri(relativePath) : null;
}

/** Returns null while the thumbnail is missing, and then downloads it before any other file. */
export function useThumbnailUri({ recordId, thumbnailKey, thumbnailPath } = {}) {
  const context = useServiceContext();
  useEffect(() => {
    if (thumbnailKey && !thumbnailPath) {
      return requestThumbnail(context, { recordId, thumbnailKey });
    }
  }, [context, recordId, thumbnailKey, thumbnailPath]);
  return useMediaUri(thumbnailPath);
}

/** `source` is that of `getOriginalSource` for an item that the user opened, or null. */
export function useOriginalSource(item) {
  const context = useServiceContext();
  const localUri = useMediaUri(item.localPath);
  const [playbackError, setPlaybackError] = useState(null);
  const sourceQuery = useQuery({
    // A stream is not restarted when its file arrives on the device.
    queryKey: ['originalSource', item.recordId, item.remoteKey, !canStream(item) && item.localPath],
    queryFn: ({ signal }) => getOriginalSource(context, item, signal),
  });
  const error = sourceQuery.error ?? playbackError;
  const source = error ? null : (sourceQuery.data ?? (localUri && { uri: localUri }));
  const isStreamingVideo = source?.isStream && item.type === 'video';

  useEffect(() => {
    if (isStreamingVideo) return pauseBackgroundTransfers(context);
  }, [context, isStreamingVideo]);

  return {
    source,
    error,
    reportPlaybackError(message) {
      const reason = source?.isStream ? 'stream' : 'file';
      setPlaybackError(new AppError('playback_failed', message, { reason }));
    },
    async reloadSource() {
      await sourceQuery.refetch();
      setPlaybackError(null);
    },
  };
}

export function useShareMediaItem() {
  return useCancellableMutation(shareMediaItem);
}

import { AppError } from '@minnebo/domain/errors.js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { maintainMediaFiles } from '../../services/storage/maintenance.js';
import { shareMediaItem } from '../../services/storage/originalSharing.js';
import { canStream, openOriginalSource } from '../../services/storage/originalSource.js';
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

/** `source` is that of `openOriginalSource` for an item that the user opened, or null. */
export function useOriginalSource(item) {
  const context = useServiceContext();
  const localUri = useMediaUri(item.localPath);
  const [playbackError, setPlaybackError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  // A stream is not restarted when its file arrives on the device.
  const photoPath = canStream(item) ? null : item.localPath;
  const requestKey = [item.recordId, item.remoteKey, photoPath, retryCount].join();
  const { mutate, variables, ...mutation } = useMutation({
    mutationFn: ({ signal }) => openOriginalSource(context, item, signal),
  });

  useEffect(() => {
    const controller = new AbortController();
    mutate({ requestKey, signal: controller.signal }, { onSettled: () => setPlaybackError(null) });
    return () => controller.abort();
  }, [mutate, requestKey]);

  // Until the effect has run, `mutation` holds the result for the previous requestKey.
  const result = variables?.requestKey === requestKey ? mutation : {};
  const error = result.error ?? playbackError;
  const source = error ? null : (result.data ?? (localUri && { uri: localUri }));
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
    reloadSource: () => setRetryCount(retryCount + 1),
  };
}

export function useShareMediaItem() {
  return useCancellableMutation(shareMediaItem);
}

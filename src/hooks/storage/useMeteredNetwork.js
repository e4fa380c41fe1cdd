import { useSyncExternalStore } from 'react';
import { approveVideoUploads, listWaitingVideos } from '../../services/storage/meteredNetwork.js';
import { hasWaitingDownloads } from '../../services/storage/usage.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Counts the videos that wait for an unmetered network: those of `recordId`, or all without it. */
export function useWaitingVideoCount(recordId) {
  const { data: videoCount = 0 } = useLocalQuery(
    ['waitingVideos', useIsMetered()],
    listWaitingVideos,
    {
      tables: ['outbox', 'settings'],
      select: (videos) => videos.filter((video) => !recordId || video.recordId === recordId).length,
    },
  );
  return videoCount;
}

export function useHasWaitingDownloads() {
  return useLocalQuery(['hasWaitingDownloads', useIsMetered()], hasWaitingDownloads, {
    tables: ['memories', 'settings'],
  }).data;
}

export function useApproveVideoUploads() {
  return useServiceMutation(approveVideoUploads);
}

function useIsMetered() {
  const { network } = useServiceContext();
  return useSyncExternalStore(network.addMeteredListener, network.isMetered);
}

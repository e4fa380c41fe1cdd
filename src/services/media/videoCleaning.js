import { isVideoContentType } from '@minnebo/domain/media/media.js';
import { cleanStoredVideo } from '@minnebo/domain/media/video/storedVideo.js';
import pLimit from 'p-limit';
import { selectVideoPaths } from '../../database/media/videos.js';
import { yieldToEventLoop } from '../../utils/progress.js';
import { getSetting, updateSettings } from '../settings.js';
import { assertFreeSpace } from './files.js';
import { addVideoWarning } from './videoWarnings.js';

/** In the document directory, because it can hold a video's only copy after an interrupted move. */
export const VIDEO_CLEANING_DIRECTORY = 'video-cleaning';

const READ_BYTES_PER_YIELD = 8 * 1024 ** 2;

// Keyed by the adapter, because a transaction has a context of its own.
const statesByFiles = new WeakMap();

/**
 * Call this before a stored file leaves the device. A video that an earlier version, a backup or a
 * download stored can hold its location. One that cannot be parsed is kept, and gets a warning.
 */
export async function cleanMediaFile(context, { path, contentType }) {
  if (path && isVideoContentType(contentType)) await cleanVideoOnce(context, path);
}

/**
 * Cleans the videos of all rows and drafts, once each. Paths sort by creation time, so the setting
 * `lastCleanedVideoPath` lets the next start continue. After a failure, it cleans the remaining
 * videos and then rejects.
 */
export async function cleanAllVideos(context) {
  const { database, files } = context;
  const afterPath = await getSetting(context, 'lastCleanedVideoPath');
  let lastError = null;
  for (const path of await selectVideoPaths(database, afterPath)) {
    try {
      await cleanVideoOnce(context, path);
      if (!lastError) await updateSettings(context, { lastCleanedVideoPath: path });
    } catch (error) {
      lastError = error;
    }
  }
  if (lastError) throw lastError;
  // A copy remains if the process ended while cleaning it, and its memory was then purged.
  await getState(context).enqueue(() =>
    files.deleteDirectory(files.getDocumentUri(VIDEO_CLEANING_DIRECTORY)),
  );
}

function getState({ files }) {
  if (!statesByFiles.has(files)) {
    statesByFiles.set(files, { enqueue: pLimit(1), resultsByPath: new Map() });
  }
  return statesByFiles.get(files);
}

async function cleanVideoOnce(context, path) {
  const { enqueue, resultsByPath } = getState(context);
  // restoreBackup awaits this inside its transaction, so a query in a queued task would deadlock.
  await enqueue(async () => {
    if (!resultsByPath.has(path)) resultsByPath.set(path, await cleanVideoFile(context, path));
  });
  if (resultsByPath.get(path) === 'unsupported') await addVideoWarning(context, path);
}

function cleanVideoFile(context, path) {
  const { files } = context;
  return cleanStoredVideo(wrapFilesAdapter(context), {
    path: files.getDocumentUri(path),
    temporaryPath: files.getDocumentUri(`${VIDEO_CLEANING_DIRECTORY}/${path}`),
  });
}

function wrapFilesAdapter(context) {
  const { files } = context;
  let bytesSinceYield = 0;
  return {
    ...files,
    async copyFile(sourceUri, targetUri) {
      await assertFreeSpace(context, await files.getFileSize(sourceUri));
      await files.copyFile(sourceUri, targetUri);
    },
    // Reads are synchronous on a device, so comparing a large video would block every tap.
    async readBytes(uri, offset, length) {
      bytesSinceYield += length;
      if (bytesSinceYield > READ_BYTES_PER_YIELD) {
        bytesSinceYield = 0;
        await yieldToEventLoop();
      }
      return files.readBytes(uri, offset, length);
    },
  };
}

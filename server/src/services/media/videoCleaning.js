import { createReadStream } from 'node:fs';
import { isVideoContentType } from '@minnebo/domain/media/media.js';
import { cleanStoredVideo } from '@minnebo/domain/media/video/storedVideo.js';
import { getFileSize, readBytes, writeBytes } from '../../repositories/media/mediaContent.js';
import {
  createMediaPath,
  flushPath,
  resolveMediaPath,
  writeChunks,
} from '../../repositories/media/mediaFiles.js';
import {
  deleteMediaRow,
  findMediaRow,
  replaceMediaPath,
  saveMediaRow,
} from '../../repositories/media/mediaRows.js';
import { insertReleasedPath } from '../../repositories/media/releasedPaths.js';

/**
 * Returns the path of the row's file without a video's location. A file never changes, which an
 * incremental backup relies on, so the cleaned copy keeps its own path and the rows move to it.
 */
export async function cleanMediaFile(context, partition, row) {
  const { database, config, log } = context;
  if (!isVideoContentType(row.contentType)) return row.path;
  const copyRow = buildCopyRow(context, row);
  function releasePath(path) {
    deleteMediaRow(database, partition, copyRow.remoteKey);
    insertReleasedPath(database, partition.scope, path);
  }
  const files = {
    getFileSize,
    readBytes,
    writeBytes,
    async copyFile(sourcePath, copyPath) {
      await database.runTransaction(() => saveMediaRow(database, partition, copyRow));
      await writeChunks(copyPath, 0, readChunks(sourcePath));
    },
    deleteFile: () => database.runTransaction(() => releasePath(copyRow.path)),
    async moveFile(copyPath) {
      await flushPath(copyPath);
      await database.runTransaction(() => {
        // Deleting the partition has queued the copy, which another partition's row must not get.
        if (!findMediaRow(database, partition, copyRow.remoteKey)) {
          throw new Error(`copy of path ${row.path} was deleted`);
        }
        replaceMediaPath(database, row.path, copyRow.path);
        releasePath(row.path);
      });
    },
  };

  const result = await cleanStoredVideo(files, {
    path: resolveMediaPath(config, row.path),
    temporaryPath: resolveMediaPath(config, copyRow.path),
  });
  if (result === 'unsupported') log.warn({ path: row.path }, 'video cannot be cleaned');
  return result === 'cleaned' ? copyRow.path : row.path;
}

/** An unreferenced row holds the copy's path, so the cleanup job deletes it after a crash. */
function buildCopyRow({ getNowMs }, row) {
  return {
    ...row,
    remoteKey: `${row.remoteKey}/cleaned`,
    path: createMediaPath(row.uploaderId),
    totalBytes: 0,
    receivedBytes: 0,
    updatedAt: getNowMs(),
  };
}

/** Opens the file only when it is read, because an earlier stream error would have no listener. */
async function* readChunks(filePath) {
  yield* createReadStream(filePath);
}

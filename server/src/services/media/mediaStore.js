import { findFileStats } from '../../repositories/durableFiles.js';
import { walkMediaFiles } from '../../repositories/media/mediaCopies.js';
import { resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import { isPathUsed, listRandomStoredFiles } from '../../repositories/media/mediaInventory.js';
import {
  createMediaDirectory,
  getMediaStore,
  MARKER_NAME,
  readMarker,
  setMarkedMediaStore,
  writeMarker,
} from '../../repositories/media/mediaMarker.js';

const SAMPLE_FILE_COUNT = 1000;

/**
 * Throws unless the media directory belongs to the database, and marks it on first use. The ID is
 * committed before the marker is written, so a call after a crash completes the same steps.
 */
export async function openMediaStore(context) {
  const { database, config } = context;
  const { id, isMarked } = getMediaStore(database);
  if (!isMarked && !(await readMarker(config.mediaDirectory))) {
    await assertStoredFilesPresent(context);
    await createMediaDirectory(config.mediaDirectory);
    await writeMarker(config.mediaDirectory, id);
  }
  await assertMediaMounted(context);
  if (!isMarked) await database.runTransaction(() => setMarkedMediaStore(database, id));
}

/** Without this check, every file of an unmounted directory would seem to be deleted. */
export async function assertMediaMounted({ database, config: { mediaDirectory } }) {
  const markerId = await readMarker(mediaDirectory);
  const { id } = getMediaStore(database);
  if (markerId === id) return;
  const marker = markerId ? `${MARKER_NAME} ${markerId}` : `no ${MARKER_NAME} file`;
  throw new Error(`MEDIA_DIRECTORY ${mediaDirectory} has ${marker}; the database expects ${id}`);
}

/** A row exists before its file, so a running upload is never listed. */
export async function listUnreferencedPaths({ database, config }) {
  const mediaPaths = [];
  for await (const mediaPath of walkMediaFiles(config.mediaDirectory)) {
    if (!isPathUsed(database, mediaPath)) mediaPaths.push(mediaPath);
  }
  return mediaPaths;
}

/** Half is enough, because a few lost files must not prevent an upgrade. */
async function assertStoredFilesPresent({ database, config }) {
  const files = listRandomStoredFiles(database, SAMPLE_FILE_COUNT);
  let presentCount = 0;
  for (const { path, totalBytes } of files) {
    const stats = await findFileStats(resolveMediaPath(config, path));
    if (stats?.size === totalBytes) presentCount += 1;
  }
  if (presentCount >= files.length / 2) return;
  throw new Error(
    `MEDIA_DIRECTORY ${config.mediaDirectory} holds only ${presentCount} of ${files.length} ` +
      `sampled files of media store ${getMediaStore(database).id}`,
  );
}

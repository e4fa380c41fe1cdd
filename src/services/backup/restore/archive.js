import {
  createBackupError,
  listMediaItems,
  MANIFEST_FILE_NAME,
  parseManifest,
} from '@minnebo/domain/backupFormat.js';
import { throwIfAborted } from '../../../utils/cancellation.js';
import { getErrorCode } from '../../../utils/errors.js';
import {
  createSubtask,
  runSteps,
  trackFileWrite,
  yieldToEventLoop,
} from '../../../utils/progress.js';
import { assertFreeSpace } from '../../media/files.js';
import {
  getOriginalFile,
  getThumbnailFile,
  readMatchingChecksum,
} from '../../media/verification.js';
import { STYLESHEET_PATH } from '../export/html/layout.js';

/** Relative to the cache directory. */
export const RESTORE_DIRECTORY = 'restore';

const CONTENTS_DIRECTORY = `${RESTORE_DIRECTORY}/contents`;

// The manifest is read as one string. This is room for over 100,000 typical memories.
const MAX_MANIFEST_BYTES = 200 * 1024 ** 2;
// Zipping an unzipped export again wraps it in a directory.
const MAX_WRAPPER_DEPTH = 3;

/**
 * Extracts the picked `archive` to the cache, and returns `{ manifest, directory }`. In `manifest`,
 * the path of a file that the archive lacks or holds with other bytes is null.
 */
export async function unpackArchive(context, archive, task) {
  const archiveUri = await cacheArchive(context, archive, createSubtask(task, 0, 0.3));
  await extractArchive(context, archiveUri, createSubtask(task, 0.3, 0.9));
  await context.files.deleteFile(archiveUri);
  const directory = await findManifestDirectory(context);
  const manifest = await readManifest(context, directory);
  await clearUnusablePaths(context, { manifest, directory }, createSubtask(task, 0.9, 1));
  return { manifest, directory };
}

/** The archiver cannot read a content URI, and a temporary copy must not outlive the restore. */
async function cacheArchive(context, { uri, bytes, isTemporaryCopy }, task) {
  const { files } = context;
  const cachedUri = files.getCacheUri(`${RESTORE_DIRECTORY}/backup.zip`);
  if (isTemporaryCopy) {
    await files.moveFile(uri, cachedUri);
  } else {
    // The copy and its extracted contents exist at the same time.
    await assertFreeSpace(context, 2 * bytes);
    const copy = files.copyFile(uri, cachedUri);
    await trackFileWrite(files, copy, { uri: cachedUri, expectedBytes: bytes }, task);
  }
  return cachedUri;
}

async function extractArchive(context, archiveUri, task) {
  const { archiver, files } = context;
  try {
    await assertFreeSpace(context, await archiver.getUncompressedBytes(archiveUri));
    await archiver.extractArchive(archiveUri, files.getCacheUri(CONTENTS_DIRECTORY), task);
  } catch (error) {
    throwIfAborted(task.signal);
    if (getErrorCode(error) === 'disk_full') throw error;
    const reason = error.code === 'ERR_UNSAFE_PATH' ? 'unsafePath' : 'unreadable';
    throw createBackupError(reason, error.message);
  }
  throwIfAborted(task.signal);
}

async function findManifestDirectory(context) {
  const directories = await findDirectoriesWithFile(context, MANIFEST_FILE_NAME);
  if (directories.length === 1) return directories[0];
  const message = `archive holds ${directories.length} files named ${MANIFEST_FILE_NAME}`;
  if (directories.length > 1) throw createBackupError('ambiguous', message);
  const isHtmlExport = (await findDirectoriesWithFile(context, STYLESHEET_PATH)).length > 0;
  throw createBackupError(isHtmlExport ? 'html' : 'foreign', message);
}

async function findDirectoriesWithFile(context, path, directory = CONTENTS_DIRECTORY, depth = 0) {
  const { files } = context;
  const bytes = await files.getFileSize(files.getCacheUri(`${directory}/${path}`));
  if (bytes !== null) return [directory];
  if (depth === MAX_WRAPPER_DEPTH) return [];

  const directories = [];
  for (const { name, isDirectory } of await files.listDirectory(files.getCacheUri(directory))) {
    if (!isDirectory) continue;
    const subdirectory = `${directory}/${name}`;
    directories.push(...(await findDirectoriesWithFile(context, path, subdirectory, depth + 1)));
  }
  return directories;
}

async function readManifest({ files }, directory) {
  const uri = files.getCacheUri(`${directory}/${MANIFEST_FILE_NAME}`);
  const bytes = await files.getFileSize(uri);
  if (bytes > MAX_MANIFEST_BYTES) {
    throw createBackupError('tooLarge', `bytes ${bytes} exceeds the maximum ${MAX_MANIFEST_BYTES}`);
  }
  return parseManifest(await files.readText(uri), yieldToEventLoop);
}

async function clearUnusablePaths(context, { manifest, directory }, task) {
  const isIntact = (path, file) =>
    path && readMatchingChecksum(context, context.files.getCacheUri(`${directory}/${path}`), file);
  await runSteps(listMediaItems(manifest), task, async (item) => {
    if (!(await isIntact(item.file, getOriginalFile(item)))) item.file = null;
    if (!(await isIntact(item.thumbnailFile, getThumbnailFile(item)))) item.thumbnailFile = null;
  });
}

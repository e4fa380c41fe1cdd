import { mkdir, rename, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { calculateChecksum } from '../../repositories/media/checksums.js';
import { getFileSize } from '../../repositories/media/mediaContent.js';
import {
  copyFileAtomically,
  flushMediaDirectories,
  processFiles,
} from '../../repositories/media/mediaCopies.js';
import { resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import { iterateStoredFiles } from '../../repositories/media/mediaInventory.js';
import { readFileStatus, saveDamageStatus } from '../media/verification.js';
import { resolveBackupMediaPath } from './backupDirectory.js';

const STAGED_EXTENSION = '.restored';
const MAX_NAMED_PATH_COUNT = 20;

export async function assertRecordedFilesPresent(database, backupDirectory, manifest) {
  const unrecordedPaths = new Set(manifest.missingPaths);
  const absentPaths = [];
  await processFiles(iterateStoredFiles(database), async (file) => {
    const byteCount = await getFileSize(resolveBackupMediaPath(backupDirectory, file.path));
    if (byteCount !== file.totalBytes && !unrecordedPaths.has(file.path)) {
      absentPaths.push(file.path);
    }
  });
  if (absentPaths.length === 0) return;
  const namedPaths = absentPaths.slice(0, MAX_NAMED_PATH_COUNT).join('\n');
  throw new Error(`backup lacks ${absentPaths.length} of its recorded files:\n${namedPaths}`);
}

/**
 * Copies the files that the media directory lacks, and changes no existing one. Where a live file
 * differs, the copy waits next to it. Returns `{ stagedPaths, missingPaths }`.
 */
export async function stageMediaFiles(context, backupDirectory) {
  const stagedPaths = [];
  const missingPaths = [];
  const repairedPaths = [];
  await processFiles(iterateStoredFiles(context.database), async (file) => {
    const sourcePath = resolveBackupMediaPath(backupDirectory, file.path);
    const status = await stageFile(file, sourcePath, resolveMediaPath(context.config, file.path));
    if (status === 'staged') stagedPaths.push(file.path);
    if (status === 'missing') missingPaths.push(file.path);
    else if (file.isDamaged) repairedPaths.push(file.path);
  });
  await Promise.all([
    ...missingPaths.map((mediaPath) => saveDamageStatus(context.database, mediaPath, true)),
    ...repairedPaths.map((mediaPath) => saveDamageStatus(context.database, mediaPath, false)),
  ]);
  return { stagedPaths, missingPaths };
}

/** Moves each differing live file under `replacedName`, and its staged copy into its path. */
export async function installStagedFiles(config, stagedPaths, replacedName) {
  for (const mediaPath of stagedPaths) {
    const livePath = resolveMediaPath(config, mediaPath);
    const replacedPath = resolveMediaPath(config, path.join(replacedName, mediaPath));
    await mkdir(path.dirname(replacedPath), { recursive: true });
    await rename(livePath, replacedPath);
    await rename(livePath + STAGED_EXTENSION, livePath);
  }
  await flushMediaDirectories(config.mediaDirectory);
}

/** Returns `present`, `staged`, or `missing` if neither side has an intact file. */
async function stageFile(file, sourcePath, livePath) {
  const liveStatus = await readFileStatus(livePath, file);
  const isLiveIntact = liveStatus === 'intact';
  if (isLiveIntact && file.checksum) return 'present';
  if ((await readFileStatus(sourcePath, file)) !== 'intact') {
    return isLiveIntact ? 'present' : 'missing';
  }
  if (liveStatus === 'missing') {
    await copyWithTimestamp(sourcePath, livePath);
    return 'present';
  }
  // Without a checksum in the row, `intact` means only the right size.
  if (
    isLiveIntact &&
    (await calculateChecksum(livePath)) === (await calculateChecksum(sourcePath))
  ) {
    return 'present';
  }
  await copyWithTimestamp(sourcePath, livePath + STAGED_EXTENSION);
  return 'staged';
}

/** With a later mtime, the next backup would copy the file again. */
async function copyWithTimestamp(sourcePath, targetPath) {
  await copyFileAtomically(sourcePath, targetPath);
  const { atime, mtime } = await stat(sourcePath);
  await utimes(targetPath, atime, mtime);
}

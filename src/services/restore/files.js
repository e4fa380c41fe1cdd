import { listMediaItems } from '@minnebo/domain/backupFormat.js';
import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media.js';
import { isMarkedDamaged } from '../../database/storedFiles.js';
import { createMediaPath } from '../media/files.js';
import { readMatchingChecksum } from '../media/verification.js';
import { cleanMediaFile } from '../media/videoCleaning.js';
import { RESTORE_DIRECTORY } from './archive.js';

// Each path field of a stored media item, with the manifest's fields for the same file.
const FILE_FIELDS = [
  { field: 'localPath', fileField: 'file', checksumField: 'checksum' },
  { field: 'thumbnailPath', fileField: 'thumbnailFile', checksumField: 'thumbnailChecksum' },
];

/** Returns a Map from each file of the backup to a new media path. */
export function createTargetPaths(context, manifest) {
  const targetPaths = new Map();
  for (const { file, thumbnailFile, contentType } of listMediaItems(manifest)) {
    if (file) targetPaths.set(file, createMediaPath(context, contentType));
    if (thumbnailFile) targetPaths.set(thumbnailFile, createMediaPath(context, JPEG_CONTENT_TYPE));
  }
  return targetPaths;
}

export function deleteExtractedBackup({ files }) {
  return files.deleteDirectory(files.getCacheUri(RESTORE_DIRECTORY));
}

/**
 * Returns `{ itemIndex, field, file, checksum }` for each file that the backup has and the step's row
 * lacks or has damaged. `checksum` is the one that the stored item expects, if any.
 */
export async function listNeededFiles(context, { row, restored, stored }) {
  const neededFiles = [];
  for (const [itemIndex, { remoteKey }] of (row.media ?? []).entries()) {
    const findItem = (record) => record?.media.find((item) => item.remoteKey === remoteKey) ?? {};
    for (const { field, fileField, checksumField } of FILE_FIELDS) {
      const file = findItem(restored)[fileField];
      if (!file || (await hasUsableFile(context, findItem(stored)[field]))) continue;
      neededFiles.push({ itemIndex, field, file, checksum: findItem(stored)[checksumField] });
    }
  }
  return neededFiles;
}

/** Moves the step's needed files into the journal, and returns the step with their paths in `row`. */
export async function moveNeededFiles(context, step, { directory, targetPaths }) {
  const { files } = context;
  const neededFiles = await listNeededFiles(context, step);
  if (neededFiles.length === 0) return step;

  const media = step.row.media.map((item) => ({ ...item }));
  for (const { itemIndex, field, file, checksum } of neededFiles) {
    const path = targetPaths.get(file);
    const targetUri = files.getDocumentUri(path);
    // Two items can name one file, which they then share.
    if ((await files.getFileSize(targetUri)) === null) {
      await files.moveFile(files.getCacheUri(`${directory}/${file}`), targetUri);
    }
    if (field === 'localPath') {
      await cleanMediaFile(context, { path, contentType: media[itemIndex].contentType });
    }
    if (checksum && !(await readMatchingChecksum(context, targetUri, { checksum }))) continue;
    media[itemIndex][field] = path;
  }
  const action = step.action === 'keep' ? 'repair' : step.action;
  return { ...step, action, row: { ...step.row, media } };
}

async function hasUsableFile({ database, files }, path) {
  const bytes = path && (await files.getFileSize(files.getDocumentUri(path)));
  return Boolean(bytes) && !(await isMarkedDamaged(database, path));
}

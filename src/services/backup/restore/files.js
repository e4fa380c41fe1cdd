import { listMediaItems } from '@minnebo/domain/backupFormat.js';
import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media/media.js';
import { isMarkedDamaged } from '../../../database/media/storedFiles.js';
import { selectItemsByRemoteKey } from '../../../database/sync/sharedFiles.js';
import { createMediaPath } from '../../media/files.js';
import { readMatchingChecksum } from '../../media/verification.js';
import { cleanMediaFile } from '../../media/videoCleaning.js';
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
 * Returns `{ itemIndex, field, file, fileChecksum, checksum }` for each file that the backup has and
 * the step's row lacks or has damaged. `checksum` is the one that the stored item expects, if any.
 */
export async function listNeededFiles(context, { row, restored, stored }) {
  const neededFiles = [];
  for (const [itemIndex, { remoteKey }] of (row.media ?? []).entries()) {
    const findItem = (record) => record?.media.find((item) => item.remoteKey === remoteKey) ?? {};
    for (const { field, fileField, checksumField } of FILE_FIELDS) {
      const { [fileField]: file, [checksumField]: fileChecksum } = findItem(restored);
      const { [field]: path, [checksumField]: checksum } = findItem(stored);
      if (!file || (await hasUsableFile(context, path))) continue;
      neededFiles.push({ itemIndex, field, file, fileChecksum, checksum });
    }
  }
  return neededFiles;
}

/** Moves the step's needed files into the journal, and returns the step with their paths in `row`. */
export async function moveNeededFiles(context, step, backup) {
  const neededFiles = await listNeededFiles(context, step);
  if (neededFiles.length === 0) return step;

  const media = step.row.media.map((item) => ({ ...item }));
  for (const neededFile of neededFiles) {
    const { itemIndex, field, checksum } = neededFile;
    const item = media[itemIndex];
    const path =
      (await findStoredPath(context, item, neededFile)) ??
      (await moveBackupFile(context, item, neededFile, backup));
    const uri = context.files.getDocumentUri(path);
    if (checksum && !(await readMatchingChecksum(context, uri, { checksum }))) continue;
    item[field] = path;
  }
  const action = step.action === 'keep' ? 'repair' : step.action;
  return { ...step, action, row: { ...step.row, media } };
}

/** Returns the path at which another record, such as a linked memory, has the same bytes, or null. */
async function findStoredPath(context, { remoteKey }, { field, fileChecksum }) {
  const items = await selectItemsByRemoteKey(context.database, remoteKey);
  const path = items.find((item) => item[field])?.[field];
  if (!fileChecksum || !(await hasUsableFile(context, path))) return null;
  const uri = context.files.getDocumentUri(path);
  return (await readMatchingChecksum(context, uri, { checksum: fileChecksum })) ? path : null;
}

async function moveBackupFile(context, { contentType }, { field, file }, backup) {
  const { files } = context;
  const path = backup.targetPaths.get(file);
  const targetUri = files.getDocumentUri(path);
  // Two items can name one file, which they then share.
  if ((await files.getFileSize(targetUri)) === null) {
    await files.moveFile(files.getCacheUri(`${backup.directory}/${file}`), targetUri);
  }
  if (field === 'localPath') await cleanMediaFile(context, { path, contentType });
  return path;
}

async function hasUsableFile({ database, files }, path) {
  const bytes = path && (await files.getFileSize(files.getDocumentUri(path)));
  return Boolean(bytes) && !(await isMarkedDamaged(database, path));
}

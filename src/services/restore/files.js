import { listMediaItems } from '@minnebo/domain/backupFormat.js';
import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media.js';
import { createMediaPath } from '../media/files.js';
import { cleanMediaFile } from '../media/videoCleaning.js';
import { RESTORE_DIRECTORY } from './archive.js';

// Each path field of a stored media item, with the manifest's field for the same file.
const FILE_FIELDS = { localPath: 'file', thumbnailPath: 'thumbnailFile' };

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

/** Returns `{ itemIndex, field, file }` for each file that the step's row lacks and the backup has. */
export async function listNeededFiles({ files }, { row, restored, stored }) {
  const neededFiles = [];
  for (const [itemIndex, { remoteKey }] of (row.media ?? []).entries()) {
    const findItem = (record) => record?.media.find((item) => item.remoteKey === remoteKey);
    for (const [field, fileField] of Object.entries(FILE_FIELDS)) {
      const file = findItem(restored)?.[fileField];
      const storedPath = findItem(stored)?.[field];
      const isStored = storedPath && (await files.getFileSize(files.getDocumentUri(storedPath)));
      if (file && !isStored) neededFiles.push({ itemIndex, field, file });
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
  for (const { itemIndex, field, file } of neededFiles) {
    const path = targetPaths.get(file);
    const targetUri = files.getDocumentUri(path);
    // Two items can name one file, which they then share.
    if ((await files.getFileSize(targetUri)) === null) {
      await files.moveFile(files.getCacheUri(`${directory}/${file}`), targetUri);
    }
    media[itemIndex][field] = path;
    if (field === 'localPath') {
      await cleanMediaFile(context, { path, contentType: media[itemIndex].contentType });
    }
  }
  const action = step.action === 'keep' ? 'repair' : step.action;
  return { ...step, action, row: { ...step.row, media } };
}

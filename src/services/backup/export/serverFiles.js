import { AppError } from '@minnebo/domain/errors.js';
import { MAX_MEDIA_URL_COUNT } from '@minnebo/domain/requestSchemas.js';
import { chunk } from 'es-toolkit/array';
import { selectOriginalFile } from '../../../database/media/missingFiles.js';
import { throwIfAborted } from '../../../utils/cancellation.js';
import { logUnexpectedError } from '../../../utils/errors.js';
import { releaseMediaPaths, reserveMediaPaths } from '../../media/files.js';
import { getOriginalFile, getThumbnailFile } from '../../media/verification.js';
import { prepareDownloads } from '../../sync/files/downloadBatch.js';
import { fetchVerifiedFile } from '../../sync/files/fileDownload.js';

/**
 * Returns `{ serverFiles, serverError }`. `serverFiles` maps the remote key of each file of `items`
 * that only the server has to that file. It is empty after an error, because export works offline.
 */
export async function findServerFiles(context, items, signal) {
  const missingFiles = await listMissingFiles(context, items);
  try {
    const files = [];
    for (const batch of chunk(missingFiles, MAX_MEDIA_URL_COUNT)) {
      files.push(...(await prepareDownloads(context, batch, signal)));
    }
    return { serverFiles: new Map(files.map((file) => [file.remoteKey, file])), serverError: null };
  } catch (serverError) {
    throwIfAborted(signal);
    logUnexpectedError(context, serverError);
    return { serverFiles: new Map(), serverError };
  }
}

/** Downloads one of `serverFiles` to `targetUri`, and leaves no copy in the journal. */
export async function downloadServerFile(context, serverFile, targetUri, signal) {
  // An export can take longer than a signed URL lasts.
  const [download] = await prepareDownloads(context, [serverFile], signal);
  if (!download) {
    throw new AppError('export_incomplete', `remoteKey ${serverFile.remoteKey} is not available`);
  }
  try {
    await reserveMediaPaths(context, [download.path]);
    await fetchVerifiedFile(context, download, signal);
    await context.files.moveFile(context.files.getDocumentUri(download.path), targetUri);
  } finally {
    await releaseMediaPaths(context, [download.path]);
  }
}

async function listMissingFiles({ database }, items) {
  const missingFiles = [];
  for (const item of items) {
    const files = [getOriginalFile(item), getThumbnailFile(item)].filter(
      ({ remoteKey, path }) => remoteKey && !path,
    );
    const original = files.length > 0 && (await selectOriginalFile(database, item));
    if (!original) continue;
    const { recordId, childId, scope } = original;
    missingFiles.push(...files.map((file) => ({ ...file, recordId, childId, scope })));
  }
  return missingFiles;
}

import { selectOriginalFile } from '../../../database/media/missingFiles.js';
import { createTimeoutSignal, throwIfAborted } from '../../../utils/cancellation.js';
import { getErrorCode } from '../../../utils/errors.js';
import { createConnectionError, sendApiRequest, TRANSFER_TIMEOUT_MS } from '../../common/api.js';
import { assertFreeSpace } from '../../media/files.js';
import { readMatchingChecksum } from '../../media/verification.js';
import { getPartitionId, getPartitionParameters } from '../partitions.js';

const MAX_ATTEMPT_COUNT = 2;
// A larger file is fetched in ranges of this size, which is the most that an interruption loses.
const RANGE_BYTES = 4 * 1024 ** 2;
// The cache subdirectory for the received ranges of each file, named `<recordId>.<remoteKey>`.
const PARTIAL_FILE_DIRECTORY = 'partial-downloads';

/** Writes `download.url` to `download.path`, and rejects unless it has the `bytes` and `checksum`. */
export async function fetchVerifiedFile(context, download, signal) {
  const { remoteKey, path } = download;
  const uri = context.files.getDocumentUri(path);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if (download.bytes > RANGE_BYTES) await fetchRanges(context, download, uri, signal);
    else await fetchWholeFile(context, download, uri, signal);
    if (await readMatchingChecksum(context, uri, download)) return;
  }
  // If the server's own copy is damaged, it stops offering it and asks the other devices for one.
  const body = { ...getPartitionParameters(getPartitionId(download)), remoteKey };
  await sendApiRequest(context, { method: 'POST', path: '/media/verify', body, signal });
  throw createConnectionError(context, new Error(`remoteKey ${remoteKey} has a wrong checksum`));
}

/** Deletes the received ranges of each file that the user can no longer read. */
export async function deleteObsoletePartialFiles({ database, files }) {
  const partialFiles = await files.listDirectory(files.getCacheUri(PARTIAL_FILE_DIRECTORY));
  for (const { name, uri } of partialFiles) {
    const [recordId, remoteKey] = name.split('.');
    if (!(await selectOriginalFile(database, { recordId, remoteKey }))) await files.deleteFile(uri);
  }
}

async function fetchWholeFile(context, { url, bytes }, targetUri, signal) {
  await assertFreeSpace(context, bytes);
  await fetchToFile(context, url, targetUri, { signal });
}

/**
 * Appends the remaining ranges to the partial file, and then moves it to `targetUri`. Each range is
 * downloaded to `targetUri`, where one of an unexpected length fails the caller's checksum test.
 */
async function fetchRanges(context, { recordId, remoteKey, url, bytes }, targetUri, signal) {
  const { files } = context;
  const partialUri = files.getCacheUri(`${PARTIAL_FILE_DIRECTORY}/${recordId}.${remoteKey}`);
  const receivedBytes = (await files.getFileSize(partialUri)) ?? 0;
  await assertFreeSpace(context, bytes - receivedBytes);
  for (let offset = receivedBytes; offset < bytes; offset += RANGE_BYTES) {
    const byteCount = Math.min(RANGE_BYTES, bytes - offset);
    const headers = { Range: `bytes=${offset}-${offset + byteCount - 1}` };
    await fetchToFile(context, url, targetUri, { headers, signal });
    if ((await files.getFileSize(targetUri)) !== byteCount) return;
    await files.writeBytes(partialUri, offset, await files.readBytes(targetUri, 0, byteCount));
  }
  await files.moveFile(partialUri, targetUri);
}

async function fetchToFile(context, url, targetUri, { headers, signal }) {
  throwIfAborted(signal);
  const timeout = createTimeoutSignal(signal, TRANSFER_TIMEOUT_MS);
  try {
    await context.files.downloadFile(url, targetUri, { headers, signal: timeout.signal });
  } catch (error) {
    throwIfAborted(signal);
    throw getErrorCode(error) === 'disk_full' ? error : createConnectionError(context, error);
  } finally {
    timeout.releaseSignal();
  }
}

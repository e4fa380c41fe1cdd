import { createTimeoutSignal, throwIfAborted } from '../../utils/cancellation.js';
import { getErrorCode } from '../../utils/errors.js';
import { createConnectionError, sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { assertFreeSpace } from '../media/files.js';
import { readMatchingChecksum } from '../media/verification.js';
import { getPartitionId, getPartitionParameters } from './partitions.js';

const MAX_ATTEMPT_COUNT = 2;
// A download that is slower than this counts as stalled.
const MIN_BYTES_PER_MS = 4;

/** Writes `download.url` to `download.path`, and rejects unless it has the `bytes` and `checksum`. */
export async function fetchVerifiedFile(context, download, signal) {
  const { remoteKey, path } = download;
  const uri = context.files.getDocumentUri(path);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    await fetchFile(context, download, uri, signal);
    if (await readMatchingChecksum(context, uri, download)) return;
  }
  // If the server's own copy is damaged, it stops offering it and asks the other devices for one.
  const body = { ...getPartitionParameters(getPartitionId(download)), remoteKey };
  await sendApiRequest(context, { method: 'POST', path: '/media/verify', body, signal });
  throw createConnectionError(context, new Error(`download of ${remoteKey} has other bytes`));
}

async function fetchFile(context, { url, bytes }, targetUri, signal) {
  throwIfAborted(signal);
  await assertFreeSpace(context, bytes);
  const timeout = createTimeoutSignal(signal, TRANSFER_TIMEOUT_MS + bytes / MIN_BYTES_PER_MS);
  try {
    await context.files.downloadFile(url, targetUri, { signal: timeout.signal });
  } catch (error) {
    throwIfAborted(signal);
    throw getErrorCode(error) === 'disk_full' ? error : createConnectionError(context, error);
  } finally {
    timeout.releaseSignal();
  }
}

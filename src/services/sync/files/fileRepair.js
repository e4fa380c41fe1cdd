import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { selectChildren } from '../../../database/children.js';
import { indexById } from '../../../utils/collections.js';
import { getUserId, isRecordWritable } from '../../common/access.js';
import { sendApiRequest } from '../../common/api.js';
import { getSetting, updateSettings } from '../../settings.js';
import { isWaitingForUnmeteredNetwork } from '../../storage/meteredNetwork.js';
import { loadLocalRecords } from '../localRecords.js';
import { getPartitionId } from '../partitions.js';
import { listFiles, uploadFiles } from './uploads.js';

// Equals no version of the server's, so the next run reads the list again, also if it is now empty.
const UNFINISHED_VERSION = 'unfinished';

/**
 * Uploads the files that the server's records reference and that only devices have. Returns false if
 * there was no file to try.
 */
export async function uploadMissingFiles(context, run, { missingFilesVersion }) {
  if (missingFilesVersion === (await getSetting(context, 'missingFilesVersion'))) return false;
  const { files } = missingFilesVersion
    ? await sendApiRequest(context, { path: '/media/missing', signal: run.signal })
    : { files: [] };
  await updateSettings(context, {
    missingFilesVersion: UNFINISHED_VERSION,
    serverMissingKeys: files.map((file) => file.remoteKey),
  });
  const uploads = await listRepairUploads(context, files);
  const allowedUploads = (await isWaitingForUnmeteredNetwork(context))
    ? uploads.filter(({ contentType }) => !contentType.startsWith('video/'))
    : uploads;
  if (await uploadFiles(context, run, allowedUploads)) return true;
  const isComplete = run.uploadErrors.size === 0 && allowedUploads.length === uploads.length;
  if (isComplete) await updateSettings(context, { missingFilesVersion });
  return false;
}

async function listRepairUploads(context, files) {
  const knownFiles = files.filter((file) => file.type in RECORD_TYPES);
  const references = knownFiles.map(({ type, recordId }) => ({ type, id: recordId }));
  const childrenById = indexById(await selectChildren(context.database));
  const userId = await getUserId(context);
  const isWritable = ({ type, row, base }) =>
    base.scope === 'private' ||
    isRecordWritable(childrenById.get(base.childId), { type, row }, userId);

  // Only the record's own file is sent. Matching by remoteKey alone would let a member's record
  // request a file that has since become private.
  return (await loadLocalRecords(context, references)).flatMap((localRecord, index) => {
    const { row, base } = localRecord;
    if (!row || !base || !isWritable(localRecord)) return [];
    const { remoteKey } = knownFiles[index];
    return listFiles(row, getPartitionId(base)).filter((file) => file.remoteKey === remoteKey);
  });
}

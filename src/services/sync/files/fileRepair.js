import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { selectChildren } from '../../../database/children.js';
import { indexById } from '../../../utils/collections.js';
import { getUserId, isRecordWritable } from '../../common/access.js';
import { sendApiRequest } from '../../common/api.js';
import { getSetting, updateSettings } from '../../settings.js';
import { isWaitingForUnmeteredNetwork } from '../../storage/meteredNetwork.js';
import { loadLocalRecords } from '../localRecords.js';
import { getPartitionId } from '../partitions.js';
import { listRecordFiles, uploadFiles } from './uploads.js';

// Differs from every `missingFilesVersion` and from null, so an interrupted repair is repeated.
const UNFINISHED_VERSION = 'unfinished';

/**
 * Uploads the files that the server's records reference and that only devices have. Returns false if
 * there was no file to try.
 */
export async function uploadMissingFiles(context, syncRun, { missingFilesVersion }) {
  if (missingFilesVersion === (await getSetting(context, 'missingFilesVersion'))) return false;
  const { files } = missingFilesVersion
    ? await sendApiRequest(context, { path: '/media/missing', signal: syncRun.signal })
    : { files: [] };
  await updateSettings(context, {
    missingFilesVersion: UNFINISHED_VERSION,
    serverMissingKeys: files.map((file) => file.remoteKey),
  });
  const uploads = await listRepairUploads(context, files);
  const allowedUploads = (await isWaitingForUnmeteredNetwork(context))
    ? uploads.filter(({ contentType }) => !contentType.startsWith('video/'))
    : uploads;
  if (await uploadFiles(context, syncRun, allowedUploads)) return true;
  const isComplete = syncRun.uploadErrors.size === 0 && allowedUploads.length === uploads.length;
  if (isComplete) await updateSettings(context, { missingFilesVersion });
  return false;
}

async function listRepairUploads(context, files) {
  const knownFiles = files.filter((file) => file.type in RECORD_TYPES);
  const references = knownFiles.map(({ type, recordId }) => ({ type, id: recordId }));
  const childrenById = indexById(await selectChildren(context.database));
  const userId = await getUserId(context);
  const isWritable = ({ type, localRow, baseVersion }) =>
    baseVersion.scope === 'private' ||
    isRecordWritable(childrenById.get(baseVersion.childId), { type, row: localRow }, userId);

  // Only the record's own file is sent. Matching by remoteKey alone would let a member's record
  // request a file that has since become private.
  return (await loadLocalRecords(context, references)).flatMap((localRecord, index) => {
    const { localRow, baseVersion } = localRecord;
    if (!localRow || !baseVersion || !isWritable(localRecord)) return [];
    const uploads = listRecordFiles(localRow, getPartitionId(baseVersion));
    return uploads.filter(({ remoteKey }) => remoteKey === knownFiles[index].remoteKey);
  });
}

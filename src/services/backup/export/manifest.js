import {
  COLLECTION_KEYS,
  createManifest,
  MANIFEST_FILE_NAME,
} from '@minnebo/domain/backupFormat.js';
import { yieldToEventLoop } from '../../../utils/progress.js';
import { getUserId, isAuthoredBy } from '../../common/access.js';
import { getSetting } from '../../settings.js';

/** Writes `memories.json` to `directory`, which is relative to the cache directory. */
export async function writeManifest(context, { records, exportedAt, directory }) {
  const accountId = await getSetting(context, 'journalAccountId');
  const userId = await getUserId(context);
  const { serverEpoch, syncedIds } = records;
  const convertRow = (row) => ({
    ...row,
    authorId: isAuthoredBy(row, userId) ? accountId : row.authorId,
    isSynced: syncedIds.has(row.id),
  });
  const collections = Object.fromEntries(
    Object.values(COLLECTION_KEYS).map((key) => [key, records[key].map(convertRow)]),
  );
  const manifest = await createManifest(
    { exportedAt, accountId, serverEpoch, ...collections },
    yieldToEventLoop,
  );
  await context.files.writeText(
    context.files.getCacheUri(`${directory}/${MANIFEST_FILE_NAME}`),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

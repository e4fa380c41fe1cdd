import {
  COLLECTION_KEYS,
  createManifest,
  MANIFEST_FILE_NAME,
} from '@minnebo/domain/backupFormat.js';
import { getUserId, isAuthoredBy } from '../access.js';
import { getSetting } from '../settings.js';

/** Writes `memories.json` to `directory`, which is relative to the cache directory. */
export async function writeManifest(context, { records, exportedAt, directory }) {
  const accountId = await getSetting(context, 'journalAccountId');
  const userId = await getUserId(context);
  const collections = Object.fromEntries(
    Object.values(COLLECTION_KEYS).map((key) => [key, records[key].map(omitNullUpdatedAt)]),
  );
  const manifest = createManifest({
    exportedAt,
    accountId,
    ...collections,
    memories: records.memories.map((memory) =>
      isAuthoredBy(memory, userId) ? { ...memory, authorId: accountId } : memory,
    ),
  });
  await context.files.writeText(
    context.files.getCacheUri(`${directory}/${MANIFEST_FILE_NAME}`),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

function omitNullUpdatedAt(row) {
  return row.updatedAt === null ? { ...row, updatedAt: undefined } : row;
}

import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { saveRecords } from '../../database/common/records.js';
import { replaceDestinationIds } from '../../database/sync/outbox.js';
import { getUserId } from './access.js';
import { createId } from './ids.js';
import { getTimestamp } from './time.js';

/** Stores a new private record with the content and `copyReason` of each row, and returns them. */
export async function saveConflictCopies(context, type, rows) {
  if (rows.length === 0) return [];
  const fields = {
    createId: () => createId(context),
    authorId: await getUserId(context),
    updatedAt: getTimestamp(context),
  };
  const copies = rows.map((row) => RECORD_TYPES[type].buildCopy(row, fields));
  await saveRecords(context.database, type, copies);
  // If a row is the destination of a move, the purge of its source now waits for the copy's ID.
  const newIds = new Map(rows.map((row, index) => [row.id, copies[index].id]));
  await replaceDestinationIds(context.database, newIds);
  return copies;
}

import { AppError } from '@minnebo/domain/errors.js';
import { findReadableMediaRow } from '../../repositories/media/mediaRows.js';
import { authorizeAction } from '../access.js';
import { backfillChecksum } from './checksumBackfill.js';

/** A requested file does not wait for the background job to reach it. */
export async function listHashedRows(context, accountId, { childId, remoteKeys }) {
  const { database } = context;
  const readRows = () =>
    database.readSnapshot(() => {
      const { partition } = authorizeAction(database, accountId, childId, 'child.read');
      const rows = remoteKeys.map((key) => findReadableMediaRow(database, partition, key));
      return { partition, rows: rows.filter(Boolean) };
    });
  const { partition, rows } = readRows();
  const unhashedRows = rows.filter((row) => !row.checksum);
  if (unhashedRows.length === 0) return rows;
  for (const { remoteKey } of unhashedRows) await backfillChecksum(context, partition, remoteKey);
  return readRows().rows.filter((row) => row.checksum);
}

export async function getSharedMediaRow(context, accountId, { childId, remoteKey }) {
  const [row] = await listHashedRows(context, accountId, { childId, remoteKeys: [remoteKey] });
  if (row) return row;
  throw new AppError('not_found', `remoteKey ${remoteKey} was not found`);
}

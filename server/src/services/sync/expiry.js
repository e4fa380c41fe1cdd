import { RETENTION_MS } from '@minnebo/domain/retention.js';
import { listChildrenDeletedBefore } from '../../repositories/children.js';
import {
  deleteAppliedChangesBefore,
  listAccountsWithChangesBefore,
} from '../../repositories/sync/appliedChanges.js';
import { getPrivatePartition, SCOPES } from '../../repositories/sync/partitions.js';
import { listRecordsDeletedBefore } from '../../repositories/sync/records.js';
import { DAY_MS } from '../../utils/time.js';
import { purgeChild } from '../children.js';
import { runRecordTransaction } from './recordTransaction.js';
import { writeRecord } from './recordWrites.js';

// Bounds how long one transaction delays other requests.
const RECORD_BATCH_SIZE = 200;
const APPLIED_CHANGE_RETENTION_MS = 365 * DAY_MS;

/** Purges the memories and children whose deletion the server received RETENTION_MS ago. */
export async function purgeExpiredRecords(context, signal) {
  const cutoffMs = context.getNowMs() - RETENTION_MS;
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    hasMore = await runRecordTransaction(context, (transaction) =>
      purgeBatch(transaction, cutoffMs),
    );
  }
}

/** A later retry has a stale `baseRevision`, and so gets `conflict`. */
export async function deleteExpiredChanges({ database, getNowMs }, signal) {
  const cutoffMs = getNowMs() - APPLIED_CHANGE_RETENTION_MS;
  for (const scope of SCOPES) {
    for (const accountId of listAccountsWithChangesBefore(database, scope, cutoffMs)) {
      if (signal.aborted) return;
      await database.runTransaction(() =>
        deleteAppliedChangesBefore(database, scope, accountId, cutoffMs),
      );
    }
  }
}

/** Returns false if there was nothing to purge. */
function purgeBatch(transaction, cutoffMs) {
  const { database } = transaction;
  const records = listRecordsDeletedBefore(database, cutoffMs, RECORD_BATCH_SIZE);
  for (const record of records) {
    writeRecord(transaction, getPrivatePartition(record.partitionId), record, null);
  }
  const [child] = listChildrenDeletedBefore(database, cutoffMs);
  if (child) purgeChild(transaction, child.id, child.ownerId);
  return records.length > 0 || child !== undefined;
}

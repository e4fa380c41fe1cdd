import { getPartitionRevision } from '../../repositories/sync/partitions.js';
import { findRecord, listRecordSizes, readRecordsJson } from '../../repositories/sync/records.js';
import { authorizeAction } from '../access.js';

const MAX_PAGE_RECORD_COUNT = 500;
// Bounds a page of very large records. A page ends after the record whose data reaches it.
const MAX_PAGE_BYTES = 8 * 1024 ** 2;

/** Returns the page as a Buffer of JSON. Without `childId`, it reads the caller's private scope. */
export function pullPageJson({ database }, accountId, { childId, since }) {
  return database.readSnapshot(() => {
    const { partition } = authorizeAction(database, accountId, childId, 'child.read');
    const query = { partition, accountId, since };
    const recordSizes = listRecordSizes(database, query, MAX_PAGE_RECORD_COUNT + 1);
    const recordCount = countPageRecords(recordSizes);
    const { recordsJson, lastRevision } = readRecordsJson(database, query, recordCount);
    const hasMore = recordCount < recordSizes.length;
    // The last cursor passes any omitted tombstones, so that it equals the revision in the status.
    const cursor = hasMore ? lastRevision : getPartitionRevision(database, partition);
    // An edited child has a later revision than its memories, but a device must store it first.
    const child = childId && since === 0 ? findRecord(database, partition, childId) : undefined;
    return Buffer.concat([
      Buffer.from('{"records":['),
      recordsJson,
      Buffer.from(`],${JSON.stringify({ cursor, hasMore, child }).slice(1)}`),
    ]);
  });
}

function countPageRecords(recordSizes) {
  let recordCount = 0;
  let pageBytes = 0;
  for (const recordBytes of recordSizes) {
    if (recordCount === MAX_PAGE_RECORD_COUNT || pageBytes >= MAX_PAGE_BYTES) break;
    recordCount += 1;
    pageBytes += recordBytes;
  }
  return recordCount;
}

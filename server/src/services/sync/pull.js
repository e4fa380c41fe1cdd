import { getPartitionRevision } from '../../repositories/partitions.js';
import { listRecordSizes, readRecordsJson } from '../../repositories/records.js';
import { authorizeRead } from '../access.js';

const MAX_PAGE_RECORD_COUNT = 500;
// Bounds a page of very large records. A page ends after the record whose data reaches it.
const MAX_PAGE_BYTES = 8 * 1024 ** 2;

/** Returns the page as a Buffer of JSON. Without `childId`, it reads the caller's private scope. */
export function pullPageJson({ database }, accountId, { childId, since }) {
  return database.readSnapshot(() => {
    const { partition } = authorizeRead(database, accountId, childId);
    const query = { partition, accountId, since };
    const recordSizes = listRecordSizes(database, query, MAX_PAGE_RECORD_COUNT + 1);
    const recordCount = countPageRecords(recordSizes);
    const { recordsJson, lastRevision } = readRecordsJson(database, query, recordCount);
    const hasMore = recordCount < recordSizes.length;
    // The last cursor passes any omitted tombstones, so that it equals the revision in the status.
    const cursor = hasMore ? lastRevision : getPartitionRevision(database, partition);
    return Buffer.concat([
      Buffer.from('{"records":['),
      recordsJson,
      Buffer.from(`],"cursor":${cursor},"hasMore":${hasMore}}`),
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

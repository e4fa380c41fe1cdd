import { getPartitionRevision } from '../../repositories/partitions.js';
import { iterateRecordJson } from '../../repositories/records.js';
import { authorizeRead } from '../access.js';

const MAX_PAGE_RECORD_COUNT = 500;
// Bounds the memory of a page of very large records. A page ends after the record that reaches it.
const MAX_PAGE_LENGTH = 8 * 1024 ** 2;

/** Returns the page as JSON text. Without `childId`, it reads the caller's private scope. */
export function pullPageJson({ database }, accountId, { childId, since }) {
  const { partition } = authorizeRead(database, accountId, childId);
  const records = [];
  let pageLength = 0;
  let lastRevision = since;
  let hasMore = false;
  for (const [revision, json] of iterateRecordJson(database, partition, { accountId, since })) {
    hasMore = records.length === MAX_PAGE_RECORD_COUNT || pageLength >= MAX_PAGE_LENGTH;
    if (hasMore) break;
    records.push(json);
    pageLength += json.length;
    lastRevision = revision;
  }
  // The last cursor passes any omitted tombstones, so that it equals the revision in the status.
  const cursor = hasMore ? lastRevision : getPartitionRevision(database, partition);
  return `{"records":[${records.join(',')}],"cursor":${cursor},"hasMore":${hasMore}}`;
}

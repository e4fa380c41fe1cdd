import child from './child.js';
import { listOverlongTimestampFields } from './fields.js';
import letter from './letter.js';
import memory from './memory.js';
import milestone from './milestone.js';
import recap from './recap.js';
import yearbook from './yearbook.js';

/** Every synced and exported type. A type comes after those that its records refer to. */
export const RECORD_TYPES = { child, memory, milestone, recap, yearbook, letter };

export function getRecordScope(type, data) {
  return RECORD_TYPES[type].getScope(data);
}

/** Every record belongs to a child. Only a child's own record has no `childId`. */
export function getRecordChildId(id, data) {
  return data.childId ?? id;
}

/** Returns the synced fields of `row`, or undefined if the server would reject them. */
export function extractRecordData(type, row) {
  const { data } = RECORD_TYPES[type].schema.safeParse(row);
  return data && truncateOverlongTimestamps(data);
}

/** Version 1.0.0 accepted any number of decimals, which a restored server would refuse. */
function truncateOverlongTimestamps(data) {
  const entries = listOverlongTimestampFields(data).map((field) => [
    field,
    data[field].replace(/(\.\d{3})\d+/, '$1'),
  ]);
  return { ...data, ...Object.fromEntries(entries) };
}

/** Lists the records that `data` refers to, other than its child and the sources that it outlives. */
export function listRequiredIds(type, data) {
  const { mapReferences, listSourceIds } = RECORD_TYPES[type];
  const sourceIds = new Set(listSourceIds(data));
  const referencedIds = Object.values(mapReferences(data, (id) => id)).flat();
  return referencedIds.filter((id) => id && !sourceIds.has(id));
}

import child from './child.js';
import comment from './comment.js';
import { listOverlongTimestampFields } from './fields.js';
import letter from './letter.js';
import memory from './memory.js';
import milestone from './milestone.js';
import reaction from './reaction.js';
import recap from './recap.js';
import yearbook from './yearbook.js';

/** Every synced and exported type. A type comes after those that its records refer to. */
export const RECORD_TYPES = {
  child,
  memory,
  milestone,
  recap,
  yearbook,
  letter,
  comment,
  reaction,
};

export const ATTACHMENT_TYPES = Object.keys(RECORD_TYPES).filter(isAttachmentType);

export function isAttachmentType(type) {
  return RECORD_TYPES[type].parent !== null;
}

export function getParentId(type, data) {
  return isAttachmentType(type) && data ? data[RECORD_TYPES[type].parent.field] : null;
}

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

/** Version 1.0.0 accepted any number of decimals, which the server refuses in a repeated push. */
function truncateOverlongTimestamps(data) {
  const entries = listOverlongTimestampFields(data).map((field) => [
    field,
    data[field].replace(/(\.\d{3})\d+/, '$1'),
  ]);
  return { ...data, ...Object.fromEntries(entries) };
}

/** Lists the records that `data` refers to, other than its child, its parent and its sources. */
export function listRequiredIds(type, data) {
  const { mapReferences, listSourceIds } = RECORD_TYPES[type];
  const sourceIds = new Set(listSourceIds(data));
  const referencedIds = Object.values(mapReferences(data, (id) => id)).flat();
  return referencedIds.filter((id) => id && id !== getParentId(type, data) && !sourceIds.has(id));
}

import { z } from 'zod';
import { AppError } from './errors.js';
import { idSchema } from './records/fields.js';
import { ATTACHMENT_TYPES, getParentId, getRecordChildId, RECORD_TYPES } from './records/index.js';

// The manifest of a JSON export. docs/export-format.md describes it.

export const MANIFEST_FILE_NAME = 'memories.json';
const FORMAT_NAME = 'minnebo-backup';
// Each new record type raises `formatVersion`, so an older app rejects the export instead of
// dropping that type.
const FORMAT_VERSION = Math.max(
  ...Object.values(RECORD_TYPES).map((definition) => definition.export.firstFormatVersion),
);

export const COLLECTION_KEYS = Object.fromEntries(
  Object.entries(RECORD_TYPES).map(([type, definition]) => [type, definition.export.key]),
);

const offsetTimestampSchema = z.iso.datetime({ offset: true });

// Validating this many takes a few milliseconds in an interpreter.
const RECORDS_PER_CHUNK = 500;

const collectionSchema = z.array(z.unknown());
const topLevelSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  accountId: idSchema.nullable(),
  serverEpoch: z.string().nullable().default(null),
  ...Object.fromEntries(
    Object.values(RECORD_TYPES).map(({ export: { key, firstFormatVersion } }) => [
      key,
      firstFormatVersion === 1 ? collectionSchema : collectionSchema.default([]),
    ]),
  ),
});

const RECORD_SCHEMAS_BY_KEY = Object.fromEntries(
  Object.values(RECORD_TYPES).map(({ export: { key, schema } }) => [
    key,
    z.object({ id: idSchema, ...schema.shape, isSynced: z.boolean().default(false) }),
  ]),
);

/**
 * Returns a manifest with only the fields of the format. Rejects if it could not be restored.
 * `yieldControl` is awaited between chunks of records.
 */
export function createManifest(fields, yieldControl) {
  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION };
  return validateManifest({ ...header, ...omitOrphanedAttachments(fields) }, yieldControl);
}

/** Returns `collections` without the attachments whose parent it lacks. */
export function omitOrphanedAttachments(collections) {
  const entries = ATTACHMENT_TYPES.map((type) => {
    const parents = collections[COLLECTION_KEYS[RECORD_TYPES[type].parent.type]];
    const parentIds = new Set(parents.map((parent) => parent.id));
    const key = COLLECTION_KEYS[type];
    return [key, collections[key].filter((row) => parentIds.has(getParentId(type, row)))];
  });
  return { ...collections, ...Object.fromEntries(entries) };
}

/** Returns the validated manifest, or rejects with `backup_rejected` and the `reason`. */
export async function parseManifest(text, yieldControl) {
  const value = parseJson(text);
  if (value?.format !== FORMAT_NAME) {
    throw createBackupError('foreign', `format is not ${FORMAT_NAME}`);
  }
  if (value.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${value.formatVersion} exceeds ${FORMAT_VERSION}`;
    throw createBackupError('newerVersion', message);
  }
  const manifest = await validateManifest(value, yieldControl);
  validateReferences(manifest);
  return manifest;
}

export function createBackupError(reason, message, details) {
  return new AppError('backup_rejected', message, { reason, ...details });
}

/** Returns the records that have a `media` array. */
export function listMediaRecords(collections) {
  return Object.values(COLLECTION_KEYS)
    .flatMap((key) => collections[key])
    .filter((record) => record.media);
}

export function listMediaItems(collections) {
  return listMediaRecords(collections).flatMap((record) => record.media);
}

async function validateManifest(value, yieldControl) {
  const manifest = validateObject(topLevelSchema, value, []);
  for (const [key, schema] of Object.entries(RECORD_SCHEMAS_BY_KEY)) {
    const records = [];
    for (const [index, record] of manifest[key].entries()) {
      records.push(validateObject(schema, record, [key, index]));
      if (records.length % RECORDS_PER_CHUNK === 0) await yieldControl();
    }
    manifest[key] = records;
  }
  return manifest;
}

function validateObject(schema, value, path) {
  const timestamps = Object.keys(schema.shape)
    .filter((field) => field.endsWith('At') && typeof value?.[field] === 'string')
    .map((field) => [field, normalizeTimestamp(value[field])]);
  const { data, error } = schema.safeParse({ ...value, ...Object.fromEntries(timestamps) });
  if (error) throw createFieldError([...path, ...error.issues[0].path], error.issues[0].message);
  return data;
}

function parseJson(text) {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw createBackupError('invalidJson', error.message);
  }
}

/** Stored timestamps are compared as text, so every RFC 3339 form becomes UTC with milliseconds. */
function normalizeTimestamp(value) {
  const { data: timestamp } = offsetTimestampSchema.safeParse(value.replace(' ', 'T'));
  return timestamp ? new Date(timestamp).toISOString() : value;
}

function createFieldError(path, message) {
  const location = z.core.toDotPath(path);
  return createBackupError('invalidField', `${location}: ${message}`, { location });
}

function validateReferences(manifest) {
  const childIds = new Set(manifest.children.map((child) => child.id));
  const recordIds = new Set();
  for (const key of Object.values(COLLECTION_KEYS)) {
    for (const [index, record] of manifest[key].entries()) {
      const { id } = record;
      const childId = getRecordChildId(id, record);
      if (recordIds.has(id)) throw createFieldError([key, index, 'id'], `${id} is not unique`);
      if (!childIds.has(childId)) {
        throw createFieldError([key, index, 'childId'], `${childId} is not in children`);
      }
      recordIds.add(id);
    }
  }
}

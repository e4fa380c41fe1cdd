import { z } from 'zod';
import { AppError } from './errors.js';
import { INVITE_ROLES } from './permissions.js';
import { idSchema, RECORD_SCHEMAS } from './recordSchemas.js';

// The manifest of a JSON export. docs/export-format.md describes it.

export const MANIFEST_FILE_NAME = 'memories.json';
const FORMAT_NAME = 'minnebo-backup';
const FORMAT_VERSION = 1;

/** The manifest's key for each record type. Children come first, because the others refer to them. */
export const COLLECTION_KEYS = {
  child: 'children',
  memory: 'memories',
  milestone: 'milestones',
  recap: 'recaps',
  yearbook: 'yearbooks',
  letter: 'letters',
};

const offsetTimestampSchema = z.iso.datetime({ offset: true });

// No segment can hold a dot or a percent sign, so the path cannot leave the archive.
const filePathSchema = z
  .string()
  .regex(/^media(\/[\w-]{1,100}){1,4}\.\w{1,8}$/)
  .nullable();

// A merge by sync can leave more items on a memory than a plan allows, so the array has no maximum.
const mediaSchema = z.array(
  RECORD_SCHEMAS.memory.shape.media.element.safeExtend({
    file: filePathSchema,
    thumbnailFile: filePathSchema,
  }),
);

const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  accountId: idSchema.nullable(),
  serverEpoch: z.string().nullable().default(null),
  children: defineCollection(RECORD_SCHEMAS.child, {
    role: z.enum(['owner', ...INVITE_ROLES]),
    accessStatus: z.enum(['active', 'removed']),
    sharedCloud: z.boolean(),
    media: mediaSchema.max(1),
  }),
  memories: defineCollection(RECORD_SCHEMAS.memory, {
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    media: mediaSchema,
  }),
  milestones: defineCollection(RECORD_SCHEMAS.milestone),
  recaps: defineCollection(RECORD_SCHEMAS.recap),
  yearbooks: defineCollection(RECORD_SCHEMAS.yearbook),
  letters: defineCollection(RECORD_SCHEMAS.letter.omit({ key: true }), {
    wrappedKey: z.base64().nullable(),
  }),
});

/** Returns a manifest with only the fields of the format. Throws if it could not be restored. */
export function createManifest(fields) {
  return manifestSchema.parse({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...fields });
}

/** Returns the validated manifest, or throws `backup_rejected` with the `reason`. */
export function parseManifest(text) {
  const value = parseJson(text);
  if (value?.format !== FORMAT_NAME) {
    throw createBackupError('foreign', `format is not ${FORMAT_NAME}`);
  }
  if (value.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${value.formatVersion} exceeds ${FORMAT_VERSION}`;
    throw createBackupError('newerVersion', message);
  }
  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (error) throw createFieldError(error.issues[0].path, error.issues[0].message);
  validateReferences(manifest);
  return manifest;
}

export function createBackupError(reason, message, details) {
  return new AppError('backup_rejected', message, { reason, ...details });
}

/** Returns the media items of the avatars and the memories. */
export function listMediaItems({ children, memories }) {
  return [...children, ...memories].flatMap((record) => record.media);
}

function defineCollection(dataSchema, extraFields) {
  const isSynced = z.boolean().default(false);
  return z.array(z.object({ id: idSchema, ...dataSchema.shape, ...extraFields, isSynced }));
}

function parseJson(text) {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart(), (key, value) =>
      key.endsWith('At') && typeof value === 'string' ? normalizeTimestamp(value) : value,
    );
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
  for (const [type, key] of Object.entries(COLLECTION_KEYS)) {
    for (const [index, { id, childId }] of manifest[key].entries()) {
      if (recordIds.has(id)) throw createFieldError([key, index, 'id'], `${id} is not unique`);
      if (type !== 'child' && !childIds.has(childId)) {
        throw createFieldError([key, index, 'childId'], `${childId} is not in children`);
      }
      recordIds.add(id);
    }
  }
}

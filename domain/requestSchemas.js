import { z } from 'zod';
import { normalizeCode } from './crockfordCode.js';
import { LANGUAGES } from './i18n/languages.js';
import { MAX_MEDIA_ITEM_COUNT } from './media/media.js';
import { INVITE_ROLES, ROLES } from './permissions.js';
import { PLAN_LIMITS } from './plans.js';
import { idSchema, MAX_BODY_LENGTH, MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from './records/fields.js';
import { RECORD_TYPES } from './records/index.js';
import { normalizeLine } from './text.js';

// The inputs of the HTTP API. Parsing normalizes what people type.

export const SIGN_IN_CODE_LENGTH = 8;
export const INVITE_CODE_LENGTH = 8;
export const MAX_PUSH_CHANGE_COUNT = 200;
export const MAX_PUSH_BYTES = 4 * 1024 ** 2;
export const MAX_REPORT_THUMBNAIL_LENGTH = 1024 ** 2;
export const MAX_EMAIL_LENGTH = 254;
export const REPORT_REASONS = ['inappropriate', 'wrong', 'other'];

export const MAX_MEDIA_URL_COUNT = 200;
const MAX_RECEIPT_LENGTH = 32 * 1024;
const MAX_TYPED_TEXT_LENGTH = 1000;

// A dot-atom of RFC 5322 at a host name, whose labels can be Unicode.
const EMAIL_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LETTERS = 'a-z\\u00a1-\\uffff';
const DOMAIN_LABEL = `[${DOMAIN_LETTERS}0-9][${DOMAIN_LETTERS}0-9-]*`;
const TOP_LEVEL_DOMAIN = `[${DOMAIN_LETTERS}][${DOMAIN_LETTERS}0-9-]+`;
const EMAIL_PATTERN = new RegExp(
  `^${EMAIL_ATOM}(\\.${EMAIL_ATOM})*@(${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`,
);

// Bounds a text before its normalization, which takes quadratic time for combining marks.
const typedTextSchema = z.string().max(MAX_TYPED_TEXT_LENGTH, { abort: true });

export const emailSchema = typedTextSchema
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));
const languageSchema = z.enum(LANGUAGES);
const typedCodeSchema = z.string().max(64, { abort: true });
const earlierVisibilitySchema = z.enum(['shared', 'private']).nullish();

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema.overwrite((code) => code.replace(/\s/g, '')),
});

export const accountUpdateSchema = z.object({
  displayName: typedTextSchema.overwrite(normalizeLine).min(1).max(MAX_NAME_LENGTH).optional(),
  language: languageSchema.optional(),
});

export const entitlementRequestSchema = z
  .object({
    store: z.enum(['apple', 'google']).optional(),
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH).optional(),
  })
  .refine(
    ({ store, receipt }) => Boolean(store) === Boolean(receipt),
    'store and receipt must be given together',
  );

export const changeSchema = z.object({
  operation: z.enum(['put', 'delete', 'move', 'hide']),
  type: z.enum(Object.keys(RECORD_TYPES)),
  id: idSchema,
  baseRevision: z.int().min(0),
  baseEpoch: z.string().max(64).nullish(),
  authorId: idSchema.nullish(),
  data: z.unknown().optional(),
  missingKeys: z
    .array(idSchema)
    .max(2 * MAX_MEDIA_ITEM_COUNT)
    .optional(),
});

// Only changeId is checked here, so that an invalid change does not reject the whole push.
export const privatePushSchema = z.object({
  changes: z
    .array(z.looseObject({ changeId: z.string().min(1).max(128) }))
    .max(MAX_PUSH_CHANGE_COUNT),
});
export const sharedPushSchema = privatePushSchema.extend({
  childId: idSchema,
  sharedCloud: z.boolean().optional(),
});

const revisionParameterSchema = z.coerce.number().int().min(0);

export const childDeletionSchema = z.object({
  revision: revisionParameterSchema.optional(),
  privateRevision: revisionParameterSchema.optional(),
});

export const privatePullSchema = z.object({ since: revisionParameterSchema.default(0) });
export const sharedPullSchema = privatePullSchema.extend({ childId: idSchema });

export const mediaUrlRequestSchema = z.object({
  childId: idSchema.nullish(),
  remoteKeys: z.array(z.unknown()).max(MAX_MEDIA_URL_COUNT).pipe(z.array(idSchema)),
});

export const mediaVerificationSchema = z.object({
  childId: idSchema.nullish(),
  remoteKey: idSchema,
});

export const idParameterSchema = z.object({ id: idSchema });
export const childReferenceSchema = z.object({ childId: idSchema });
export const inviteRequestSchema = z.object({
  id: idSchema.optional(),
  childId: idSchema,
  role: z.enum(INVITE_ROLES),
  earlierVisibility: earlierVisibilitySchema,
});
export const joinRequestSchema = z.object({ code: typedCodeSchema.overwrite(normalizeCode) });
export const memberAdditionSchema = z.object({
  childId: idSchema,
  membershipIds: z
    .array(z.unknown())
    .min(1)
    .max(PLAN_LIMITS.premium.members)
    .pipe(z.array(idSchema)),
  earlierVisibility: earlierVisibilitySchema,
});
export const memberUpdateSchema = z.object({ role: z.enum(ROLES) });
export const transferRequestSchema = z.object({ membershipId: idSchema });

export const reportSchema = z.object({
  id: idSchema,
  memoryId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string().max(MAX_BODY_LENGTH).default(''),
  content: z.object({
    childId: idSchema.optional(),
    // Set if `body` is the text of one of the memory's comments.
    commentId: idSchema.optional(),
    title: z.string().max(MAX_TITLE_LENGTH),
    body: z.string().max(MAX_BODY_LENGTH),
    thumbnailBase64: z.string().max(MAX_REPORT_THUMBNAIL_LENGTH).pipe(z.base64()).nullish(),
  }),
});

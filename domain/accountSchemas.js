import { z } from 'zod';
import { MAX_RECOVERY_CODE_COUNT, RECOVERY_CODE_LENGTH } from './letters/recoveryCode.js';
import { idSchema } from './records/fields.js';
import { codeVerificationSchema, emailSchema } from './requestSchemas.js';
import { normalizeLine } from './text.js';

const MAX_DEVICE_NAME_LENGTH = 60;

// The user cannot correct a device's name, so a long one is shortened instead of rejected.
const deviceNameSchema = z
  .string()
  .overwrite((name) => normalizeLine(name.slice(0, MAX_DEVICE_NAME_LENGTH)))
  .nullish();

export const signInSchema = codeVerificationSchema.extend({
  deviceName: deviceNameSchema,
  previousAccountId: idSchema.nullish(),
});

export const emailChangeSchema = z.object({
  email: emailSchema,
  currentCode: codeVerificationSchema.shape.code,
  newCode: codeVerificationSchema.shape.code,
});

export const recoveryCodesSchema = z.object({
  codes: z
    .array(z.unknown())
    .max(MAX_RECOVERY_CODE_COUNT)
    .pipe(z.array(z.string().length(RECOVERY_CODE_LENGTH))),
});

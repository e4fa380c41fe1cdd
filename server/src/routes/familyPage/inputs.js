import { AppError } from '@minnebo/domain/errors.js';
import { SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import { z } from 'zod';
import { FAMILY_PATH } from '../../pages/paths.js';
import { canonicalEmailSchema } from '../../utils/emailAddresses.js';

export const PUBLIC_OPTIONS = { config: { isPublic: true } };
export const CODE_OPTIONS = { config: { isPublic: true, hasStrictLimit: true } };

/** Accepts any text: the service validates it, and the form is rendered again with the error. */
export const typedFieldSchema = z.string().default('');
/** The redirect target after a form. It starts with a letter, so it cannot be `//host`. */
export const nextPathSchema = z
  .string()
  .regex(/^[a-z][!-~]*$/)
  .catch(FAMILY_PATH);
export const emailFormSchema = z.object({
  email: typedFieldSchema,
  isResent: z.stringbool().optional(),
});
export const codeQuerySchema = emailFormSchema.extend({
  email: canonicalEmailSchema,
  next: nextPathSchema,
});

export function parseEmailField(typedEmail) {
  const result = canonicalEmailSchema.safeParse(typedEmail);
  if (result.success) return result.data;
  throw new AppError('email_invalid', 'email is not a valid address', { field: 'email' });
}

/** Rejects an incomplete code before the service would increment `failureCount`. */
export function parseCodeField(typedCode) {
  const code = typedCode.replace(/\D/g, '');
  if (code.length === SIGN_IN_CODE_LENGTH) return code;
  const message = `code length ${code.length} is not ${SIGN_IN_CODE_LENGTH}`;
  throw new AppError('code_incomplete', message, { field: 'code', length: SIGN_IN_CODE_LENGTH });
}

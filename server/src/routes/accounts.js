import {
  accountUpdateSchema,
  codeRequestSchema,
  codeVerificationSchema,
  entitlementRequestSchema,
} from '@minnebo/domain/requestSchemas.js';
import { getBearerToken } from '../http/requestGuard.js';
import { deleteAccountData, updateProfile } from '../services/accounts.js';
import { verifyEntitlement } from '../services/entitlements.js';
import { requestCode, verifyCode } from '../services/signIn.js';
import { revokeToken } from '../services/tokens.js';
import { canonicalEmailSchema } from '../utils/emailAddresses.js';
import { parseInput } from '../utils/parseInput.js';

const SIGN_IN_OPTIONS = { config: { isPublic: true, hasStrictLimit: true } };
const requestSchema = codeRequestSchema.extend({ email: canonicalEmailSchema });
const verificationSchema = codeVerificationSchema.extend({ email: canonicalEmailSchema });

export async function registerAccountRoutes(server) {
  const { context } = server;

  server.post('/auth/request', SIGN_IN_OPTIONS, async ({ body }, reply) => {
    await requestCode(context, parseInput(requestSchema, body));
    return reply.code(204).send();
  });

  server.post('/auth/verify', SIGN_IN_OPTIONS, ({ body }) =>
    verifyCode(context, parseInput(verificationSchema, body)),
  );

  server.delete('/auth/token', async (request, reply) => {
    await revokeToken(context, getBearerToken(request));
    return reply.code(204).send();
  });

  server.patch('/account', ({ accountId, body }) =>
    updateProfile(context, accountId, parseInput(accountUpdateSchema, body)),
  );

  server.delete('/account/data', async ({ accountId }, reply) => {
    await deleteAccountData(context, accountId);
    return reply.code(204).send();
  });

  server.post('/entitlement/verify', ({ accountId, body }) =>
    verifyEntitlement(context, accountId, parseInput(entitlementRequestSchema, body)),
  );
}

import {
  emailChangeSchema,
  recoveryCodesSchema,
  signInSchema,
} from '@minnebo/domain/accountSchemas.js';
import {
  accountUpdateSchema,
  codeRequestSchema,
  idParameterSchema,
} from '@minnebo/domain/requestSchemas.js';
import {
  deleteAccountData,
  getProfile,
  isAccountDeleted,
  updateProfile,
} from '../services/account/accounts.js';
import { requestEmailChange, verifyEmailChange } from '../services/account/emailChange.js';
import { addRecoveryCodes } from '../services/account/recoveryCodes.js';
import { requestCode, verifyCode } from '../services/account/signIn.js';
import { listDevices, revokeToken } from '../services/account/tokens.js';
import { canonicalEmailSchema } from '../utils/emailAddresses.js';
import { parseInput } from '../utils/parseInput.js';

const SIGN_IN_OPTIONS = { config: { isPublic: true, hasStrictLimit: true } };
const EMAIL_CHANGE_OPTIONS = { config: { hasStrictLimit: true } };
const requestSchema = codeRequestSchema.extend({ email: canonicalEmailSchema });
const verificationSchema = signInSchema.extend({ email: canonicalEmailSchema });
const changeVerificationSchema = emailChangeSchema.extend({ email: canonicalEmailSchema });

export async function registerAccountRoutes(server) {
  const { context } = server;

  server.post('/auth/request', SIGN_IN_OPTIONS, async ({ body }, reply) => {
    await requestCode(context, parseInput(requestSchema, body));
    return reply.code(204).send();
  });

  server.post('/auth/verify', SIGN_IN_OPTIONS, async ({ body }) => {
    const { email, code, deviceName, previousAccountId } = parseInput(verificationSchema, body);
    const device = { kind: 'app', name: deviceName };
    const session = await verifyCode(context, { email, code, device });
    if (!previousAccountId) return session;
    return { ...session, isPreviousAccountDeleted: isAccountDeleted(context, previousAccountId) };
  });

  server.delete('/auth/token', async ({ accountId, deviceId }, reply) => {
    await revokeToken(context, { accountId, deviceId });
    return reply.code(204).send();
  });

  server.get('/account/devices', ({ accountId, deviceId }) => ({
    devices: listDevices(context, { accountId, deviceId }),
  }));

  server.delete('/account/devices/:id', async ({ accountId, params }, reply) => {
    await revokeToken(context, { accountId, deviceId: parseInput(idParameterSchema, params).id });
    return reply.code(204).send();
  });

  server.post(
    '/account/email/request',
    EMAIL_CHANGE_OPTIONS,
    async ({ accountId, body }, reply) => {
      await requestEmailChange(context, accountId, parseInput(requestSchema, body).email);
      return reply.code(204).send();
    },
  );

  server.post('/account/email/verify', EMAIL_CHANGE_OPTIONS, ({ accountId, body }) =>
    verifyEmailChange(context, accountId, parseInput(changeVerificationSchema, body)),
  );

  server.post('/account/recovery-codes', async ({ accountId, body }) => ({
    codes: await addRecoveryCodes(context, accountId, parseInput(recoveryCodesSchema, body).codes),
  }));

  server.get('/account', ({ accountId }) => getProfile(context.database, accountId));

  server.patch('/account', ({ accountId, body }) =>
    updateProfile(context, accountId, parseInput(accountUpdateSchema, body)),
  );

  server.delete('/account/data', async ({ accountId }, reply) => {
    await deleteAccountData(context, accountId);
    return reply.code(204).send();
  });
}

import { deviceNameSchema } from '@minnebo/domain/accountSchemas.js';
import {
  accountUpdateSchema,
  codeRequestSchema,
  codeVerificationSchema,
  entitlementRequestSchema,
  idParameterSchema,
} from '@minnebo/domain/requestSchemas.js';
import { deleteAccountData, updateProfile } from '../services/accounts.js';
import { verifyEntitlement } from '../services/entitlements.js';
import { requestCode, verifyCode } from '../services/signIn.js';
import { listDevices, revokeToken } from '../services/tokens.js';
import { canonicalEmailSchema } from '../utils/emailAddresses.js';
import { parseInput } from '../utils/parseInput.js';

const SIGN_IN_OPTIONS = { config: { isPublic: true, hasStrictLimit: true } };
const requestSchema = codeRequestSchema.extend({ email: canonicalEmailSchema });
const verificationSchema = codeVerificationSchema.extend({
  email: canonicalEmailSchema,
  deviceName: deviceNameSchema,
});

export async function registerAccountRoutes(server) {
  const { context } = server;

  server.post('/auth/request', SIGN_IN_OPTIONS, async ({ body }, reply) => {
    await requestCode(context, parseInput(requestSchema, body));
    return reply.code(204).send();
  });

  server.post('/auth/verify', SIGN_IN_OPTIONS, ({ body }) => {
    const { email, code, deviceName } = parseInput(verificationSchema, body);
    return verifyCode(context, { email, code, device: { kind: 'app', name: deviceName } });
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

import { entitlementRequestSchema } from '@minnebo/domain/requestSchemas.js';
import { verifyEntitlement } from '../services/entitlements.js';
import { parseInput } from '../utils/parseInput.js';

export async function registerPremiumRoutes(server) {
  server.post('/entitlement/verify', ({ accountId, body }) =>
    verifyEntitlement(server.context, accountId, parseInput(entitlementRequestSchema, body)),
  );
}

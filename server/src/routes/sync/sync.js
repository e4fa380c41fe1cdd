import {
  MAX_PUSH_BYTES,
  privatePushSchema,
  sharedPushSchema,
} from '@minnebo/domain/requestSchemas.js';
import { z } from 'zod';
import { getAccountUsage, listRemainingQuotas } from '../../services/quota.js';
import { pushChanges } from '../../services/sync/push.js';
import { getSyncStatus } from '../../services/sync/status.js';
import { parseInput } from '../../utils/parseInput.js';

const SCOPE_ROUTES = [
  { prefix: '/sync', pushSchema: z.compile(sharedPushSchema) },
  { prefix: '/sync/private', pushSchema: z.compile(privatePushSchema) },
];

export async function registerSyncRoutes(server) {
  const { context } = server;

  server.get('/sync/status', ({ accountId }) => getSyncStatus(context, accountId));

  server.get('/sync/quota', ({ accountId }) => ({
    ...getAccountUsage(context, accountId),
    partitions: listRemainingQuotas(context, accountId),
  }));

  for (const { prefix, pushSchema } of SCOPE_ROUTES) {
    server.post(`${prefix}/push`, { bodyLimit: MAX_PUSH_BYTES }, ({ accountId, body }) =>
      pushChanges(context, accountId, parseInput(pushSchema, body)),
    );
  }
}

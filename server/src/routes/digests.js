import { digestUpdateSchema } from '@minnebo/domain/family/digest.js';
import { idParameterSchema } from '@minnebo/domain/requestSchemas.js';
import { getDigestFrequency, setDigestFrequency } from '../services/digests/subscriptions.js';
import { parseInput } from '../utils/parseInput.js';

export async function registerDigestRoutes(server) {
  const { context } = server;

  server.get('/children/:id/digest', ({ accountId, params }) => ({
    frequency: getDigestFrequency(context, accountId, parseInput(idParameterSchema, params).id),
  }));

  server.put('/children/:id/digest', async ({ accountId, params, body }, reply) => {
    const { id: childId } = parseInput(idParameterSchema, params);
    const { frequency } = parseInput(digestUpdateSchema, body);
    await setDigestFrequency(context, accountId, { childId, frequency });
    return reply.code(204).send();
  });
}

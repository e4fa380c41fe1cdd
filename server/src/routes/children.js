import { idParameterSchema } from '@minnebo/domain/requestSchemas.js';
import { deleteOwnedChild, listOwnedChildren, restoreChild } from '../services/children.js';
import { parseInput } from '../utils/parseInput.js';

export async function registerChildRoutes(server) {
  const { context } = server;

  server.get('/children', ({ accountId }) => ({ children: listOwnedChildren(context, accountId) }));

  server.delete('/children/:id', ({ accountId, params }) =>
    deleteOwnedChild(context, accountId, parseInput(idParameterSchema, params).id),
  );

  server.post('/children/:id/restore', async ({ accountId, params }, reply) => {
    await restoreChild(context, accountId, parseInput(idParameterSchema, params).id);
    return reply.code(204).send();
  });
}

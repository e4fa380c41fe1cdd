import { childDeletionSchema, idParameterSchema } from '@minnebo/domain/requestSchemas.js';
import { deleteOwnedChild, listOwnedChildren, undeleteChild } from '../services/children.js';
import { parseInput } from '../utils/parseInput.js';

export async function registerChildRoutes(server) {
  const { context } = server;

  server.get('/children', ({ accountId }) => ({ children: listOwnedChildren(context, accountId) }));

  server.delete('/children/:id', ({ accountId, params, query }) => {
    const { id: childId } = parseInput(idParameterSchema, params);
    return deleteOwnedChild(context, accountId, childId, parseInput(childDeletionSchema, query));
  });

  server.post('/children/:id/undelete', async ({ accountId, params }, reply) => {
    await undeleteChild(context, accountId, parseInput(idParameterSchema, params).id);
    return reply.code(204).send();
  });
}

import {
  childReferenceSchema,
  idParameterSchema,
  inviteRequestSchema,
  joinRequestSchema,
  memberAdditionSchema,
  memberUpdateSchema,
  transferRequestSchema,
} from '@minnebo/domain/requestSchemas.js';
import { createInvite, joinChild } from '../services/family/invites.js';
import {
  addSiblingMembers,
  changeMemberRole,
  listMembers,
  removeMember,
} from '../services/family/members.js';
import { transferChild } from '../services/family/transfers.js';
import { parseInput } from '../utils/parseInput.js';

export async function registerFamilyRoutes(server) {
  const { context } = server;

  server.post('/invites', ({ accountId, body }) =>
    createInvite(context, accountId, parseInput(inviteRequestSchema, body)),
  );

  server.post('/invites/join', ({ accountId, body }) =>
    joinChild(context, accountId, parseInput(joinRequestSchema, body).code),
  );

  server.get('/members', ({ accountId, query }) => ({
    members: listMembers(context, accountId, parseInput(childReferenceSchema, query).childId),
  }));

  server.post('/members', async ({ accountId, body }, reply) => {
    await addSiblingMembers(context, accountId, parseInput(memberAdditionSchema, body));
    return reply.code(204).send();
  });

  server.patch('/members/:id', ({ accountId, params, body }) => {
    const { id } = parseInput(idParameterSchema, params);
    const { role } = parseInput(memberUpdateSchema, body);
    return changeMemberRole(context, accountId, id, role);
  });

  server.delete('/members/:id', async ({ accountId, params }, reply) => {
    await removeMember(context, accountId, parseInput(idParameterSchema, params).id);
    return reply.code(204).send();
  });

  server.post('/children/:id/transfer', async ({ accountId, params, body }, reply) => {
    const { id: childId } = parseInput(idParameterSchema, params);
    const { membershipId } = parseInput(transferRequestSchema, body);
    await transferChild(context, accountId, { childId, membershipId });
    return reply.code(204).send();
  });
}

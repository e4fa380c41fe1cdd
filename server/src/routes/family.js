import { digestUpdateSchema } from '@minnebo/domain/family/digest.js';
import {
  childReferenceSchema,
  idParameterSchema,
  inviteRequestSchema,
  joinRequestSchema,
  MAX_REPORT_THUMBNAIL_LENGTH,
  memberAdditionSchema,
  memberUpdateSchema,
  reportSchema,
} from '@minnebo/domain/requestSchemas.js';
import { getDigestFrequency, setDigestFrequency } from '../services/digests/subscriptions.js';
import { createInvite, joinChild } from '../services/family/invites.js';
import {
  addSiblingMembers,
  changeMemberRole,
  listMembers,
  removeMember,
} from '../services/family/members.js';
import { emailRecap } from '../services/recapEmails.js';
import { submitReport } from '../services/reports/reports.js';
import { parseInput } from '../utils/parseInput.js';

const REPORT_OPTIONS = {
  bodyLimit: 2 * MAX_REPORT_THUMBNAIL_LENGTH,
  config: { isPublic: true, hasStrictLimit: true },
};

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

  server.get('/children/:id/digest', ({ accountId, params }) => ({
    frequency: getDigestFrequency(context, accountId, parseInput(idParameterSchema, params).id),
  }));

  server.put('/children/:id/digest', async ({ accountId, params, body }, reply) => {
    const { id: childId } = parseInput(idParameterSchema, params);
    const { frequency } = parseInput(digestUpdateSchema, body);
    await setDigestFrequency(context, accountId, { childId, frequency });
    return reply.code(204).send();
  });

  server.post('/recaps/:id/email', ({ accountId, params, body }) => {
    const { id } = parseInput(idParameterSchema, params);
    const { childId } = parseInput(childReferenceSchema, body);
    return emailRecap(context, accountId, { childId, recapId: id });
  });

  server.post('/reports', REPORT_OPTIONS, async ({ accountId, body }, reply) => {
    await submitReport(context, accountId, parseInput(reportSchema, body));
    return reply.code(204).send();
  });
}

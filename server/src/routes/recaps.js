import { childReferenceSchema, idParameterSchema } from '@minnebo/domain/requestSchemas.js';
import { emailRecap } from '../services/recapEmails.js';
import { parseInput } from '../utils/parseInput.js';

export async function registerRecapRoutes(server) {
  server.post('/recaps/:id/email', ({ accountId, params, body }) => {
    const { id } = parseInput(idParameterSchema, params);
    const { childId } = parseInput(childReferenceSchema, body);
    return emailRecap(server.context, accountId, { childId, recapId: id });
  });
}

import { digestUpdateSchema, SUGGESTED_DIGEST_FREQUENCY } from '@minnebo/domain/family/digest.js';
import { handleForm } from '../../http/pageErrors.js';
import { createView, redirectToPage, sendPage } from '../../http/pageSession.js';
import { getJournalPath } from '../../pages/paths.js';
import { renderJoinPage } from '../../pages/signInPages.js';
import { findJoinedChildId, joinInBrowser } from '../../services/familyPage/accounts.js';
import { parseInput } from '../../utils/parseInput.js';
import { typedFieldSchema } from './inputs.js';

const joinFormSchema = digestUpdateSchema.extend({ displayName: typedFieldSchema });

export async function registerJoinPage(server) {
  const { context } = server;

  server.get('/family/join/:inviteCode', (request, reply) => {
    // A member who opens their used invite link again gets the journal instead of an error.
    const childId = findJoinedChildId(context, request.accountId, request.params.inviteCode);
    if (childId) return redirectToPage(reply, getJournalPath(childId));
    const view = createView(request);
    const form = { displayName: view.account.displayName, frequency: SUGGESTED_DIGEST_FREQUENCY };
    return sendPage(reply, renderJoinPage(view, form));
  });

  server.post('/family/join/:inviteCode', ({ accountId, params, body }, reply) => {
    const form = parseInput(joinFormSchema, body);
    return handleForm(reply, {
      async submitForm() {
        const childId = await joinInBrowser(context, accountId, { ...form, ...params });
        return redirectToPage(reply, getJournalPath(childId));
      },
      renderForm: (view, error) => renderJoinPage(view, { ...form, error }),
    });
  });
}

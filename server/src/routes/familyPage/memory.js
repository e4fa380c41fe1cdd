import { idSchema } from '@minnebo/domain/records/fields.js';
import { z } from 'zod';
import { handleForm } from '../../http/pageErrors.js';
import { createView, redirectToPage, sendPage } from '../../http/pageSession.js';
import { renderMemoryPage } from '../../pages/journalPages.js';
import { getMemoryPath } from '../../pages/paths.js';
import { addComment, deleteComment, setReaction } from '../../services/familyPage/feedback.js';
import { getJournal, getMemory } from '../../services/familyPage/journals.js';
import { parseInput } from '../../utils/parseInput.js';
import { nextPathSchema, typedFieldSchema } from './inputs.js';

const MEMORY_ROUTE = '/family/:childId/memories/:memoryId';
const targetSchema = z.object({ childId: idSchema, memoryId: idSchema });
const commentFormSchema = z.object({ formId: idSchema, body: typedFieldSchema });
const deletionFormSchema = z.object({ commentId: idSchema, next: nextPathSchema });
const reactionFormSchema = z.object({ hasOwnReaction: z.stringbool(), next: nextPathSchema });

export async function registerMemoryPages(server) {
  const { context } = server;

  function renderMemory(view, target, draft) {
    const accountId = view.account.id;
    const journal = getJournal(context, accountId, target.childId);
    return renderMemoryPage(view, journal, getMemory(context, accountId, target), draft);
  }

  server.get(MEMORY_ROUTE, (request, reply) =>
    sendPage(reply, renderMemory(createView(request), parseInput(targetSchema, request.params))),
  );

  server.post(MEMORY_ROUTE, ({ accountId, params, body }, reply) => {
    const target = parseInput(targetSchema, params);
    const form = parseInput(commentFormSchema, body);
    return handleForm(reply, {
      async submitForm() {
        const id = await addComment(context, accountId, target, form);
        return redirectToPage(reply, `${getMemoryPath(target.childId, target.memoryId)}#${id}`);
      },
      renderForm: (view, error) => renderMemory(view, target, { body: form.body, error }),
    });
  });

  server.post(`${MEMORY_ROUTE}/delete-comment`, async ({ accountId, params, body }, reply) => {
    const { commentId, next } = parseInput(deletionFormSchema, body);
    await deleteComment(context, accountId, parseInput(targetSchema, params), commentId);
    return redirectToPage(reply, next);
  });

  server.post(`${MEMORY_ROUTE}/reaction`, async ({ accountId, params, body }, reply) => {
    const { hasOwnReaction, next } = parseInput(reactionFormSchema, body);
    await setReaction(context, accountId, parseInput(targetSchema, params), hasOwnReaction);
    return redirectToPage(reply, next);
  });
}

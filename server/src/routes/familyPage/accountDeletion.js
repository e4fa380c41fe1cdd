import { validateConfirmationText } from '@minnebo/domain/validation.js';
import { z } from 'zod';
import { handleForm } from '../../http/pageErrors.js';
import { createView, redirectToPage, sendPage } from '../../http/pageSession.js';
import {
  renderDeletionCodePage,
  renderDeletionEmailPage,
  renderDeletionResultPage,
} from '../../pages/deletionPages.js';
import { addQuery, DELETION_CODE_PATH } from '../../pages/paths.js';
import {
  deleteAccountWithCode,
  requestDeletionCode,
} from '../../services/account/accountDeletion.js';
import { parseInput } from '../../utils/parseInput.js';
import {
  CODE_OPTIONS,
  codeQuerySchema,
  emailFormSchema,
  parseCodeField,
  parseEmailField,
  PUBLIC_OPTIONS,
  typedFieldSchema,
} from './inputs.js';

const codeFormSchema = z.object({ code: typedFieldSchema, confirmationText: typedFieldSchema });

/**
 * Deletion requires an emailed code even with a session, because a browser can be left signed in.
 */
export async function registerDeletionPages(server) {
  const { context } = server;

  server.get('/delete-account', PUBLIC_OPTIONS, (request, reply) => {
    const view = createView(request);
    return sendPage(reply, renderDeletionEmailPage(view, { email: view.account?.email }));
  });

  server.post('/delete-account', CODE_OPTIONS, (request, reply) => {
    const form = parseInput(emailFormSchema, request.body);
    return handleForm(reply, {
      async submitForm() {
        const email = parseEmailField(form.email);
        await requestDeletionCode(context, { email, language: createView(request).language });
        return redirectToPage(reply, addQuery(DELETION_CODE_PATH, { ...form, email }));
      },
      renderForm: (view, error) => renderDeletionEmailPage(view, { ...form, error }),
    });
  });

  server.get('/delete-account/code', PUBLIC_OPTIONS, (request, reply) => {
    const query = parseInput(codeQuerySchema, request.query);
    return sendPage(reply, renderDeletionCodePage(createView(request), query));
  });

  server.post('/delete-account/code', CODE_OPTIONS, (request, reply) => {
    const { email } = parseInput(codeQuerySchema, request.query);
    const form = parseInput(codeFormSchema, request.body);
    return handleForm(reply, {
      async submitForm() {
        const code = parseCodeField(form.code);
        const expectedText = createView(request).t('deleteAllData.confirmationWord');
        validateConfirmationText(form.confirmationText, expectedText);
        const isDeleted = await deleteAccountWithCode(context, { email, code });
        return sendPage(reply, renderDeletionResultPage(createView(request), { email, isDeleted }));
      },
      renderForm: (view, error) => renderDeletionCodePage(view, { ...form, email, error }),
    });
  });
}

import { z } from 'zod';
import { handleForm } from '../../http/pageErrors.js';
import {
  clearPageCookie,
  createView,
  redirectToPage,
  sendPage,
  SESSION_COOKIE,
  setPageCookie,
} from '../../http/pageSession.js';
import { addQuery, SIGN_IN_CODE_PATH, SIGN_IN_PATH } from '../../pages/paths.js';
import { renderCodePage, renderEmailPage } from '../../pages/signInPages.js';
import { verifyCode } from '../../services/account/signIn.js';
import { revokeToken } from '../../services/account/tokens.js';
import { requestBrowserCode } from '../../services/familyPage/accounts.js';
import { parseInput } from '../../utils/parseInput.js';
import {
  CODE_OPTIONS,
  codeQuerySchema,
  emailFormSchema,
  nextPathSchema,
  parseCodeField,
  parseEmailField,
  PUBLIC_OPTIONS,
  typedFieldSchema,
} from './inputs.js';

const emailQuerySchema = z.object({ next: nextPathSchema });
const codeFormSchema = z.object({ code: typedFieldSchema });

export async function registerSignInPages(server) {
  const { context } = server;

  server.get('/family/sign-in', PUBLIC_OPTIONS, (request, reply) => {
    const { next } = parseInput(emailQuerySchema, request.query);
    if (request.accountId) return redirectToPage(reply, next);
    return sendPage(reply, renderEmailPage(createView(request), {}));
  });

  // Redirects to the code page, so that a reload does not repeat the POST and replace the code.
  server.post('/family/sign-in', CODE_OPTIONS, (request, reply) => {
    const { next } = parseInput(emailQuerySchema, request.query);
    const form = parseInput(emailFormSchema, request.body);
    return handleForm(reply, {
      async submitForm() {
        const email = parseEmailField(form.email);
        await requestBrowserCode(context, { email, language: createView(request).language });
        return redirectToPage(reply, addQuery(SIGN_IN_CODE_PATH, { ...form, email, next }));
      },
      renderForm: (view, error) => renderEmailPage(view, { ...form, error }),
    });
  });

  server.get('/family/sign-in/code', PUBLIC_OPTIONS, (request, reply) => {
    const query = parseInput(codeQuerySchema, request.query);
    if (request.accountId) return redirectToPage(reply, query.next);
    return sendPage(reply, renderCodePage(createView(request), query));
  });

  server.post('/family/sign-in/code', CODE_OPTIONS, (request, reply) => {
    const { email, next } = parseInput(codeQuerySchema, request.query);
    const form = parseInput(codeFormSchema, request.body);
    return handleForm(reply, {
      async submitForm() {
        const code = parseCodeField(form.code);
        const device = { kind: 'browser', name: createView(request).t('familyPage.deviceName') };
        const { token } = await verifyCode(context, { email, code, device });
        setPageCookie(reply, SESSION_COOKIE, token);
        return redirectToPage(reply, next);
      },
      renderForm: (view, error) => renderCodePage(view, { ...form, email, next, error }),
    });
  });

  server.post('/family/sign-out', async ({ accountId, deviceId }, reply) => {
    await revokeToken(context, { accountId, deviceId });
    clearPageCookie(reply, SESSION_COOKIE);
    return redirectToPage(reply, SIGN_IN_PATH);
  });
}

import { LANGUAGES } from '@minnebo/domain/i18n/languages.js';
import { z } from 'zod';
import { handleNotFound } from '../../http/errorHandler.js';
import {
  createView,
  LANGUAGE_COOKIE,
  redirectToPage,
  sendPage,
  setPageCookie,
} from '../../http/pageSession.js';
import { renderInvitePage, renderPrivacyPage } from '../../pages/publicPages.js';
import { updateProfile } from '../../services/account/accounts.js';
import { parseInput } from '../../utils/parseInput.js';
import { nextPathSchema, PUBLIC_OPTIONS } from './inputs.js';

const languageFormSchema = z.object({ language: z.enum(LANGUAGES), next: nextPathSchema });

export async function registerPublicPages(server) {
  const { context } = server;
  const { appStoreUrl, googlePlayUrl } = context.config;

  // The page never looks the code up, so it cannot be used to guess codes.
  server.get('/invites/:inviteCode', PUBLIC_OPTIONS, (request, reply) => {
    const options = { inviteCode: request.params.inviteCode, appStoreUrl, googlePlayUrl };
    return sendPage(reply, renderInvitePage(createView(request), options));
  });

  server.get('/privacy', PUBLIC_OPTIONS, (request, reply) =>
    sendPage(reply, renderPrivacyPage(createView(request))),
  );

  // A mistyped link would otherwise get the API's JSON error.
  server.get('/family/*', PUBLIC_OPTIONS, handleNotFound);

  server.post('/language', PUBLIC_OPTIONS, async ({ accountId, body }, reply) => {
    const { language, next } = parseInput(languageFormSchema, body);
    if (accountId) await updateProfile(context, accountId, { language });
    setPageCookie(reply, LANGUAGE_COOKIE, language);
    return redirectToPage(reply, next);
  });
}

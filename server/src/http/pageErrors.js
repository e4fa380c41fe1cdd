import { renderMessagePage } from '../pages/layout.js';
import { addQuery, FAMILY_PATH, SIGN_IN_PATH } from '../pages/paths.js';
import { MINUTE_MS } from '../utils/time.js';
import { setErrorStatus } from './errorHandler.js';
import { createView, redirectToPage, sendPage } from './pageSession.js';

// The errors for which the app's text at `errors.<code>` would be wrong on a page.
const TEXT_KEYS = {
  forbidden_origin: 'errorPage.otherOrigin',
  invalid_request: 'errors.not_found_route',
  not_found: 'errors.not_found_route',
  service_unavailable: 'errors.mail_unavailable',
};
const FIELDS_BY_CODE = { invalid_code: 'code' };

export function handlePageError(error, request, reply) {
  const requestView = createView(request);
  // The target of a form need not be a page to return to.
  const view = { ...requestView, path: request.method === 'POST' ? FAMILY_PATH : requestView.path };
  if (error.code === 'unauthenticated') {
    return redirectToPage(reply, addQuery(SIGN_IN_PATH, { next: view.path }));
  }
  const { t } = view;
  const isRemoved = error.code === 'access_removed';
  const markup = renderMessagePage(view, {
    title: isRemoved ? t('accessRemoved.title') : t('errorPage.title'),
    message: translateError(t, setErrorStatus(error, request, reply)),
    hasJournalLink: !isRemoved,
  });
  return sendPage(reply, markup);
}

/** Runs `submitForm`. If it fails, sends `renderForm(view, error)`, so that no typed text is lost. */
export async function handleForm(reply, { submitForm, renderForm }) {
  const { request } = reply;
  try {
    return await submitForm();
  } catch (error) {
    const view = createView(request);
    const failure = error.details?.field
      ? setInvalidFieldStatus(error, reply)
      : setErrorStatus(error, request, reply);
    const field = failure.field ?? FIELDS_BY_CODE[failure.code];
    return sendPage(reply, renderForm(view, { field, message: translateError(view.t, failure) }));
  }
}

function setInvalidFieldStatus({ code, details }, reply) {
  reply.code(400);
  reply.errorCode = code;
  return { ...details, code };
}

function translateError(t, { code, reason, retryAfterMs, ...values }) {
  const name = reason ? `${code}_${reason}` : code;
  const retryAfterMinutes = Math.ceil(retryAfterMs / MINUTE_MS);
  return t([TEXT_KEYS[name] ?? `errors.${name}`, 'errors.internal_error'], {
    replace: { ...values, retryAfterMinutes },
  });
}

import { html } from '@minnebo/domain/html.js';
import { SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import {
  renderActionForm,
  renderCodeField,
  renderEmailField,
  renderField,
  renderForm,
  renderFrequencyField,
} from './forms.js';
import { renderCard, renderLink, renderNote, renderPage } from './layout.js';
import { addQuery, SIGN_IN_PATH } from './paths.js';

export function renderEmailPage(view, { email, error }) {
  const { t, path } = view;
  const fields = renderEmailField(t, { email, hint: t('signIn.emailHint'), error });
  return renderPage(view, {
    title: t('signIn.emailHeading'),
    subtitle: t('signIn.emailMessage'),
    content: renderCard(renderForm({ action: path, error, fields, label: t('signIn.sendCode') })),
  });
}

export function renderCodePage(view, { email, next, code, isResent, error }) {
  const { t, path } = view;
  const fields = renderCodeField(t, { code, isResent, error });
  return renderPage(view, {
    title: t('signIn.codeHeading'),
    subtitle: t('signIn.codeMessage', { length: SIGN_IN_CODE_LENGTH, email }),
    content: renderCard([
      renderForm({ action: path, error, fields, label: t('signIn.submit') }),
      renderCodeOptions(t, { email, emailPath: addQuery(SIGN_IN_PATH, { next }) }),
    ]),
  });
}

/** `emailPath` is the page whose form sent the code. */
export function renderCodeOptions(t, { email, emailPath }) {
  return html`<div class="links">
    ${renderActionForm({ action: emailPath, values: { email, isResent: true }, label: t('signIn.resendCode') })}
    ${renderLink(emailPath, t('signIn.changeEmail'))}
  </div>`;
}

export function renderJoinPage(view, { displayName, frequency, error }) {
  const { t, path, account } = view;
  const nameField = renderField(
    {
      name: 'displayName',
      label: t('account.displayName'),
      hint: t('join.namePlaceholder'),
      error,
    },
    (attributes) => html`<input ${attributes} autocomplete="given-name" value="${displayName}" />`,
  );
  const fields = [
    nameField,
    renderFrequencyField(t, frequency),
    renderNote(t('join.accountHint', { email: account.email })),
  ];
  return renderPage(view, {
    title: t('join.heading'),
    subtitle: t('join.message'),
    content: renderCard(renderForm({ action: path, error, fields, label: t('join.submit') })),
  });
}

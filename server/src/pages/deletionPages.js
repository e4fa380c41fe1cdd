import { html } from '@minnebo/domain/html.js';
import { SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import { renderCodeField, renderEmailField, renderField, renderForm } from './forms.js';
import { renderCard, renderHeading, renderMessagePage, renderPage, renderText } from './layout.js';
import { DELETION_PATH } from './paths.js';
import { renderCodeOptions } from './signInPages.js';

export function renderDeletionEmailPage(view, { email, error }) {
  const { t, path } = view;
  const fields = renderEmailField(t, { email, error });
  const form = renderForm({ action: path, error, fields, label: t('signIn.sendCode') });
  return renderPage(view, {
    title: t('accountDeletion.title'),
    subtitle: t('accountDeletion.message'),
    content: [renderCard(form), renderWarning(t)],
  });
}

export function renderDeletionCodePage(view, { email, code, isResent, confirmationText, error }) {
  const { t, path } = view;
  const expectedText = t('deleteAllData.confirmationWord');
  const confirmationField = renderField(
    { name: 'confirmationText', label: t('deletion.confirmationLabel', { expectedText }), error },
    (attributes) => html`<input ${attributes} autocomplete="off" value="${confirmationText}" />`,
  );
  const form = renderForm({
    action: path,
    error,
    fields: [renderCodeField(t, { code, isResent, error }), confirmationField],
    label: t('deletion.submit'),
    buttonClass: 'button danger',
  });
  return renderPage(view, {
    title: t('accountDeletion.title'),
    subtitle: t('signIn.codeMessage', { length: SIGN_IN_CODE_LENGTH, email }),
    content: [
      renderWarning(t),
      renderCard([form, renderCodeOptions(t, { email, emailPath: DELETION_PATH })]),
    ],
  });
}

export function renderDeletionResultPage(view, { email, isDeleted }) {
  const { t } = view;
  return renderMessagePage(view, {
    title: isDeleted ? t('accountDeletion.doneTitle') : t('accountDeletion.noAccountTitle'),
    message: isDeleted
      ? t('accountDeletion.subscription')
      : t('accountDeletion.noAccountMessage', { email }),
    hasJournalLink: false,
  });
}

function renderWarning(t) {
  return renderCard([
    renderHeading(t('deletion.warningTitle')),
    renderText(t('accountDeletion.warning')),
    renderText(t('accountDeletion.subscription')),
  ]);
}

import { DIGEST_FREQUENCIES } from '@minnebo/domain/family/digest.js';
import { html } from '@minnebo/domain/html.js';

// An `error` is `{ field, message }`. Without `field`, it is shown above the form's fields.

export function renderForm({ action, values = {}, error, fields, label, buttonClass = 'button' }) {
  const hiddenFields = Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form class="stack" method="post" action="${action}" novalidate>
    ${error && !error.field && renderError(error)} ${hiddenFields} ${fields}
    <button class="${buttonClass}">${label}</button>
  </form>`;
}

/** A form that is only a button, which looks like a link. */
export function renderActionForm(options) {
  return renderForm({ ...options, buttonClass: 'link' });
}

/** `renderControl(attributes)` returns the input element. */
export function renderField({ name, label, hint, error }, renderControl) {
  const isInvalid = error?.field === name;
  const attributes = html`class="input" id="${name}" name="${name}"
  aria-invalid="${String(isInvalid)}" aria-describedby="${name}-help" ${isInvalid && 'autofocus'}`;
  return html`<div class="field">
    <label class="label" for="${name}">${label}</label>
    ${renderControl(attributes)}
    <div id="${name}-help">
      ${isInvalid ? renderError(error) : hint && html`<p class="muted">${hint}</p>`}
    </div>
  </div>`;
}

export function renderEmailField(t, { email, hint, error }) {
  return renderField(
    { name: 'email', label: t('signIn.email'), hint, error },
    (attributes) =>
      html`<input ${attributes} type="email" autocomplete="email" value="${email}" />`,
  );
}

export function renderCodeField(t, { code, isResent, error }) {
  const hint = isResent ? t('signIn.codeResent') : t('signIn.codeHint');
  return renderField(
    { name: 'code', label: t('signIn.code'), hint, error },
    (attributes) =>
      html`<input
        ${attributes}
        inputmode="numeric"
        autocomplete="one-time-code"
        value="${code}"
      />`,
  );
}

export function renderFrequencyField(t, selectedFrequency) {
  const choices = DIGEST_FREQUENCIES.map((frequency) => {
    const checked = frequency === selectedFrequency && 'checked';
    return html`<label class="choice">
      <input type="radio" name="frequency" value="${frequency}" ${checked} />
      ${t(`digest.frequencies.${frequency}`)}
    </label>`;
  });
  return html`<fieldset class="field">
    <legend class="label">${t('digest.title')}</legend>
    <p class="muted">${t('digest.hint')}</p>
    ${choices}
  </fieldset>`;
}

function renderError({ message }) {
  return html`<p class="error" role="alert">${message}</p>`;
}

import { html } from '@minnebo/domain/html.js';
import { LANGUAGE_OPTIONS } from '@minnebo/domain/i18n/languages.js';
import { STYLESHEET } from './assets.js';
import { renderActionForm } from './forms.js';
import { DELETION_PATH, FAMILY_PATH } from './paths.js';

// A template's first parameter is the result of `createView`, or its `t`.

export function renderPage(view, { title, subtitle, avatarPath, isWide = false, content }) {
  const document = html`<!doctype html>
    <html lang="${view.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="format-detection" content="telephone=no" />
        <base href="${view.basePath}" />
        <title>${title} · Minnebo</title>
        <link rel="stylesheet" href="assets/${STYLESHEET.fileName}" />
      </head>
      <body class="${isWide && 'wide'}">
        <a class="brand" href="${FAMILY_PATH}">Minnebo</a>
        <main class="stack">
          <header class="hero">
            ${avatarPath && html`<img class="avatar" src="${avatarPath}" alt="" />`}
            <div>
              <h1>${title}</h1>
              ${subtitle && html`<p>${subtitle}</p>`}
            </div>
          </header>
          ${content}
        </main>
        ${renderFooter(view)}
      </body>
    </html>`;
  return String(document);
}

/** A page with one message and, unless `hasJournalLink` is false, a link to the journal. */
export function renderMessagePage(view, { title, message, hasJournalLink = true }) {
  const link = hasJournalLink && renderLinkButton(FAMILY_PATH, view.t('familyPage.open'));
  return renderPage(view, { title, content: renderCard([renderText(message), link]) });
}

export function renderCard(content) {
  return html`<section class="card padded stack">${content}</section>`;
}

export function renderHeading(text) {
  return html`<h2>${text}</h2>`;
}

/** Keeps the line breaks of `text`. */
export function renderText(text) {
  return text && html`<p class="text">${text}</p>`;
}

export function renderNote(text) {
  return html`<p class="muted">${text}</p>`;
}

export function renderLinkButton(url, label, variant) {
  return html`<a class="button ${variant}" href="${url}">${label}</a>`;
}

export function renderLink(url, label) {
  return html`<a class="link" href="${url}">${label}</a>`;
}

function renderFooter({ t, language, account, path }) {
  const otherLanguage = LANGUAGE_OPTIONS.find(({ value }) => value !== language);
  const languageForm = renderActionForm({
    action: 'language',
    values: { language: otherLanguage.value, next: path },
    label: html`<span lang="${otherLanguage.value}">${otherLanguage.label}</span>`,
  });
  const session = account && [
    renderNote(t('familyPage.signedInAs', { email: account.email })),
    renderActionForm({ action: 'family/sign-out', label: t('account.signOut') }),
  ];
  return html`<footer class="links">
    ${session} ${languageForm} ${renderLink('privacy', t('settings.privacy'))}
    ${renderLink(DELETION_PATH, t('accountDeletion.title'))}
  </footer>`;
}

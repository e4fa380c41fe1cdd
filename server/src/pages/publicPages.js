import { html } from '@minnebo/domain/html.js';
import { renderForm } from './forms.js';
import {
  renderCard,
  renderHeading,
  renderLinkButton,
  renderMessagePage,
  renderNote,
  renderPage,
  renderText,
} from './layout.js';
import { addQuery, getJoinPath } from './paths.js';

/** The page is public, so it names neither the child nor the sender. */
export function renderInvitePage(view, { inviteCode, appStoreUrl, googlePlayUrl }) {
  const { t } = view;
  const appUrl = addQuery('minnebo://join', { code: inviteCode });
  const storeLinks = [
    appStoreUrl && renderLinkButton(appStoreUrl, 'App Store', 'secondary'),
    googlePlayUrl && renderLinkButton(googlePlayUrl, 'Google Play', 'secondary'),
  ];
  return renderPage(view, {
    title: t('invitePage.title'),
    subtitle: t('invitePage.subtitle'),
    content: [
      renderCard([
        renderHeading(t('invitePage.browserTitle')),
        renderText(t('invitePage.browserMessage')),
        renderLinkButton(getJoinPath(inviteCode), t('invitePage.continue')),
      ]),
      renderCard([
        renderHeading(t('invitePage.appTitle')),
        renderLinkButton(appUrl, t('invitePage.openApp')),
        renderText(t('invitePage.instructions')),
        html`<p class="code">${inviteCode}</p>`,
        storeLinks.some(Boolean) && html`<div class="row">${storeLinks}</div>`,
        renderNote(t('invitePage.validity')),
      ]),
    ],
  });
}

export function renderPrivacyPage(view) {
  const { t } = view;
  const sections = Object.values(t('privacy', { returnObjects: true }));
  return renderPage(view, {
    title: t('settings.privacy'),
    content: sections.map(({ title, text }) =>
      renderCard([renderHeading(title), renderText(text)]),
    ),
  });
}

/** Anyone with the email can open this page, so it names neither the child nor the member. */
export function renderUnsubscribePage(view, { isSubscribed }) {
  const { t, path } = view;
  if (!isSubscribed) {
    const title = t('unsubscribe.doneTitle');
    return renderMessagePage(view, { title, message: t('unsubscribe.doneMessage') });
  }
  const form = renderForm({ action: path, label: t('unsubscribe.submit') });
  return renderPage(view, {
    title: t('unsubscribe.title'),
    content: renderCard([renderText(t('unsubscribe.message')), form]),
  });
}

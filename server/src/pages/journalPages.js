import { html } from '@minnebo/domain/html.js';
import { formatAge } from '@minnebo/domain/i18n/formatters.js';
import { renderMemoryCard, renderRecapCard } from './cards.js';
import { renderFeedback, renderFeedbackSummary } from './feedback.js';
import { renderForm, renderFrequencyField } from './forms.js';
import { renderCard, renderHeading, renderLinkButton, renderPage, renderText } from './layout.js';
import { addQuery, getDigestPath, getJournalPath, getMediaPath, getRecapsPath } from './paths.js';

export function renderMemoriesPage(view, journal, { memories, recaps, nextCursor, since }) {
  const { t } = view;
  const { child } = journal;
  const path = getJournalPath(child.id);
  const cards = [
    ...memories.map((memory) =>
      renderMemoryCard(t, child, memory, renderFeedbackSummary(view, memory)),
    ),
    ...recaps.map((recap) => renderRecapCard(t, child, recap)),
  ];
  if (since === undefined) {
    const feed = renderFeed(t, { cards, emptyKey: 'memories', path, nextQuery: nextCursor });
    return renderJournalPage(view, journal, 'memories', feed);
  }
  return renderJournalPage(view, journal, null, [
    renderHeading(t('familyPage.newTitle')),
    renderFeed(t, {
      cards,
      emptyKey: 'new',
      path,
      nextQuery: nextCursor && { since, ...nextCursor },
    }),
    renderLinkButton(path, t('familyPage.showAll'), 'secondary'),
  ]);
}

export function renderRecapsPage(view, journal, { recaps, nextCursor }) {
  const { t } = view;
  const cards = recaps.map((recap) => renderRecapCard(t, journal.child, recap));
  const path = getRecapsPath(journal.child.id);
  const feed = renderFeed(t, { cards, emptyKey: 'recaps', path, nextQuery: nextCursor });
  return renderJournalPage(view, journal, 'recaps', feed);
}

/** `draft` is the `{ body, error }` of a comment that was not saved. */
export function renderMemoryPage(view, journal, memory, draft = {}) {
  const { t } = view;
  return renderJournalPage(view, journal, null, [
    renderMemoryCard(t, journal.child, memory, renderFeedback(view, memory, draft)),
    renderLinkButton(getJournalPath(memory.childId), t('familyPage.showAll'), 'secondary'),
  ]);
}

export function renderDigestPage(view, journal, { frequency, isSaved }) {
  const { t, path } = view;
  const fields = renderFrequencyField(t, frequency);
  const card = renderCard([
    isSaved && html`<p class="success" role="status">${t('familyPage.frequencySaved')}</p>`,
    renderForm({ action: path, fields, label: t('familyPage.saveFrequency') }),
  ]);
  return renderJournalPage(view, journal, 'email', card);
}

function renderJournalPage(view, { child, children }, currentSection, content) {
  const { t, today } = view;
  const [avatar] = child.media;
  const avatarKey = avatar?.thumbnailKey ?? avatar?.remoteKey;
  const sectionPaths = {
    memories: getJournalPath(child.id),
    recaps: getRecapsPath(child.id),
    email: getDigestPath(child.id),
  };
  const childLinks = children.map(({ id, name }) =>
    renderTab(getJournalPath(id), name, id === child.id),
  );
  const sectionLinks = Object.entries(sectionPaths).map(([section, path]) =>
    renderTab(path, t(`familyPage.sections.${section}`), section === currentSection),
  );
  return renderPage(view, {
    title: child.name,
    subtitle: formatAge(t, child.birthDate, today),
    avatarPath: avatarKey && getMediaPath(child.id, avatarKey),
    isWide: true,
    content: [
      children.length > 1 && renderNavigation(t('familyPage.children'), childLinks),
      renderNavigation(t('familyPage.title', { name: child.name }), sectionLinks),
      content,
    ],
  });
}

function renderNavigation(label, links) {
  return html`<nav class="row" aria-label="${label}">${links}</nav>`;
}

function renderTab(path, label, isCurrent) {
  return html`<a class="button secondary" href="${path}" aria-current="${String(isCurrent)}">
    ${label}
  </a>`;
}

function renderFeed(t, { cards, emptyKey, path, nextQuery }) {
  if (cards.length === 0) return renderCard(renderText(t(`familyPage.empty.${emptyKey}`)));
  return [
    cards,
    nextQuery && renderLinkButton(addQuery(path, nextQuery), t('familyPage.showOlder')),
  ];
}

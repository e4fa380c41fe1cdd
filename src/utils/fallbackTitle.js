import { i18n } from '../i18n/index.js';
import { getFallbackTitle } from './formatters.js';

// One locale for each spelling of the title. Another member's phone can have any of them.
const LOCALES = ['en', 'en-GB', 'sv'];

/** True if the title is "Moment on {date}" for the memory's own date. */
export function hasFallbackTitle(memory) {
  return findTitleTranslator(memory) !== undefined;
}

/** Returns the title that `memory` has after it moves to `date`. Only a fallback title changes. */
export function getTitleForDate(memory, date) {
  const t = findTitleTranslator(memory);
  return t ? getFallbackTitle(t, date) : memory.title;
}

function findTitleTranslator({ title, titleSuggested, date }) {
  if (!titleSuggested) return undefined;
  const translators = LOCALES.map((locale) => i18n.getFixedT(locale));
  return translators.find((t) => getFallbackTitle(t, date) === title);
}

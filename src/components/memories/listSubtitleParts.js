import { hasFallbackTitle } from '../../utils/fallbackTitle.js';
import { formatAge } from '../../utils/formatters.js';

/** Returns the texts below a memory's title: its date, unless the title has it, and the child's age. */
export function listSubtitleParts(t, memory, birthDate) {
  const { date } = memory;
  const age = formatAge(t, birthDate, date);
  return hasFallbackTitle(memory) ? [age] : [t('format.shortDate', { date }), age];
}

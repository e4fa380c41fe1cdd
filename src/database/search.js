import { listSearchTerms } from '../utils/searchTerms.js';

// The null test skips the subquery for a memory without milestone_id.
const HAS_MATCHING_MILESTONE = `milestone_id IS NOT NULL AND milestone_id IN (
  SELECT value FROM json_each(?)
  UNION ALL SELECT id FROM milestones WHERE instr(milestones.search_text, ?)
)`;

// As a substring, the day 2 would match the year in every suggested title.
const HAS_WHOLE_NUMBER = `' ' || search_text || ' ' GLOB '*[^0-9]' || ? || '[^0-9]*'`;

/** Returns `[sql, ...parameters]` for each term. They test only the columns of memories_search. */
export function listSearchConditions({ searchText = '' }) {
  return listSearchTerms(searchText).map(({ word, milestoneIds, datePattern, isDay }) => {
    const alternatives = [
      [isDay ? HAS_WHOLE_NUMBER : 'instr(search_text, ?)', word],
      [HAS_MATCHING_MILESTONE, JSON.stringify(milestoneIds), word],
    ];
    if (datePattern) alternatives.push(['date GLOB ?', datePattern]);
    return [
      `search_text != '' AND (${alternatives.map(([sql]) => sql).join(' OR ')})`,
      ...alternatives.flatMap(([, ...parameters]) => parameters),
    ];
  });
}

import { listSearchTerms } from '../utils/searchTerms.js';

// The null test spares every other memory the lookup.
const HAS_MATCHING_MILESTONE = `milestone_id IS NOT NULL AND milestone_id IN (
  SELECT value FROM json_each(?)
  UNION ALL SELECT id FROM milestones WHERE instr(milestones.search_text, ?)
)`;

/** Returns `[sql, ...parameters]` for each term. They test only the columns of memories_search. */
export function listSearchConditions({ searchText = '' }) {
  return listSearchTerms(searchText).map(({ word, milestoneIds, datePattern }) => {
    const alternatives = [
      ['instr(search_text, ?)', word],
      [HAS_MATCHING_MILESTONE, JSON.stringify(milestoneIds), word],
    ];
    if (datePattern) alternatives.push(['date GLOB ?', datePattern]);
    return [
      `search_text != '' AND (${alternatives.map(([sql]) => sql).join(' OR ')})`,
      ...alternatives.flatMap(([, ...parameters]) => parameters),
    ];
  });
}

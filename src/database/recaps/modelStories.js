import { defineTable } from '../common/table.js';
import { IS_SHARED } from '../memories/memories.js';
import { recapTable } from './recaps.js';

// LIKE patterns for a template story in each language.
const TEMPLATE_PATTERNS = ['This % had % moment%, including %', 'De_ här % fick %, bland annat %'];

export const modelStoryTable = defineTable({
  name: 'model_stories',
  fields: ['id', 'childId', 'promptHash', 'story'],
});

export function selectModelStories(database, childId) {
  return modelStoryTable.selectRows(database, 'WHERE child_id = ?', [childId]);
}

/**
 * Returns the automatic recaps whose own row holds a model story, from version 1.0.0 or a restored
 * export, if neither the child nor the period's shared memories have changed since `updatedAt`.
 */
export function selectImportableRecaps(database, childId) {
  return recapTable.selectRows(
    database,
    `WHERE child_id = ? AND sent_at IS NULL AND NOT is_story_edited AND NOT is_outdated
       AND story <> '' AND story NOT LIKE ? AND story NOT LIKE ?
       AND id NOT IN (SELECT id FROM model_stories)
       AND NOT EXISTS (
         SELECT 1 FROM children
         WHERE children.id = recaps.child_id AND children.updated_at > recaps.updated_at
       )
       AND (
         SELECT count(*) = json_array_length(recaps.memory_ids)
           AND min(instr(recaps.memory_ids, memories.id)) > 0
           AND max(memories.updated_at) <= recaps.updated_at
         FROM memories
         WHERE memories.child_id = recaps.child_id AND ${IS_SHARED}
           AND date BETWEEN recaps.start AND recaps."end"
       )`,
    [childId, ...TEMPLATE_PATTERNS],
  );
}

// Triggers keep has_own_reaction, because the reaction, its memory and the account arrive in any order.
export default `
  ALTER TABLE memories ADD COLUMN has_own_reaction INTEGER NOT NULL DEFAULT 0;
  ${buildUpdateSql('SELECT memory_id FROM reactions')}
  CREATE INDEX memories_favorites ON memories (child_id, date, id)
    WHERE deleted_at IS NULL AND has_own_reaction = 1;

  CREATE TRIGGER reaction_inserted AFTER INSERT ON reactions
  BEGIN ${buildUpdateSql('NEW.memory_id')} END;

  CREATE TRIGGER reaction_updated AFTER UPDATE ON reactions
  BEGIN ${buildUpdateSql('OLD.memory_id, NEW.memory_id')} END;

  CREATE TRIGGER reaction_deleted AFTER DELETE ON reactions
  BEGIN ${buildUpdateSql('OLD.memory_id')} END;

  CREATE TRIGGER reaction_parent_inserted AFTER INSERT ON memories
  WHEN EXISTS (SELECT 1 FROM reactions WHERE memory_id = NEW.id)
  BEGIN ${buildUpdateSql('NEW.id')} END;

  CREATE TRIGGER journal_account_inserted AFTER INSERT ON settings WHEN NEW.id = 'journalAccountId'
  BEGIN ${buildUpdateSql('SELECT memory_id FROM reactions')} END;

  CREATE TRIGGER journal_account_updated AFTER UPDATE ON settings
  WHEN NEW.id = 'journalAccountId' AND NEW.value IS NOT OLD.value
  BEGIN ${buildUpdateSql('SELECT memory_id FROM reactions')} END;
`;

function buildUpdateSql(memoryIdsSql) {
  return `UPDATE memories SET has_own_reaction = NOT has_own_reaction
    WHERE id IN (${memoryIdsSql}) AND has_own_reaction != EXISTS (
      SELECT 1 FROM reactions WHERE memory_id = memories.id
        AND author_id IN ('local', (SELECT value ->> '$' FROM settings WHERE id = 'journalAccountId'))
    );`;
}

function buildBounds(schema, scope) {
  return `
    -- Each record and tombstone counts 256 bytes for its row and index entries, plus its data.
    ALTER TABLE ${schema}.${scope}_partitions ADD COLUMN record_bytes INTEGER NOT NULL DEFAULT 0;
    UPDATE ${scope}_partitions SET record_bytes = (
      SELECT 256 * count(*) + coalesce(sum(octet_length(data)), 0) FROM ${scope}_records
      WHERE partition_id = ${scope}_partitions.id
    );
    -- A transaction adds its new rows at its end, because an insert trigger halves the push rate.
    CREATE TRIGGER ${schema}.${scope}_record_updated AFTER UPDATE OF data ON ${scope}_records BEGIN
      UPDATE ${scope}_partitions
      SET record_bytes =
        record_bytes + coalesce(octet_length(NEW.data), 0) - coalesce(octet_length(OLD.data), 0)
      WHERE id = NEW.partition_id;
    END;
    CREATE TRIGGER ${schema}.${scope}_record_deleted AFTER DELETE ON ${scope}_records BEGIN
      UPDATE ${scope}_partitions
      SET record_bytes = record_bytes - 256 - coalesce(octet_length(OLD.data), 0)
      WHERE id = OLD.partition_id;
    END;

    -- sequence numbers an account's changes in this scope, so that the oldest can be deleted.
    ALTER TABLE ${schema}.${scope}_applied_changes ADD COLUMN sequence INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE ${schema}.${scope}_applied_changes ADD COLUMN applied_at INTEGER NOT NULL DEFAULT 0;
    UPDATE ${scope}_applied_changes SET applied_at = unixepoch() * 1000;
    CREATE INDEX ${schema}.${scope}_applied_changes_by_sequence
      ON ${scope}_applied_changes (account_id, sequence);
  `;
}

export default `
  ${buildBounds('main', 'shared')}
  ${buildBounds('private', 'private')}

  -- The bytes that edits have added since the account's quota became full.
  ALTER TABLE accounts ADD COLUMN excess_bytes INTEGER NOT NULL DEFAULT 0;
`;

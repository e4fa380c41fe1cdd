function buildParentColumn(schema, scope) {
  return `
    -- The record that this one is attached to. NULL for a tombstone.
    ALTER TABLE ${schema}.${scope}_records ADD COLUMN parent_id TEXT;
    CREATE INDEX ${schema}.${scope}_attachments_by_parent
      ON ${scope}_records (partition_id, parent_id, revision) WHERE parent_id IS NOT NULL;
    CREATE INDEX ${schema}.${scope}_attachments_by_author
      ON ${scope}_records (author_id) WHERE parent_id IS NOT NULL;
  `;
}

export default `
  ${buildParentColumn('main', 'shared')}
  ${buildParentColumn('private', 'private')}
`;

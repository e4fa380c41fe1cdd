function addChecksums(schema, scope) {
  return `
    -- The MD5 of the complete file after cleaning. A background job fills it in for existing rows.
    ALTER TABLE ${schema}.${scope}_media ADD COLUMN checksum TEXT;
    CREATE INDEX ${schema}.${scope}_unhashed_media ON ${scope}_media (partition_id, remote_key)
      WHERE checksum IS NULL;

    -- is_damaged is 1 if the file at path was complete, and is now absent or has other bytes.
    ALTER TABLE ${schema}.${scope}_media ADD COLUMN is_damaged INTEGER NOT NULL DEFAULT 0;
  `;
}

export default `
  ${addChecksums('main', 'shared')}
  ${addChecksums('private', 'private')}
`;

function buildFileCount(schema, scope) {
  return `
    ALTER TABLE ${schema}.${scope}_partitions ADD COLUMN file_count INTEGER NOT NULL DEFAULT 0;
    UPDATE ${scope}_partitions
    SET file_count = (SELECT count(*) FROM ${scope}_media WHERE partition_id = id);

    CREATE TRIGGER ${schema}.${scope}_file_added AFTER INSERT ON ${scope}_media BEGIN
      UPDATE ${scope}_partitions SET file_count = file_count + 1 WHERE id = NEW.partition_id;
    END;
    CREATE TRIGGER ${schema}.${scope}_file_removed AFTER DELETE ON ${scope}_media BEGIN
      UPDATE ${scope}_partitions SET file_count = file_count - 1 WHERE id = OLD.partition_id;
    END;
  `;
}

export default `
  ${buildFileCount('main', 'shared')}
  ${buildFileCount('private', 'private')}
`;

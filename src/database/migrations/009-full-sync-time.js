export default `
  INSERT INTO settings (id, value)
    SELECT 'lastFullySyncedAt', value FROM settings
    WHERE id = 'lastSyncedAt' AND NOT EXISTS (SELECT 1 FROM outbox WHERE is_rejected);
`;

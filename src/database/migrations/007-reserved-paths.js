export default `
  -- released_files replaces the markers of an unfinished restore or photo import.
  INSERT OR IGNORE INTO released_files
    SELECT item.value FROM settings, json_each(settings.value) AS item
    WHERE settings.id = 'uncommittedRestorePaths' AND item.type = 'text';
  DELETE FROM settings WHERE id IN ('uncommittedRestorePaths', 'photoImportStartId');
`;

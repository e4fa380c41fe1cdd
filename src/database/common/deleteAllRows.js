/** Empties every table. The list comes from the schema, so a new table cannot be missed. */
export async function deleteAllRows(database) {
  await database.runTransaction(async (transaction) => {
    // Triggers fill the released_ tables while the others are emptied, so those come last.
    const tables = await transaction.getRows(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
       ORDER BY name GLOB 'released_*'`,
    );
    for (const { name } of tables) {
      await transaction.runStatement(`DELETE FROM "${name}"`);
      transaction.markChanged(name, ['*']);
    }
  });
  // The write-ahead log holds old versions of the pages until it is truncated.
  await database.getRows('PRAGMA wal_checkpoint(TRUNCATE)');
}

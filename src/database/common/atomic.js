/** Commits everything that `callback` writes on `connection`, or nothing. */
export async function runAtomically(connection, callback) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back. ROLLBACK then fails and would hide `error`.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

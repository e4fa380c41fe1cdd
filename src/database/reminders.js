/** Returns `{ childId, unlockDate, letterId, letterCount }` for each child and date, nearest first. */
export function selectUnlockDates(database, { startDate, limit }) {
  return database.getRows(
    `SELECT child_id AS childId, unlock_date AS unlockDate, min(id) AS letterId,
       count(*) AS letterCount
     FROM letters
     WHERE unlock_date >= ? AND child_id IN (SELECT id FROM children WHERE access_status = 'active')
     GROUP BY unlock_date, child_id ORDER BY unlock_date, child_id LIMIT ?`,
    [startDate, limit],
  );
}

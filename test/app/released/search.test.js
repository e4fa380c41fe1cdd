import { listChildren } from '../../../src/services/children/children.js';
import { createDevice } from '../../support/device.js';
import { listTimelineTitles } from '../../support/features/timeline.js';
import { copyFixture } from '../../support/releasedFixtures.js';

/** Runs `sql` on the released database, and then searches it with the current app. */
async function searchAfterUpgrade(sql, searchText) {
  const device = await createDevice();
  const { sqlite } = device.adapters;
  sqlite.terminateConnections();
  copyFixture('owner-device/minnebo.db', sqlite.getDatabasePath('minnebo.db'));
  await (await sqlite.openDatabase('minnebo.db')).execAsync(sql);
  await device.restartApp();
  const [child] = await listChildren(device.context);
  return listTimelineTitles(device, child, { searchText });
}

test('an upgrade folds the accents of stored memories, also after the first batch', async () => {
  const sql = `
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 600)
    INSERT INTO memories
    SELECT '00' || n, child_id, author_id, 'text', date, 0, 0, 0, 0, NULL, updated_at, NULL, 0, '', 'a', 'a'
    FROM numbers, memories WHERE title = 'First snow';
    UPDATE memories SET title = 'Zoë', search_text = 'zoë' WHERE title = 'First snow'`;

  expect(await searchAfterUpgrade(sql, 'zoe')).toEqual(['Zoë']);
});

test('an upgrade indexes the names of custom milestones', async () => {
  const sql = "UPDATE milestones SET title = 'Camping'";

  expect(await searchAfterUpgrade(sql, 'camping')).toEqual(['Night in a tent']);
});

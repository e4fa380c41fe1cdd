import { countKeylessLetters, recoverLetterKeys } from '../../../src/services/letters/keys.js';
import { exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { EXPECTED } from '../../support/releasedFixtures.js';
import { createSyncedDevice, syncDevice } from '../../support/sync.js';
import { listRows } from '../../support/syncScenario.js';
import { openReleasedDevice, startReleasedServer } from './scenario.js';

test("a code from 1.0.0 opens the letters in a new phone's export", async () => {
  const server = await startReleasedServer();
  await syncDevice(await openReleasedDevice('owner-device', server));
  const newPhone = await createSyncedDevice(server, EXPECTED.accounts.owner.email);
  const acceptedRecordIds = (await listRows(newPhone, 'memory')).map(({ id }) => id);
  const { context } = await restoreOnNewPhone(await exportArchive(newPhone, { acceptedRecordIds }));

  await recoverLetterKeys(context, EXPECTED.recoveryCode);

  expect(await countKeylessLetters(context)).toBe(0);
});

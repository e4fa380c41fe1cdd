import { exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { addMemory } from '../../support/fixtures.js';
import { signInDevice, syncDevice } from '../../support/sync.js';
import {
  editMemory,
  listRows,
  OWNER_EMAIL,
  startOwnerScenario,
} from '../../support/syncScenario.js';

test('the first sync after a restore attributes a conflict copy to the restore', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const memory = await addMemory(phone, child, { title: 'In the backup' });
  const newPhone = await restoreOnNewPhone(await exportArchive(phone), { server });
  await editMemory(phone, memory, { title: 'On the server' });
  await syncDevice(phone);

  await signInDevice(newPhone, server, OWNER_EMAIL);
  await syncDevice(newPhone);

  expect(await listRows(newPhone, 'memory')).toMatchObject([
    { title: 'On the server' },
    { title: 'In the backup', copyReason: 'restore' },
  ]);
});

import {
  defineBackgroundSync,
  updateBackgroundSchedule,
} from '../../../src/services/sync/background.js';
import { runSync, stopSync } from '../../../src/services/sync/index.js';
import { hasOriginal } from '../../support/features/originals.js';
import { addMemory } from '../../support/fixtures.js';
import { syncDevice } from '../../support/sync.js';
import {
  addOwnerPhone,
  listTitles,
  recordRequests,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let child;
let backgroundTask;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  ({ backgroundTask } = phone.adapters);
  defineBackgroundSync(phone.adapters);
  await updateBackgroundSchedule(phone.context);
});

test('pushes from a process that has not opened the journal', async () => {
  await addMemory(phone, child, { kind: 'photo', title: 'First snow' });
  phone.adapters.sqlite.terminateConnections();
  defineBackgroundSync({ ...phone.adapters });

  expect(await backgroundTask.runScheduledTask()).toBe(true);

  expect(await listTitles(await addOwnerPhone(server))).toEqual(['First snow']);
});

test('ends only after its downloads', async () => {
  const otherPhone = await addOwnerPhone(server);
  const memory = await addMemory(otherPhone, child, { kind: 'photo' });
  await syncDevice(otherPhone);

  await backgroundTask.runScheduledTask();

  expect(await hasOriginal(phone, memory)).toBe(true);
});

test("uses the open app's database connection", async () => {
  const openDatabase = jest.spyOn(phone.adapters.sqlite, 'openDatabase');

  await backgroundTask.runScheduledTask();

  expect(openDatabase).not.toHaveBeenCalled();
});

test('shares one run with the open app', async () => {
  await addMemory(phone, child, { kind: 'voice' });

  const requests = await recordRequests(phone, () =>
    Promise.all([runSync(phone.context), backgroundTask.runScheduledTask()]),
  );

  expect(requests.filter((request) => !request.startsWith('GET'))).toEqual([
    expect.stringMatching(/^PUT \/media/),
    'POST /sync/push',
  ]);
});

test('reports a failed run to the system', async () => {
  phone.adapters.network.failRequests('');

  expect(await backgroundTask.runScheduledTask()).toBe(false);
});

test('is not scheduled with sync off', async () => {
  await stopSync(phone.context);

  await updateBackgroundSchedule(phone.context);

  expect(backgroundTask.isScheduled()).toBe(false);
});

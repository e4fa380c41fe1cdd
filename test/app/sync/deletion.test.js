import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import {
  purgeDeletedMemories,
  purgeExpiredMemories,
} from '../../../src/services/recentlyDeleted.js';
import { enableSync, stopSync } from '../../../src/services/sync/index.js';
import { addMemory } from '../../support/fixtures.js';
import { waitUntil } from '../../support/server/serverInspection.js';
import { countMediaFiles } from '../../support/storage.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  exchangeChanges,
  expectConvergence,
  listRows,
  listTitles,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let otherPhone;
let memory;

const SYNC_ORDERS = [
  ['first', () => exchangeChanges(phone, otherPhone)],
  ['last', () => exchangeChanges(otherPhone, phone)],
];

beforeEach(async () => {
  const scenario = await startOwnerScenario();
  ({ server, phone } = scenario);
  memory = await addMemory(phone, scenario.child, { kind: 'photo', title: 'Bath' });
  await syncDevice(phone);
  otherPhone = await addOwnerPhone(server);
});

/** Moves the phone's clock, and runs the purge as the app does when it opens. */
async function openAppAfter(dayCount) {
  phone.adapters.clock.advanceTime(dayCount * DAY_MS);
  await purgeExpiredMemories(phone.context);
}

async function openAppDaily(dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) await openAppAfter(1);
}

async function expectKeptAsPrivate(expectedFields) {
  expect(await listRows(phone, 'memory')).toMatchObject([
    { title: 'Bath', isPrivate: true, deletedAt: null, ...expectedFields },
  ]);
  expect(await countMediaFiles(phone)).toBe(2);
  await expectConvergence(phone, otherPhone);
}

test.each(SYNC_ORDERS)('keeps an edit when the deletion syncs %s', async (order, syncPhones) => {
  await deleteMemory(phone.context, memory.id);
  await editMemory(otherPhone, memory, { body: 'New words' });

  await syncPhones();

  await expectKeptAsPrivate({ body: 'New words' });
});

test.each(SYNC_ORDERS)('keeps an undeletion if a purge syncs %s', async (order, syncPhones) => {
  await deleteMemory(phone.context, memory.id);
  await syncDevices(phone, otherPhone);
  await undeleteMemory(otherPhone.context, memory.id);
  await purgeDeletedMemories(phone.context, [memory.id]);

  await syncPhones();

  await expectKeptAsPrivate();
});

describe('with sync on', () => {
  test('a clock that keeps running ahead purges nothing', async () => {
    await deleteMemory(phone.context, memory.id);

    await openAppAfter(90);
    await openAppAfter(90);
    await syncDevices(phone, otherPhone);

    expect(await listTitles(otherPhone)).toEqual(['Bath']);
  });

  test('a deletion by a clock that is months behind is not purged', async () => {
    otherPhone.adapters.clock.advanceTime(-90 * DAY_MS);
    await deleteMemory(otherPhone.context, memory.id);
    await syncDevices(otherPhone, phone);

    await openAppAfter(1);

    expect(await listTitles(phone)).toEqual(['Bath']);
  });

  test("the server's purge after 30 days reaches the phone", async () => {
    await deleteMemory(phone.context, memory.id);
    await syncDevice(phone);

    server.clock.advanceTime(30 * DAY_MS);
    await server.restartServer();
    await waitUntil(async () => {
      await syncDevice(phone);
      return (await listTitles(phone)).length === 0;
    });

    expect(await countMediaFiles(phone)).toBe(0);
  });
});

describe('with sync off', () => {
  beforeEach(async () => {
    await stopSync(phone.context);
    await deleteMemory(phone.context, memory.id);
  });

  test.each([
    [30, ['Bath']],
    [31, []],
  ])('after %i days of use the journal holds %j', async (dayCount, expectedTitles) => {
    await openAppDaily(dayCount);

    expect(await listTitles(phone)).toEqual(expectedTitles);
  });

  test.each([365, -365])('a jump of %i days and its correction purge nothing', async (dayCount) => {
    await openAppAfter(dayCount);
    await openAppAfter(-dayCount);
    await openAppAfter(1);

    expect(await listTitles(phone)).toEqual(['Bath']);
  });

  test('a second deletion starts a new timer', async () => {
    await openAppDaily(20);
    await undeleteMemory(phone.context, memory.id);
    await deleteMemory(phone.context, memory.id);

    await openAppDaily(20);

    expect(await listTitles(phone)).toEqual(['Bath']);
  });

  test("an expired timer does not purge another phone's edit", async () => {
    await editMemory(otherPhone, memory, { body: 'New words' });
    await openAppDaily(31);

    await enableSync(phone.context);
    await exchangeChanges(otherPhone, phone);

    await expectKeptAsPrivate({ body: 'New words' });
  });
});

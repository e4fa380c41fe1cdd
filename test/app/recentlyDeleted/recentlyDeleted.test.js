import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import {
  listDeletedMemories,
  purgeDeletedMemories,
  purgeExpiredMemories,
} from '../../../src/services/recentlyDeleted.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDeviceWithChild } from '../../support/device.js';
import { listTimelineTitles } from '../../support/features/timeline.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { listStoredFiles } from '../../support/storage.js';
import { createSyncedDevice, joinFamily, syncDevices } from '../../support/sync.js';
import { pressButton } from '../../support/userActions.js';

const EMPTY_TITLE = 'Nothing has been deleted lately';

async function addDeletedMemory(device, child, fields) {
  const memory = await addMemory(device, child, fields);
  await deleteMemory(device.context, memory.id);
  return memory;
}

async function simulateDailyUse(device, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    await purgeExpiredMemories(device.context);
    device.adapters.clock.advanceTime(DAY_MS);
  }
}

function openRecentlyDeleted(device) {
  return renderApp(device, { initialUrl: '/recently-deleted' });
}

describe('on one device', () => {
  let device;
  let child;
  let memory;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild());
    memory = await addDeletedMemory(device, child, { kind: 'photo', title: 'First snow' });
  });

  test('shows the days that a memory has left', async () => {
    await simulateDailyUse(device, 13);

    await openRecentlyDeleted(device);

    expect(await screen.findByText('18 days left')).toBeOnTheScreen();
  });

  test('leaves an interval that the timer ignores out of the days left', async () => {
    await simulateDailyUse(device, 5);
    device.adapters.clock.advanceTime(60 * DAY_MS);

    await openRecentlyDeleted(device);

    expect(await screen.findByText('26 days left')).toBeOnTheScreen();
  });

  test('names the child when the journal has several', async () => {
    await addChild(device, { name: 'Elias' });

    await openRecentlyDeleted(device);

    expect(await screen.findByText('Mira · Jun 17, 2026')).toBeOnTheScreen();
  });

  test('Restore returns the memory to the Timeline', async () => {
    await openRecentlyDeleted(device);

    await pressButton('Restore: First snow');

    await screen.findByText('The memory from June 17, 2026 is back');
    expect(await listTimelineTitles(device, child)).toEqual(['First snow']);
  });

  test('Delete now removes the memory and its files after a confirmation', async () => {
    await openRecentlyDeleted(device);

    await pressButton('Delete now: First snow');
    await pressButton('Delete permanently');

    await screen.findByText(EMPTY_TITLE);
    await waitFor(async () => expect(await listStoredFiles(device)).toEqual([]));
  });

  test('cancelling the confirmation keeps the memory', async () => {
    await openRecentlyDeleted(device);

    await pressButton('Delete now: First snow');
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Delete permanently')).not.toBeOnTheScreen());
    expect(await listDeletedMemories(device.context)).toHaveLength(1);
  });

  test('Delete all now empties the list', async () => {
    await addDeletedMemory(device, child);
    await openRecentlyDeleted(device);

    await pressButton('Delete all now');
    await pressButton('Delete permanently');

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('startup purges a memory after 30 days of use', async () => {
    await simulateDailyUse(device, 31);

    await renderApp(device);

    await waitFor(async () => expect(await listStoredFiles(device)).toEqual([]));
    await expect(undeleteMemory(device.context, memory.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('the purge keeps a memory until the 30 days have passed', async () => {
    await simulateDailyUse(device, 30);

    await purgeExpiredMemories(device.context);

    expect(await listDeletedMemories(device.context)).toMatchObject([{ remainingDayCount: 1 }]);
  });

  test('a purge skips a memory that was undeleted in the meantime', async () => {
    await undeleteMemory(device.context, memory.id);

    await purgeDeletedMemories(device.context, [memory.id]);

    expect(await listTimelineTitles(device, child)).toEqual(['First snow']);
  });
});

describe('with sync', () => {
  let server;
  let owner;
  let child;
  let memory;

  beforeEach(async () => {
    server = await startApiServer();
    owner = await createSyncedDevice(server, 'owner@example.test');
    child = await addChild(owner);
    memory = await addDeletedMemory(owner, child);
    await syncDevices(owner);
  });

  test("a family member's list omits what the owner deleted", async () => {
    const contributor = await joinFamily({ server, owner, child, role: 'contributor' });

    expect(await listDeletedMemories(contributor.context)).toEqual([]);
  });

  test("a purge on the account's second device reaches the first", async () => {
    const secondDevice = await createSyncedDevice(server, 'owner@example.test');

    await purgeDeletedMemories(secondDevice.context, [memory.id]);
    await syncDevices(secondDevice, owner);

    expect(await listDeletedMemories(owner.context)).toEqual([]);
  });
});

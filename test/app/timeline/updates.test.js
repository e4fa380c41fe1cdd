import { screen, waitFor } from '@testing-library/react-native';
import * as badgeHooks from '../../../src/hooks/memories/useMemoryBadges.js';
import { updateDisplayName } from '../../../src/services/account/account.js';
import { deleteMemory, saveMemory } from '../../../src/services/memories.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import * as timelineService from '../../../src/services/timeline.js';
import { startApiServer } from '../../support/apiServer.js';
import { registerCleanup } from '../../support/cleanup.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addDailyMemories, scrollToText } from '../../support/features/timeline.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createSyncedDevice, joinFamily, syncDevice, syncDevices } from '../../support/sync.js';

// An insertion moves the last card out of the list's window, which then mounts it again.
const LAST_TITLE = 'Memory 35';

/** Shows a Timeline of two pages. Returns a function that reports the later renders and queries. */
async function renderObservedTimeline(device) {
  // A card calls this hook once per render, with its memory.
  const renderSpy = jest.spyOn(badgeHooks, 'useMemoryBadges');
  const pageSpy = jest.spyOn(timelineService, 'getTimelinePage');
  registerCleanup(() => [renderSpy, pageSpy].forEach((spy) => spy.mockRestore()));
  await renderApp(device);
  await screen.findByText('Memory 1');
  await scrollToText(LAST_TITLE);
  await syncDevice(device);
  await screen.findByText('Memory 1');
  renderSpy.mockClear();
  pageSpy.mockClear();

  return () => ({
    renderedTitles: [...new Set(renderSpy.mock.calls.map(([memory]) => memory.title))].filter(
      (title) => title !== LAST_TITLE,
    ),
    pageQueryCount: pageSpy.mock.calls.length,
  });
}

describe('without sync', () => {
  let device;
  let child;
  let memories;
  let getRenderReport;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild({ plan: 'free' }));
    memories = await addDailyMemories(device, child, 35);
    getRenderReport = await renderObservedTimeline(device);
  });

  test('saving a memory renders only its card and reads no page', async () => {
    await addMemory(device, child, { title: 'New' });

    await screen.findByText('New');
    expect(getRenderReport()).toEqual({ renderedTitles: ['New'], pageQueryCount: 0 });
  });

  test('editing a memory renders only its card and reads no page', async () => {
    await saveMemory(device.context, { ...memories[2], title: 'Edited' });

    await screen.findByText('Edited');
    expect(getRenderReport()).toEqual({ renderedTitles: ['Edited'], pageQueryCount: 0 });
  });

  test('deleting a memory reads no page', async () => {
    await deleteMemory(device.context, memories[0].id);

    await waitFor(() => expect(screen.queryByText('Memory 1')).not.toBeOnTheScreen());
    expect(getRenderReport().pageQueryCount).toBe(0);
  });
});

describe('with sync', () => {
  let owner;
  let contributor;
  let child;
  let getRenderReport;

  beforeEach(async () => {
    const server = await startApiServer();
    owner = await createSyncedDevice(server, 'owner@example.test');
    child = await addChild(owner);
    await addDailyMemories(owner, child, 35);
    contributor = await joinFamily({ server, owner, child, role: 'contributor' });
    getRenderReport = await renderObservedTimeline(owner);
  });

  test('pushing a memory renders only its card and reads no page', async () => {
    await addMemory(owner, child, { kind: 'photo', title: 'Pushed' });
    await screen.findByText('Pushed');

    await syncDevice(owner);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(getRenderReport()).toEqual({ renderedTitles: ['Pushed'], pageQueryCount: 0 });
  });

  test("a member's new name renders only their card and reads no page", async () => {
    await addMemory(contributor, child, { title: 'Pulled' });
    await syncDevices(contributor, owner);
    await updateDisplayName(contributor.context, 'Mormor');

    await refreshMembers(owner.context, child.id);

    await screen.findByText('By Mormor');
    expect(getRenderReport()).toEqual({ renderedTitles: ['Pulled'], pageQueryCount: 0 });
  });

  test('pulling a memory renders only its card and reads no page', async () => {
    await addMemory(contributor, child, { kind: 'photo', title: 'Pulled' });

    await syncDevices(contributor, owner);

    await screen.findByText('Pulled');
    expect(getRenderReport()).toEqual({ renderedTitles: ['Pulled'], pageQueryCount: 0 });
  });
});

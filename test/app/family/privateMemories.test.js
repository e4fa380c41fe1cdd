import { getLifetimeMap } from '../../../src/services/lifetimeMap.js';
import { listOnThisDayMemories } from '../../../src/services/onThisDay.js';
import { downloadOriginal } from '../../../src/services/sync/files/originals.js';
import { getTimelinePage } from '../../../src/services/timeline.js';
import { getLastSignedUrl, startSharedScenario } from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaRows, containsText } from '../../support/server/serverInspection.js';
import { countMediaFiles } from '../../support/storage.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import { editMemory, findMemory, listTitles, OWNER_EMAIL } from '../../support/syncScenario.js';

const TODAY = '2026-06-17';

async function startPhotoScenario(fields) {
  const { server, owner, member, child } = await startSharedScenario('viewer');
  await server.grantPremium(OWNER_EMAIL, '2030-01-01');
  const defaults = { kind: 'photo', title: 'A hard night', date: '2025-06-17' };
  const memory = await addMemory(owner, child, { ...defaults, ...fields });
  await syncDevices(owner, member);
  return { server, owner, member, child, memory };
}

async function changeVisibility({ owner, member, memory }, { isPrivate }) {
  await editMemory(owner, memory, { isPrivate });
  await syncDevices(owner, member);
}

describe('a memory that is created private', () => {
  test('has its text in private.db and not in shared.db', async () => {
    const { server } = await startPhotoScenario({ isPrivate: true });

    expect(containsText(server, 'private.db', 'A hard night')).toBe(true);
    expect(containsText(server, 'shared.db', 'A hard night')).toBe(false);
  });

  test('has its files in the private scope only', async () => {
    const { server } = await startPhotoScenario({ isPrivate: true });

    expect(countMediaRows(server, 'private')).toBe(2);
    expect(countMediaRows(server, 'shared')).toBe(0);
  });

  test('reaches the family with its thumbnail once it is shared', async () => {
    const scenario = await startPhotoScenario({ isPrivate: true });

    await changeVisibility(scenario, { isPrivate: false });

    expect(await listTitles(scenario.member)).toEqual(['A hard night']);
    expect(await countMediaFiles(scenario.member)).toBe(1);
  });

  test('by a contributor does not reach the owner', async () => {
    const { owner, member, child } = await startSharedScenario('contributor');

    await addMemory(member, child, { isPrivate: true });
    await syncDevices(member, owner);

    expect(await listTitles(owner)).toEqual([]);
  });
});

describe('a shared memory that becomes private', () => {
  test.each([
    ['Timeline', (context, childId) => getTimelinePage(context, { childId })],
    ['search', (context, childId) => getTimelinePage(context, { childId, searchText: 'hard' })],
    ['Lifetime Map', (context, childId) => getLifetimeMap(context, { childId, today: TODAY })],
    [
      'On This Day',
      (context, childId) => listOnThisDayMemories(context, { childId, today: TODAY }),
    ],
  ])('leaves the family’s %s', async (viewName, loadView) => {
    const scenario = await startPhotoScenario();
    const { member, child, memory } = scenario;
    const [{ thumbnailPath }] = (await findMemory(member, memory)).media;
    const earlierView = await loadView(member.context, child.id);

    await changeVisibility(scenario, { isPrivate: true });

    expect(JSON.stringify(earlierView)).toContain(thumbnailPath);
    expect(JSON.stringify(await loadView(member.context, child.id))).not.toContain(thumbnailPath);
  });

  test('leaves no thumbnail or original on the family’s device', async () => {
    const scenario = await startPhotoScenario();
    const { member, memory } = scenario;
    await downloadOriginal(member.context, (await findMemory(member, memory)).media[0]);

    await changeVisibility(scenario, { isPrivate: true });

    expect(await countMediaFiles(member)).toBe(0);
  });

  test('cannot be fetched with a signed URL that was issued earlier', async () => {
    const { owner, member, memory } = await startPhotoScenario();

    await editMemory(owner, memory, { isPrivate: true });
    await syncDevice(owner);

    expect((await fetch(getLastSignedUrl(member))).status).toBe(404);
  });
});

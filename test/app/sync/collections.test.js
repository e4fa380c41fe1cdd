import { getRecapId } from '@minnebo/domain/recap.js';
import { getYearbookId } from '@minnebo/domain/yearbook.js';
import { createId } from '../../../src/services/ids.js';
import { getLetter, lockLetter } from '../../../src/services/letters.js';
import { addMemory } from '../../support/fixtures.js';
import {
  createSyncedDevice,
  joinFamily,
  signInWithCode,
  syncDevice,
  syncDevices,
} from '../../support/sync.js';
import {
  addOwnerPhone,
  dumpDatabase,
  editMemory,
  exchangeChanges,
  expectConvergence,
  listRows,
  OTHER_EMAIL,
  OWNER_EMAIL,
  saveRow,
  startOwnerScenario,
  switchAccount,
} from '../../support/syncScenario.js';

let server;
let phone;
let otherPhone;
let child;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  otherPhone = await addOwnerPhone(server);
});

async function expectRows(type, expectedRows) {
  expect(await listRows(otherPhone, type)).toMatchObject(expectedRows);
  await expectConvergence(phone, otherPhone);
}

describe('a custom milestone', () => {
  async function addMilestone() {
    const milestone = {
      id: createId(phone.context),
      childId: child.id,
      title: 'First swim',
      infoText: '',
      typicalAgeMonthsFrom: 0,
      typicalAgeMonthsTo: 12,
    };
    await saveRow(phone, 'milestone', milestone);
    return milestone;
  }

  test('merges edits of different fields', async () => {
    const milestone = await addMilestone();
    await syncDevices(phone, otherPhone);
    await saveRow(phone, 'milestone', { ...milestone, title: 'First dive' });
    await saveRow(otherPhone, 'milestone', { ...milestone, infoText: 'In the lake' });

    await exchangeChanges(phone, otherPhone);

    await expectRows('milestone', [{ title: 'First dive', infoText: 'In the lake' }]);
  });

  test('stays linked to its memory under new IDs', async () => {
    await addMemory(phone, child, { kind: 'milestone', milestoneId: (await addMilestone()).id });

    await switchAccount(phone, server, OTHER_EMAIL);

    const [milestone] = await listRows(phone, 'milestone');
    expect(await listRows(phone, 'memory')).toMatchObject([{ milestoneId: milestone.id }]);
  });
});

describe('a recap', () => {
  const SENT_AT = '2026-06-15T10:00:00.000Z';

  function saveRecap(device, fields) {
    const recap = { childId: child.id, period: 'week', start: '2026-06-08', end: '2026-06-14' };
    const defaults = { id: getRecapId(recap), story: 'Generated', memoryIds: [], sentAt: null };
    return saveRow(device, 'recap', { ...recap, ...defaults, ...fields });
  }

  test('keeps the edited story over a generated one', async () => {
    await saveRecap(phone);
    await saveRecap(otherPhone, { story: 'Edited', isStoryEdited: true });

    await exchangeChanges(phone, otherPhone);

    await expectRows('recap', [{ story: 'Edited', isStoryEdited: true }]);
  });

  test.each([
    [null, 0],
    [SENT_AT, 1],
  ])('with sentAt %s gives the family %i recaps', async (sentAt, expectedCount) => {
    await saveRecap(phone, { sentAt });

    const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });

    expect(await listRows(viewer, 'recap')).toHaveLength(expectedCount);
  });

  test.each([
    ['after', syncDevices],
    ['before', () => {}],
  ])('is withdrawn when a memory becomes private %s both have synced', async (order, syncFirst) => {
    const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });
    const memory = await addMemory(phone, child);
    await saveRecap(phone, { memoryIds: [memory.id], sentAt: SENT_AT });
    await syncFirst(phone, viewer);

    await editMemory(phone, memory, { isPrivate: true });
    await syncDevices(phone, otherPhone, viewer);

    expect(await listRows(viewer, 'recap')).toEqual([]);
    await expectRows('recap', [{ story: 'Generated', sentAt: null }]);
  });

  test('derives its ID from the new ID of its child', async () => {
    await saveRecap(phone);

    await switchAccount(phone, server, OTHER_EMAIL);

    const [recap] = await listRows(phone, 'recap');
    expect(recap.id).toBe(getRecapId(recap));
  });
});

test('a yearbook merges chapter by chapter', async () => {
  function saveChapter(device, editedMonth, text) {
    const yearbook = { childId: child.id, yearType: 'age', year: 1, coverTitle: 'First year' };
    const chapters = Array.from({ length: 12 }, (value, index) => ({
      month: index + 1,
      text: '',
      photoIds: [],
    }));
    Object.assign(chapters[editedMonth - 1], { text, isTextEdited: true });
    return saveRow(device, 'yearbook', { ...yearbook, id: getYearbookId(yearbook), chapters });
  }
  await saveChapter(phone, 1, 'Born');
  await saveChapter(otherPhone, 2, 'Smiled');

  await exchangeChanges(phone, otherPhone);

  const otherChapters = Array(10).fill({ text: '' });
  await expectRows('yearbook', [
    { chapters: [{ text: 'Born' }, { text: 'Smiled' }, ...otherChapters] },
  ]);
});

describe('a letter', () => {
  const CONTENT = { title: 'For you', body: 'Dear Mira' };

  beforeEach(() =>
    lockLetter(phone.context, { ...CONTENT, childId: child.id, unlockDate: '2026-06-18' }),
  );

  async function openLetter(device) {
    device.adapters.clock.setNow('2026-06-18T12:00:00');
    const [{ id }] = await listRows(device, 'letter');
    return getLetter(device.context, id);
  }

  test('opens on the other phone without the recovery code', async () => {
    await syncDevices(phone, otherPhone);

    expect(await openLetter(otherPhone)).toMatchObject(CONTENT);
    await expectConvergence(phone, otherPhone);
  });

  test('leaves its key in no table', async () => {
    const [{ id }] = await listRows(phone, 'letter');
    const key = await phone.context.secureStore.getValue(`letterKey.${id}`);
    phone.adapters.network.dropResponses('POST /sync/private/push', { times: 1 });

    await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'server_unreachable' });
    await syncDevice(otherPhone);

    expect(await dumpDatabase(phone)).not.toContain(key);
    expect(await dumpDatabase(otherPhone)).not.toContain(key);
  });

  test('gets its key back at sign-in after a phone transfer', async () => {
    await syncDevice(phone);
    phone.adapters.secureStore.values.clear();

    await signInWithCode(phone, server, OWNER_EMAIL);
    await syncDevice(phone);

    expect(await openLetter(phone)).toMatchObject(CONTENT);
  });

  test('keeps its key under a new ID', async () => {
    await switchAccount(phone, server, OTHER_EMAIL);

    expect(await openLetter(await createSyncedDevice(server, OTHER_EMAIL))).toMatchObject(CONTENT);
  });
});

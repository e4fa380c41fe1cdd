import { getRecapId } from '@minnebo/domain/recaps/recap.js';
import { getYearbookId } from '@minnebo/domain/yearbook.js';
import { addCustomMilestone } from '../../support/features/milestones.js';
import { addMemory } from '../../support/fixtures.js';
import { joinFamily, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  exchangeChanges,
  expectConvergence,
  listRows,
  OTHER_EMAIL,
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
  test('merges edits of different fields', async () => {
    const milestone = await addCustomMilestone(phone, child);
    await syncDevices(phone, otherPhone);
    await saveRow(phone, 'milestone', { ...milestone, title: 'First dive' });
    await saveRow(otherPhone, 'milestone', { ...milestone, infoText: 'In the lake' });

    await exchangeChanges(phone, otherPhone);

    await expectRows('milestone', [{ title: 'First dive', infoText: 'In the lake' }]);
  });

  test('stays linked to its memory under new IDs', async () => {
    const { id: milestoneId } = await addCustomMilestone(phone, child);
    await addMemory(phone, child, { kind: 'milestone', milestoneId });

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

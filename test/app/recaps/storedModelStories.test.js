import { saveChild } from '../../../src/services/children/children.js';
import { getTimestamp } from '../../../src/services/common/time.js';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { createDevice } from '../../support/device.js';
import { exportArchive, readExportedText, restoreArchive } from '../../support/features/backup.js';
import {
  createDeviceWithRecap,
  editMemoryLater,
  listRecaps,
} from '../../support/features/recaps.js';
import { addMemory } from '../../support/fixtures.js';
import { saveRow } from '../../support/syncScenario.js';

const MODEL_STORY = 'What a week it was.';
const JSON_OPTIONS = { format: 'json', includesPrivate: true };
// The fourth memory keeps the week above the minimum when one is hidden.
const MEMORY_FIELDS = Array(4).fill({ date: '2026-06-10', title: 'Puddles' });

let device;
let child;
let memories;
let recap;

beforeEach(async () => {
  ({ device, child, memories, recap } = await createDeviceWithRecap(MEMORY_FIELDS));
});

async function getStoryAfterGeneration(phone = device) {
  await generateDueRecaps(phone.context);
  return (await listRecaps(phone, child))[0].story;
}

describe('a model story that version 1.0.0 has stored', () => {
  beforeEach(async () => {
    const updatedAt = getTimestamp(device.context);
    await saveRow(device, 'recap', { ...recap, story: MODEL_STORY, updatedAt });
    device.adapters.clock.advanceTime(60_000);
  });

  test('is kept', async () => {
    expect(await getStoryAfterGeneration()).toBe(MODEL_STORY);
  });

  describe.each([
    ['an edited memory', () => editMemoryLater(device, memories[0], { title: 'At home' })],
    ['a private memory', () => editMemoryLater(device, memories[0], { isPrivate: true })],
    ['an added memory', () => addMemory(device, child, { date: '2026-06-09' })],
    ['a corrected name', () => saveChild(device.context, { ...child, name: 'Nora' })],
  ])('is replaced after %s', (description, changeSource) => {
    test('before the upgrade', async () => {
      await changeSource();

      expect(await getStoryAfterGeneration()).toMatch(/^This week/);
    });

    test('after the upgrade', async () => {
      await generateDueRecaps(device.context);

      await changeSource();

      expect(await getStoryAfterGeneration()).toMatch(/^This week/);
    });
  });
});

describe('a JSON export', () => {
  beforeEach(async () => {
    device.adapters.textModel.setAnswer(MODEL_STORY);
    await generateDueRecaps(device.context);
  });

  test('restores a model story on a phone without a model', async () => {
    const newPhone = await createDevice({ plan: 'premium' });

    await restoreArchive(newPhone, await exportArchive(device, JSON_OPTIONS));

    expect(await getStoryAfterGeneration(newPhone)).toBe(MODEL_STORY);
  });

  test('omits a model story whose sources have changed', async () => {
    await editMemoryLater(device, memories[0], { title: 'At home' });

    expect(await readExportedText(device, JSON_OPTIONS)).not.toContain(MODEL_STORY);
  });
});

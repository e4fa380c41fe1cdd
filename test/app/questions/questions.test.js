import { commitDraft, openDraft, saveDraft } from '../../../src/services/composer/drafts.js';
import {
  getDueQuestionType,
  getQuestionKey,
  swapQuestion,
} from '../../../src/services/questions.js';
import { createDeviceWithChild } from '../../support/device.js';
import { startContributionScenario } from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';

let device;
let child;

const getDueType = (today) => getDueQuestionType(device.context, { childId: child.id, today });
const getKey = (today = '2026-06-17') =>
  getQuestionKey(device.context, { childId: child.id, today });

async function answerQuestions(answerCount) {
  const keys = [];
  while (keys.length < answerCount) {
    keys.push(await getKey());
    await addMemory(device, child, { questionKey: keys.at(-1) });
  }
  return keys;
}

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild({ plan: 'free' }));
});

describe('the due question', () => {
  test.each([
    ['2026-06-19', null],
    ['2026-06-20', 'question'],
    ['2044-06-20', null],
  ])('after a save on 2026-06-17 is on %s: %s', async (today, expectedType) => {
    await addMemory(device, child);

    expect(await getDueType(today)).toBe(expectedType);
  });

  test('is null in an empty journal', async () => {
    expect(await getDueType('2026-07-01')).toBeNull();
  });

  test('is null on the day that an older memory was added', async () => {
    await addMemory(device, child);
    device.adapters.clock.setNow('2026-07-01T12:00:00');

    await addMemory(device, child, { date: '2025-06-01' });

    expect(await getDueType('2026-07-01')).toBeNull();
  });

  test('is null when every question of the age is answered', async () => {
    await answerQuestions(13);

    expect(await getDueType('2026-07-01')).toBeNull();
  });

  test('is null for an invited member', async () => {
    ({ member: device, child } = await startContributionScenario());

    expect(await getDueType('2026-07-01')).toBeNull();
  });
});

describe('the choice of question', () => {
  test('follows the age', async () => {
    expect(await getKey('2025-03-16')).toBe('newborn.firstSight');
    expect(await getKey('2039-06-01')).toMatch(/^teenager\./);
  });

  test('changes after a week', async () => {
    expect(await getKey('2025-03-21')).toBe('newborn.name');
  });

  test('changes with a swap', async () => {
    await swapQuestion(device.context, child.id);

    expect(await getKey('2025-03-16')).toBe('newborn.name');
  });

  test('skips the answered ones', async () => {
    expect(new Set(await answerQuestions(13)).size).toBe(13);
  });

  test('includes one that was answered more than a year ago', async () => {
    const questionKey = await getKey('2034-06-01');
    device.adapters.clock.setNow('2033-05-01T12:00:00');

    await addMemory(device, child, { questionKey });

    expect(await getKey('2034-06-01')).toBe(questionKey);
  });
});

describe('the draft of an answer', () => {
  async function writeDraft(target, body) {
    const blankDraft = await openDraft(device.context, { childId: child.id, ...target });
    const draft = { ...blankDraft, memory: { ...blankDraft.memory, body } };
    await saveDraft(device.context, draft);
    return draft;
  }

  test('is resumed for its question', async () => {
    await writeDraft({ questionKey: 'one.food' }, 'Peas');

    const draft = await openDraft(device.context, { childId: child.id, questionKey: 'one.food' });

    expect(draft.memory.body).toBe('Peas');
  });

  test('is refused for an unknown questionKey', async () => {
    const target = { childId: child.id, questionKey: 'x'.repeat(41) };

    await expect(openDraft(device.context, target)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('leaves another draft as it is', async () => {
    await writeDraft({}, 'Unfinished');

    await commitDraft(device.context, await writeDraft({ questionKey: 'one.food' }, 'Peas'));

    expect((await openDraft(device.context, { childId: child.id })).memory.body).toBe('Unfinished');
  });
});

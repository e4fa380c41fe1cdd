import { INTERVIEW_QUESTION_KEYS } from '@minnebo/domain/questions.js';
import { listChildren } from '../../../src/services/children/children.js';
import { deleteMemory, getMemory, saveMemory } from '../../../src/services/memories.js';
import {
  dismissInterview,
  getDueQuestionType,
  getInterview,
} from '../../../src/services/questions.js';
import { updateSettings } from '../../../src/services/settings.js';
import { createDevice } from '../../support/device.js';
import { exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { syncDevice } from '../../support/sync.js';
import { addOwnerPhone, startOwnerScenario } from '../../support/syncScenario.js';

const THIRD_BIRTHDAY = '2026-06-17';
const FOURTH_BIRTHDAY = '2027-06-17';
const ANSWER_FIELDS = { kind: 'quote', questionKey: 'interview.food', body: 'Ketchup' };

let device;
let child;
let answer;

const getDueType = (today) => getDueQuestionType(device.context, { childId: child.id, today });

async function getFoodQuestion({ context }, today = FOURTH_BIRTHDAY) {
  const [{ id: childId }] = await listChildren(context);
  const { questions } = await getInterview(context, { childId, today });
  return questions.find(({ key }) => key === 'interview.food');
}

beforeEach(async () => {
  device = await createDevice({ plan: 'free' });
  child = await addChild(device, { birthDate: '2023-06-17' });
  answer = await addMemory(device, child, { ...ANSWER_FIELDS, date: '2026-06-12' });
});

test('an answer from before the birthday belongs to that birthday', async () => {
  expect(await getFoodQuestion(device, THIRD_BIRTHDAY)).toMatchObject({
    answer: { body: 'Ketchup', ageInYears: 3 },
    previousAnswer: null,
  });
});

test('is due until every question is answered', async () => {
  expect(await getDueType(THIRD_BIRTHDAY)).toBe('interview');

  for (const questionKey of INTERVIEW_QUESTION_KEYS) {
    await addMemory(device, child, { questionKey });
  }

  expect(await getDueType(THIRD_BIRTHDAY)).toBeNull();
});

test('a dismissal lasts until the next birthday', async () => {
  await dismissInterview(device.context, { childId: child.id, ageInYears: 3 });

  expect(await getDueType(THIRD_BIRTHDAY)).toBeNull();
  expect(await getDueType(FOURTH_BIRTHDAY)).toBe('interview');
});

describe("last year's answer", () => {
  const expectedQuestion = { answer: null, previousAnswer: { body: 'Ketchup' } };

  test('is found after a change of title', async () => {
    const memory = await getMemory(device.context, answer.id);

    await saveMemory(device.context, { ...memory, title: 'A gourmet' }, memory);

    expect(await getFoodQuestion(device)).toMatchObject(expectedQuestion);
  });

  test('is found after a change of language', async () => {
    await updateSettings(device.context, { language: 'sv' });

    expect(await getFoodQuestion(device)).toMatchObject(expectedQuestion);
  });

  test('is found on a new phone after a sync', async () => {
    const scenario = await startOwnerScenario();
    await addMemory(scenario.phone, scenario.child, ANSWER_FIELDS);
    await syncDevice(scenario.phone);

    const newPhone = await addOwnerPhone(scenario.server);

    expect(await getFoodQuestion(newPhone)).toMatchObject(expectedQuestion);
  });

  test('is found on a new phone after a restore', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(device));

    expect(await getFoodQuestion(newPhone)).toMatchObject(expectedQuestion);
  });

  test('is not shown once it is deleted', async () => {
    await deleteMemory(device.context, answer.id);

    expect((await getFoodQuestion(device)).previousAnswer).toBeNull();
  });
});

import { addDays } from '@minnebo/domain/calendarDate.js';
import { waitFor } from '@testing-library/react-native';
import { i18n } from '../../../src/i18n/index.js';
import { saveChild } from '../../../src/services/children/children.js';
import { saveRecapStory } from '../../../src/services/recaps/editing.js';
import { generateDueRecaps, refreshModelStory } from '../../../src/services/recaps/generation.js';
import { generateModelStory } from '../../../src/services/recaps/story/modelStory.js';
import { updateSettings } from '../../../src/services/settings.js';
import { createDevice } from '../../support/device.js';
import {
  addMemories,
  addWeekRecap,
  createDeviceWithRecap,
  listRecaps,
} from '../../support/features/recaps.js';
import { addChild, addMemory } from '../../support/fixtures.js';

const TEMPLATE_OPENING = /^This week Mira had 3 moments, including/;
const VARIED_WEEK = [
  { date: '2026-06-08', kind: 'photo', title: 'Puddles', body: '' },
  { date: '2026-06-09', kind: 'milestone', title: 'First steps', body: '' },
  { date: '2026-06-10', kind: 'quote', title: '', body: '"Moon gone?"' },
  { date: '2026-06-11', kind: 'video', title: 'The swing', body: '' },
  { date: '2026-06-12', kind: 'text', title: '', body: 'Slept all night.' },
];

function repeatMemory(count, fields) {
  return Array.from({ length: count }, () => ({ date: '2026-06-10', ...fields }));
}

describe('the template story', () => {
  test.each([
    [
      'en',
      [
        'This week Mira had 5 moments, including “Puddles” and “The swing”. There was a milestone to celebrate: “First steps”.',
        'From the journal: “Slept all night.”',
        'In Mira’s own words: “Moon gone?”',
        'Along the way, Mira turned 15 months old.',
      ],
    ],
    [
      'sv',
      [
        'Den här veckan fick Mira 5 nya minnen, bland annat ”Puddles” och ”The swing”. Det blev en milstolpe att fira: ”First steps”.',
        'Ur dagboken: ”Slept all night.”',
        'Med Miras egna ord: ”Moon gone?”',
        'Dessutom hann Mira bli 15 månader.',
      ],
    ],
  ])('names moments, milestones and a quote in %s', async (language, expectedParagraphs) => {
    const device = await createDevice({ plan: 'premium', language });

    const { recap } = await addWeekRecap(device, VARIED_WEEK);

    expect(recap.story.split('\n\n')).toEqual(expectedParagraphs);
  });

  test.each([
    [
      'milestones alone',
      { kind: 'milestone', title: 'First steps' },
      'the milestone “First steps”',
    ],
    ['memories with one title', { title: 'Bath' }, '“Bath”'],
    ['titles with markup', { title: '<b>Åsa & "Bo"</b>' }, '“<b>Åsa & "Bo"</b>”'],
    [
      'titles with placeholders',
      { title: '{{name}} $& $t(common.ok)' },
      '“{{name}} $& $t(common.ok)”',
    ],
  ])('describes %s', async (description, fields, expectedList) => {
    const { recap } = await createDeviceWithRecap(repeatMemory(3, fields));

    expect(recap.story).toContain(`This week Mira had 3 moments, including ${expectedList}.`);
  });

  test('does not quote a suggested title', async () => {
    const fields = { kind: 'photo', title: 'Moment on June 10', titleSuggested: true, body: '' };

    const { recap } = await createDeviceWithRecap(repeatMemory(3, fields));

    expect(recap.story).not.toContain('June');
  });

  test('does not let a repeated title displace the others', async () => {
    const titles = ['Zoo', 'Bath', 'bath', 'Bath', 'Bath', 'Bath', 'Bath', 'Picnic'];

    const { recap } = await createDeviceWithRecap(
      titles.map((title) => ({ date: '2026-06-10', title })),
    );

    expect(recap.story).toContain('including “Zoo”, “Bath” and “Picnic”.');
  });

  test('shortens a long quote at a word boundary', async () => {
    const { recap } = await createDeviceWithRecap(
      repeatMemory(3, { kind: 'quote', body: 'banana '.repeat(100) }),
    );

    expect(recap.story).toContain(`“${'banana '.repeat(39)}banana…”`);
  });

  test('counts the milestones that it does not name', async () => {
    const { recap } = await createDeviceWithRecap([
      VARIED_WEEK[0],
      ...[...'ABCDEFG'].map((title) => ({ date: '2026-06-10', kind: 'milestone', title })),
    ]);

    expect(recap.story).toContain(
      'There were 7 milestones to celebrate, among them “A”, “B”, “C”, “E”, “F” and “G”.',
    );
  });
});

describe('the text model', () => {
  async function createDeviceWithModel() {
    const device = await createDevice({ plan: 'premium' });
    device.adapters.textModel.setAnswer('What a week it was.');
    return { device, textModel: device.adapters.textModel };
  }

  test('writes the story', async () => {
    const { device } = await createDeviceWithModel();

    expect((await addWeekRecap(device)).recap.story).toBe('What a week it was.');
  });

  describe.each([
    ['a memory is added', (device, child) => addMemory(device, child, { date: '2026-06-09' })],
    ['the name changes', (device, child) => saveChild(device.context, { ...child, name: 'Nora' })],
    ['the language changes', (device) => updateSettings(device.context, { language: 'sv' })],
  ])('after %s', (description, changeSource) => {
    test('no longer shows its story', async () => {
      const { device } = await createDeviceWithModel();
      const { child } = await addWeekRecap(device);

      await changeSource(device, child);

      expect((await listRecaps(device, child))[0].story).toContain('Puddles');
    });

    test('replaces its story', async () => {
      const { device, textModel } = await createDeviceWithModel();
      const { child, recap } = await addWeekRecap(device);
      await changeSource(device, child);
      textModel.setAnswer('Another story.');

      await refreshModelStory(device.context, recap.id);

      expect(await listRecaps(device, child)).toMatchObject([{ story: 'Another story.' }]);
    });
  });

  test('is not asked twice about the same inputs', async () => {
    const { device, textModel } = await createDeviceWithModel();
    await addWeekRecap(device);

    await generateDueRecaps(device.context);

    expect(textModel.requests).toHaveLength(1);
  });

  test('receives only shared memories', async () => {
    const { device, textModel } = await createDeviceWithModel();

    await addWeekRecap(device, [
      ...VARIED_WEEK.slice(0, 3),
      ...repeatMemory(1, { isPrivate: true }),
    ]);

    expect(textModel.requests[0].prompt.split('\n')).toEqual([
      'Child: Mira. Age at the end: 15 months. Period: June 8, 2026 to June 14, 2026. Saved memories: 3. A selection:',
      'June 8, 2026 | Photo | Puddles',
      'June 9, 2026 | Milestone | First steps',
      'June 10, 2026 | Quote | Moon gone?',
    ]);
  });

  test('is not asked about memories without words', async () => {
    const { device, textModel } = await createDeviceWithModel();

    await addWeekRecap(device, repeatMemory(3, { kind: 'photo', title: '', body: '' }));

    expect(textModel.requests).toEqual([]);
  });

  test('writes only the four newest stories of a run', async () => {
    const { device, textModel } = await createDeviceWithModel();
    const dates = Array.from({ length: 42 }, (_, index) => addDays('2026-05-04', index));

    const { child } = await addWeekRecap(
      device,
      dates.map((date) => ({ date })),
    );

    const recaps = await listRecaps(device, child);
    expect(recaps.map(({ story }) => story === 'What a week it was.')).toEqual([
      true,
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
    expect(textModel.requests).toHaveLength(4);
  });

  test.each([
    ['rejects the request', (textModel) => textModel.refuseRequests()],
    ['refuses in words', (textModel) => textModel.setAnswer('I’m sorry, I cannot help with that.')],
    ['answers with white space', (textModel) => textModel.setAnswer(' \n')],
    ['answers with 1,201 characters', (textModel) => textModel.setAnswer('a'.repeat(1201))],
  ])('leaves the template story when it %s', async (description, configureModel) => {
    const { device, textModel } = await createDeviceWithModel();
    configureModel(textModel);

    expect((await addWeekRecap(device)).recap.story).toMatch(TEMPLATE_OPENING);
  });

  test('times out after 20 seconds', async () => {
    const { device, ...inputs } = await createDeviceWithRecap();
    device.adapters.textModel.holdAnswer();
    jest.useFakeTimers();

    const storyPromise = generateModelStory(device.context, i18n.getFixedT('en'), inputs);
    jest.advanceTimersByTime(20_000);
    jest.useRealTimers();

    expect((await storyPromise).story).toBeNull();
  });

  test('does not replace a story that the owner edited while it was writing', async () => {
    const { device, textModel } = await createDeviceWithModel();
    const child = await addChild(device);
    await addMemories(device, child);
    const resolveAnswer = textModel.holdAnswer();
    const generationPromise = generateDueRecaps(device.context);
    await waitFor(() => expect(textModel.requests).toHaveLength(1));
    const [{ id }] = await listRecaps(device, child);

    await saveRecapStory(device.context, { id, story: 'Our own words.' });
    resolveAnswer('What a week it was.');
    await generationPromise;

    expect(await listRecaps(device, child)).toMatchObject([{ story: 'Our own words.' }]);
  });
});

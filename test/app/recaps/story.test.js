import { addDays } from '@minnebo/domain/calendarDate.js';
import { waitFor } from '@testing-library/react-native';
import { i18n } from '../../../src/i18n/index.js';
import { saveRecapStory } from '../../../src/services/recaps/editing.js';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { generateModelStory } from '../../../src/services/recaps/story.js';
import { createDevice } from '../../support/device.js';
import { addChild } from '../../support/fixtures.js';
import {
  addMemories,
  addWeekRecap,
  createDeviceWithRecap,
  listRecaps,
} from '../../support/recaps.js';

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
        'This week Mira had 5 moments, including “Puddles”, “The swing” and “Slept all night”. There was a milestone to celebrate: “First steps”.',
        'In Mira’s own words: “Moon gone?”',
        'The journal grew by a photo and a video. At the end of the week, Mira was 15 months old.',
      ],
    ],
    [
      'sv',
      [
        'Den här veckan fick Mira 5 nya minnen, bland annat ”Puddles”, ”The swing” och ”Slept all night”. Det blev en milstolpe att fira: ”First steps”.',
        'Med Miras egna ord: ”Moon gone?”',
        'Dagboken fylldes på med ett foto och en video. I slutet av veckan var Mira 15 månader.',
      ],
    ],
  ])('names moments, milestones and a quote in %s', async (language, expectedParagraphs) => {
    const device = await createDevice({ plan: 'premium', language });

    const { recap } = await addWeekRecap(device, VARIED_WEEK);

    expect(recap.story.split('\n\n')).toEqual(expectedParagraphs);
  });

  test.each([
    ['untitled quotes', { kind: 'quote', title: '' }, 'glimpses of June 10'],
    [
      'milestones alone',
      { kind: 'milestone', title: 'First steps' },
      'the milestone “First steps”',
    ],
    [
      'untitled texts by their first sentence',
      { title: '', body: `You threw stones for an hour. ${'word '.repeat(50)}` },
      '“You threw stones for an hour”',
    ],
    [
      'untitled texts by their first words',
      { title: '', body: 'banana, '.repeat(50) },
      `“${'banana, '.repeat(7)}banana…”`,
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

  test('names the days of photos that have only suggested titles', async () => {
    const { recap } = await createDeviceWithRecap(
      ['2026-06-08', '2026-06-08', '2026-06-14'].map((date) => ({
        date,
        kind: 'photo',
        titleSuggested: true,
        body: '',
      })),
    );

    expect(recap.story).toContain(
      'including glimpses of June 8 and June 14.\n\nThe journal grew by 3 photos.',
    );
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

    expect(recap.story).toContain(`“${'banana '.repeat(27)}banana…”`);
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

  test.each([
    ['2025-03-14', 'And then Mira turned 1.'],
    ['2025-01-01', 'It all began on March 14, the day Mira was born.'],
  ])('ends the year from %s with "%s"', async (start, expectedSentence) => {
    const { device, child } = await createDeviceWithRecap(repeatMemory(3, { date: '2025-07-01' }));

    const recaps = await listRecaps(device, child, 'year');

    const { story } = recaps.find((recap) => recap.start === start);
    expect(story.split('\n').at(-1)).toBe(expectedSentence);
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

  test('receives only facts from shared memories', async () => {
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
    const { device, ...facts } = await createDeviceWithRecap();
    device.adapters.textModel.holdAnswer();
    jest.useFakeTimers();

    const storyPromise = generateModelStory(device.context, i18n.getFixedT('en'), facts);
    jest.advanceTimersByTime(20_000);
    jest.useRealTimers();

    expect(await storyPromise).toBeNull();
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

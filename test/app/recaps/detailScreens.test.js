import { randomUUID } from 'node:crypto';
import { act, renderHook, screen } from '@testing-library/react-native';
import { useSlideshow } from '../../../src/hooks/recaps/useSlideshow.js';
import { saveRecapStory } from '../../../src/services/recaps/editing.js';
import { getRecap } from '../../../src/services/recaps/recaps.js';
import { listRecapSlides } from '../../../src/services/recaps/slides.js';
import { createDeviceWithRecap, editMemoryLater } from '../../support/features/recaps.js';
import { renderApp } from '../../support/renderApp.js';
import { saveRow } from '../../support/syncScenario.js';
import { pressButton, typeText } from '../../support/userActions.js';

const UNTITLED_PHOTOS = Array(3).fill({
  kind: 'photo',
  date: '2026-06-10',
  titleSuggested: true,
  body: '',
});

test('a week without words asks for a sentence, which joins the story', async () => {
  const { device, recap } = await createDeviceWithRecap(UNTITLED_PHOTOS);
  await renderApp(device, { initialUrl: `/recap/${recap.id}` });

  await pressButton('Add a sentence');
  await typeText('What do you want to remember from this week?', 'You found your toes.');
  await pressButton('Save');

  expect(await screen.findByText(/From the journal: “You found your toes\.”/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a sentence' })).toBeNull();
});

test('an automatic recap whose memories are all private explains why it is gone', async () => {
  const { device, memories, recap } = await createDeviceWithRecap();
  for (const memory of memories) await editMemoryLater(device, memory, { isPrivate: true });

  await renderApp(device, { initialUrl: `/recap/${recap.id}` });

  expect(await screen.findByText(/^A recap needs at least 3 memories/)).toBeOnTheScreen();
});

test('the most loved photo leads the collage', async () => {
  const { device, child, memories, recap } = await createDeviceWithRecap(UNTITLED_PHOTOS);
  const { id: memoryId, updatedAt: createdAt } = memories[2];

  await saveRow(device, 'reaction', { id: randomUUID(), childId: child.id, memoryId, createdAt });

  expect((await getRecap(device.context, recap.id)).collageItems[0].recordId).toBe(memoryId);
});

describe('the slideshow', () => {
  async function createEditedRecap() {
    const journal = await createDeviceWithRecap(UNTITLED_PHOTOS);
    await saveRecapStory(journal.device.context, { id: journal.recap.id, story: 'Sun.' });
    return journal;
  }

  test('has the story and then the photos that are still shared', async () => {
    const { device, memories, recap } = await createEditedRecap();
    await editMemoryLater(device, memories[1], { isPrivate: true });

    expect(await listRecapSlides(device.context, recap.id)).toMatchObject([
      { text: 'Sun.' },
      { text: '', item: { recordId: memories[0].id } },
      { text: '', item: { recordId: memories[2].id } },
    ]);
  });

  test('opens from the recap and steps to the next slide', async () => {
    const { device, recap } = await createEditedRecap();
    await renderApp(device, { initialUrl: `/recap/${recap.id}` });

    await pressButton('Play slideshow');
    await pressButton('Pause');
    await pressButton('Next');

    expect(await screen.findByText(/^2\D+4$/)).toBeOnTheScreen();
  });

  test('pauses a video together with the slideshow', async () => {
    const { device, recap } = await createDeviceWithRecap(
      Array(3).fill({ kind: 'video', date: '2026-06-10' }),
    );
    await saveRecapStory(device.context, { id: recap.id, story: 'Sun.' });
    await renderApp(device, { initialUrl: `/recap/${recap.id}` });
    await pressButton('Play slideshow');
    await screen.findByText(/^1\D+4$/);
    await pressButton('Next');

    await pressButton('Pause');

    expect(await screen.findByTestId('video-player')).toHaveProp('isPaused', true);
  });

  test.each([
    ['advances after 4 seconds', {}, false, 1],
    ['waits while it is paused', {}, true, 0],
    ['waits for a longer video', { item: { type: 'video', durationSec: 10 } }, false, 0],
  ])('%s', (description, fields, isPaused, expectedIndex) => {
    jest.useFakeTimers();
    const { result } = renderHook(() => useSlideshow([{ text: '', ...fields }, { text: '' }]));
    act(() => result.current.setIsPaused(isPaused));

    act(() => jest.advanceTimersByTime(4000));
    jest.useRealTimers();

    expect(result.current.index).toBe(expectedIndex);
  });
});

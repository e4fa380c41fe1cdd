import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getTimelinePage } from '../../../src/services/timeline.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, typeText } from '../../support/userActions.js';

let device;
let child;

describe('the question in the Timeline', () => {
  const QUESTION = 'What did you notice first when you saw Mira?';

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild({ plan: 'free', now: '2025-03-15T12:00:00' }));
    await addMemory(device, child);
    device.adapters.clock.setNow('2025-03-19T12:00:00');
    await renderApp(device);
    await screen.findByText(QUESTION);
  });

  test('opens the Composer, which saves the answer under the question', async () => {
    await pressButton('Answer');
    await screen.findByRole('heading', { name: QUESTION });
    await typeText('Story', 'All that hair');

    await pressButton('Save');

    await screen.findByText('All that hair');
    const { memories } = await getTimelinePage(device.context, { childId: child.id });
    expect(memories[0]).toMatchObject({ title: QUESTION, questionKey: 'newborn.firstSight' });
  });

  test('can be swapped', async () => {
    await pressButton('Another question');

    expect(await screen.findByText('How did you choose the name Mira?')).toBeOnTheScreen();
  });

  test('can be turned off, with Undo', async () => {
    await pressButton('Turn off questions');
    await waitFor(() => expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen());

    await pressButton('Undo');

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});

test("the interview shows a new answer beside last year's", async () => {
  ({ device, child } = await createDeviceWithChild({ plan: 'free', now: '2028-03-14T12:00:00' }));
  await addMemory(device, child, { questionKey: 'interview.food', body: 'Ketchup' });
  device.adapters.clock.setNow('2029-03-16T12:00:00');
  await renderApp(device);

  await pressButton('Start the interview');
  await pressButton('Add the answer, What is the best thing to eat?');
  fireEvent.changeText(await screen.findByPlaceholderText('What did Mira say?'), 'Tacos');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'At 4, “Tacos”' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'At 3, “Ketchup”' })).toBeOnTheScreen();
});

import { screen, waitFor, within } from '@testing-library/react-native';
import {
  COMMENT_BODY,
  startFeedbackScenario,
  writeComment,
} from '../../support/features/feedback.js';
import { addChild } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import { pressButton } from '../../support/userActions.js';

test('the pill opens the news, and is gone afterwards', async () => {
  const { owner, member, memory } = await startFeedbackScenario('viewer');
  await writeComment(owner, memory);
  await syncDevices(owner, member);
  await renderApp(member);

  await pressButton('2 new');
  expect(await screen.findByText(COMMENT_BODY)).toBeOnTheScreen();
  await pressButton('Back');

  await screen.findByRole('radio', { name: 'All' });
  await waitFor(() => expect(screen.queryByText('2 new')).not.toBeOnTheScreen());
});

test('the child switcher marks another child that has news', async () => {
  const { member } = await startFeedbackScenario('viewer');
  await addChild(member, { name: 'Elias' });
  await renderApp(member);

  await pressButton(/There is something new in another journal/);

  expect(
    within(await screen.findByRole('radio', { name: 'Mira' })).getByText(/1 new/),
  ).toBeOnTheScreen();
  expect(within(screen.getByRole('radio', { name: 'Elias' })).queryByText(/new/)).toBeNull();
});

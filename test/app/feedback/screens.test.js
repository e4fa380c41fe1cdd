import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { iterateReports } from '../../../server/src/repositories/reports.js';
import { createDeviceWithChild } from '../../support/device.js';
import { exportArchive } from '../../support/features/backup.js';
import { startFamilyScenario } from '../../support/features/family.js';
import {
  addReaction,
  COMMENT_BODY,
  startCommentScenario,
  startFeedbackScenario,
  writeComment,
} from '../../support/features/feedback.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

test('a heart on a card of an unshared journal puts the memory under Favourites', async () => {
  const { device, child } = await createDeviceWithChild();
  await addMemory(device, child, { title: 'First snow' });
  await renderApp(device);

  await pressButton('Give a heart');
  await screen.findByRole('button', { name: 'Take back your heart, 1 heart' });
  await selectOption('Favourites');

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write a comment' })).toBeNull();
});

test('taking a heart back removes the card from Favourites', async () => {
  const { device, child } = await createDeviceWithChild();
  await addReaction(device, await addMemory(device, child));
  await renderApp(device);
  await selectOption('Favourites');

  await pressButton('Take back your heart, 1 heart');

  expect(await screen.findByText('Give a memory a heart to find it here')).toBeOnTheScreen();
});

test('a sent comment is shown as text, and empties the field', async () => {
  const { member } = await startFeedbackScenario();
  await renderApp(member);
  await pressButton('Write a comment');

  await typeText('Your comment', '<script> {{name}} $t(common.ok)');
  await pressButton('Send comment');

  expect(await screen.findByText('<script> {{name}} $t(common.ok)')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
});

test('a comment above the limit gets an error, and stays in the field', async () => {
  const { member, memory } = await startFeedbackScenario();
  await renderApp(member, { initialUrl: `/comment?memoryId=${memory.id}` });

  await typeText('Your comment', 'a'.repeat(1001));
  await pressButton('Send comment');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The limit is 1000/);
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('a'.repeat(1001));
});

test('a viewer sees hearts and comments, and gets no control for either', async () => {
  const { owner, member, memory } = await startFeedbackScenario('viewer');
  await addReaction(owner, memory);
  await writeComment(owner, memory);
  await syncDevices(owner, member);
  await renderApp(member);
  expect(await screen.findByLabelText('1 heart')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /heart/ })).toBeNull();

  await pressButton('Show comments, 1 comment');

  expect(await screen.findByText(COMMENT_BODY)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your comment')).toBeNull();
});

test("the owner deletes a member's comment in Memory Detail after confirming", async () => {
  const { owner, memory } = await startCommentScenario();
  await renderApp(owner, { initialUrl: `/memory/${memory.id}` });

  await pressButton('Options: Comment from Mormor');
  await pressButton('Delete comment');
  await screen.findByText('Delete this comment?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  await waitFor(() => expect(screen.queryByText(COMMENT_BODY)).not.toBeOnTheScreen());
});

test('a report of a comment sends only that comment', async () => {
  const { server, owner, child, memory, comment } = await startCommentScenario();
  await renderApp(owner, { initialUrl: `/memory/${memory.id}` });

  await pressButton('Options: Comment from Mormor');
  await pressButton('Report comment');
  await selectOption('Inappropriate content');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  const [{ content }] = iterateReports(server.getDatabase());
  expect(content).toEqual({
    childId: child.id,
    commentId: comment.id,
    title: '',
    body: COMMENT_BODY,
  });
});

test('the restore preview counts comments and hearts', async () => {
  const { owner } = await startCommentScenario();
  const { device } = await createDeviceWithChild();
  device.adapters.documentPicker.queueArchive(await exportArchive(owner));
  await renderApp(device, { initialUrl: '/restore' });

  await pressButton('Choose backup file');

  expect(await screen.findByText(/1 comment and 1 heart will be added/)).toBeOnTheScreen();
});

test('the role choice says who can give hearts and comment', async () => {
  const { owner, child } = await startFamilyScenario();

  await renderApp(owner, { initialUrl: `/invite?childId=${child.id}` });

  expect(await screen.findByText(/gives hearts and comments/)).toBeOnTheScreen();
  expect(screen.getByText(/cannot give hearts or comment/)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import {
  listSavedMemories,
  openComposerOnNewDevice,
  submitComposer,
} from '../../support/features/composer.js';
import { pressButton } from '../../support/userActions.js';

async function startVoiceRecording() {
  const { device, child } = await openComposerOnNewDevice('Voice');
  await pressButton('Record voice');
  await screen.findByRole('button', { name: 'Stop recording', disabled: false });
  return { device, child, audio: device.adapters.audio };
}

test('shows the elapsed time', async () => {
  const { audio } = await startVoiceRecording();

  act(() => audio.advanceRecording(64));

  expect(screen.getByRole('timer')).toHaveTextContent('1:05');
});

test('plays the recording before it is saved', async () => {
  const { audio } = await startVoiceRecording();
  await pressButton('Stop recording');

  await pressButton('Play recording');

  await screen.findByRole('button', { name: 'Pause recording' });
  expect(audio.playedUris).toEqual([expect.stringMatching(/\/media\/.+\.m4a$/)]);
});

test('stops at 10 minutes', async () => {
  const { audio } = await startVoiceRecording();

  act(() => audio.advanceRecording(599));

  await screen.findByRole('button', { name: 'Play recording' });
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('keeps what was recorded before an interruption', async () => {
  const { device, child, audio } = await startVoiceRecording();
  act(() => audio.advanceRecording(11));

  await act(() => audio.interruptRecording());
  await screen.findByRole('button', { name: 'Play recording' });
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([{ media: [{ durationSec: 12 }] }]);
});

test('keeps recording when Back is pressed', async () => {
  const { audio } = await startVoiceRecording();

  await pressButton('Back');

  expect(await screen.findByText(/^Finish what you are recording/)).toBeOnTheScreen();
  expect(audio.isRecording()).toBe(true);
});

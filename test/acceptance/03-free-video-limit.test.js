import { screen } from '@testing-library/react-native';
import {
  listSavedMemories,
  openComposerOnNewDevice,
  submitComposer,
} from '../support/features/composer.js';
import { pressButton } from '../support/userActions.js';

test('a recording on the free plan stops at 20 seconds and is saved', async () => {
  const { device, child } = await openComposerOnNewDevice('Video', { plan: 'free' });
  await pressButton('Record video');
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });

  device.camera.advanceRecording(60);
  await screen.findByRole('button', { name: 'Remove video' });
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([
    { kind: 'video', media: [{ durationSec: 20.03 }] },
  ]);
});

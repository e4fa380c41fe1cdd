import { screen } from '@testing-library/react-native';
import { openComposerOnNewDevice } from '../../support/features/composer.js';
import { pressButton, typeText } from '../../support/userActions.js';

async function leaveAnyway() {
  await pressButton('Back');
  await pressButton('Leave anyway');
  await screen.findByText('Save your first moment');
}

describe('a recording that could not be stored', () => {
  beforeEach(async () => {
    const { device } = await openComposerOnNewDevice('Voice');
    await typeText('Story', 'Her first song');
    device.disk.setAvailableBytes(100_000);
    await pressButton('Record voice');
    await pressButton('Stop recording');
    await pressButton('OK');
    await screen.findByRole('button', { name: 'Retry' });
  });

  test('can still be retried after the user declines to leave', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('is not announced as kept after the user leaves', async () => {
    await leaveAnyway();

    expect(screen.queryByText('Kept as a draft')).toBeNull();
  });

  test('makes Save ask first', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Save without it?')).toBeOnTheScreen();
  });
});

describe('text that could not be stored', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await openComposerOnNewDevice('Text'));
    device.adapters.sqlite.setDiskFull(true);
    await typeText('Story', 'Half a sentence');
    await screen.findByText(/not enough space on this phone/);
  });

  test('is not announced as kept after the user leaves', async () => {
    await leaveAnyway();

    expect(screen.queryByText('Kept as a draft')).toBeNull();
  });

  test('is saved without a question once there is space', async () => {
    device.adapters.sqlite.setDiskFull(false);

    await pressButton('Save');

    expect(await screen.findByText('Half a sentence')).toBeOnTheScreen();
  });
});

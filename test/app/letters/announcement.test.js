import { isLetterUnread } from '@minnebo/domain/letters/letter.js';
import { screen, waitFor } from '@testing-library/react-native';
import { getLetter, markLetterRead } from '../../../src/services/letters/letters.js';
import { addLetter, createDeviceWithLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectNoFurtherChange,
  startOwnerScenario,
} from '../../support/syncScenario.js';
import { pressButton } from '../../support/userActions.js';

async function openWithUnlockedLetter(initialUrl) {
  const { device } = await createDeviceWithLetter();
  device.adapters.clock.setNow(UNLOCK_TIME);
  await renderApp(device, { initialUrl });
}

test('the Timeline announces an unlocked letter until it is read', async () => {
  await openWithUnlockedLetter('/');

  await pressButton(/A letter to Mira has unlocked/);
  await screen.findByText('You fell asleep in the blueberries.');
  await pressButton('Back');

  await screen.findByText('Save your first moment');
  await waitFor(() =>
    expect(screen.queryByText('A letter to Mira has unlocked')).not.toBeOnTheScreen(),
  );
});

test('a locked letter is not unread', async () => {
  const { device, letter } = await createDeviceWithLetter();

  expect(isLetterUnread(await getLetter(device.context, letter.id))).toBe(false);
});

test('the tile announces an unlocked letter until it is read', async () => {
  await openWithUnlockedLetter('/collections');

  await pressButton('Letters, 1 letter, 1 to read');
  await pressButton('For your birthday, Not read yet');
  await screen.findByText('Written when Mira was 15 months old');
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Letters, 1 letter' })).toBeOnTheScreen();
});

test('a letter that was read on one phone counts as read on another', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const { id } = await addLetter(phone, child);
  await syncDevices(phone);
  const otherPhone = await addOwnerPhone(server);

  await markLetterRead(phone.context, id);
  await syncDevices(phone, otherPhone);

  expect(await getLetter(otherPhone.context, id)).toMatchObject({
    readAt: expect.any(String),
    hasKey: true,
  });
  await expectNoFurtherChange(phone, otherPhone);
});

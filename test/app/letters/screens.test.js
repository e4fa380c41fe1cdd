import { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { openLetterDraft, saveLetterDraft } from '../../../src/services/letters/drafts.js';
import { confirmRecoveryCode } from '../../../src/services/letters/keys.js';
import { listLetters } from '../../../src/services/letters/letters.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import {
  addLetter,
  clearSecureStore,
  createDeviceWithLetter,
  UNLOCK_TIME,
} from '../../support/features/letters.js';
import { addChild } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

const BODY = 'You called the moon a banana.';

async function openForm(device) {
  await renderApp(device, { initialUrl: '/letter' });
  await pressButton('Write a letter');
  await typeText('Your letter', BODY);
}

async function startFirstLetter() {
  const { device, child } = await createDeviceWithChild();
  await openForm(device);
  return { device, child };
}

async function lockUntil18thBirthday() {
  await selectOption('18th birthday');
  await pressButton('Lock letter');
  await pressButton('Lock it');
}

describe('the form', () => {
  test('opens the Premium sheet on the free plan', async () => {
    const device = await createDevice();
    await addChild(device);
    await renderApp(device, { initialUrl: '/letter' });

    await pressButton('Write a letter');

    expect(await screen.findByText('Write now, open later')).toBeOnTheScreen();
  });

  test('asks for an unlock date', async () => {
    await startFirstLetter();

    await pressButton('Lock letter');

    expect(await screen.findByText('Choose the day when the letter opens.')).toBeOnTheScreen();
  });

  test('asks before it locks a letter until the 18th birthday', async () => {
    const { device, child } = await startFirstLetter();

    await selectOption('18th birthday');
    await pressButton('Lock letter');

    expect(await screen.findByText('Lock until March 14, 2043?')).toBeOnTheScreen();
    expect(await listLetters(device.context, child.id)).toEqual([]);
  });

  test('shows no spinner while it asks', async () => {
    await startFirstLetter();

    await selectOption('18th birthday');
    await pressButton('Lock letter');

    expect(await screen.findByText('Lock it')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lock letter', hidden: true })).not.toBeBusy();
  });

  test('shows the recovery code after the first lock', async () => {
    await startFirstLetter();

    await lockUntil18thBirthday();

    expect(await screen.findByText(/^(\w{4}[-\s]){5}\w{4}$/)).toBeOnTheScreen();
  });

  test('returns to the list once the recovery code is confirmed', async () => {
    const { device } = await createDeviceWithLetter();
    await confirmRecoveryCode(device.context);
    await openForm(device);

    await lockUntil18thBirthday();

    expect(await screen.findByText('Locked · In 17 years')).toBeOnTheScreen();
  });

  test('leaves the text in no query or mutation cache after the lock', async () => {
    const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');
    const { device } = await startFirstLetter();
    await pressButton('Back');
    await renderApp(device, { initialUrl: '/letter' });
    await pressButton('Keep writing');
    await screen.findByDisplayValue(BODY);
    const queryClient = mountSpy.mock.contexts.at(-1);
    const serializeCaches = () =>
      JSON.stringify(
        [...queryClient.getQueryCache().getAll(), ...queryClient.getMutationCache().getAll()].map(
          (entry) => entry.state,
        ),
      );
    expect(serializeCaches()).toContain(BODY);

    await lockUntil18thBirthday();
    await screen.findByText('I have saved the code');

    await waitFor(() => expect(serializeCaches()).not.toContain(BODY));
  });

  test('resumes the draft after the app is terminated', async () => {
    const { device, child } = await startFirstLetter();
    await waitFor(async () =>
      expect((await openLetterDraft(device.context, child.id)).body).toBe(BODY),
    );

    await device.restartApp();
    await renderApp(device, { initialUrl: '/letter' });
    await pressButton('Keep writing');

    expect(await screen.findByDisplayValue(BODY)).toBeOnTheScreen();
  });

  test('says that a reopened draft is unfinished', async () => {
    const device = await createDevice({ plan: 'premium' });
    const { id: childId } = await addChild(device);
    await saveLetterDraft(device.context, { childId, title: '', body: BODY, unlockDate: null });

    await renderApp(device, { initialUrl: `/letter/form?childId=${childId}` });

    expect(await screen.findByText('Here is the letter you started.')).toBeOnTheScreen();
  });

  describe('with a draft that cannot be stored', () => {
    let device;

    beforeEach(async () => {
      ({ device } = await createDeviceWithChild());
      const { secureStore } = device.adapters;
      jest.spyOn(secureStore, 'setValue').mockRejectedValue(new Error('keystore is locked'));
      await openForm(device);
      await screen.findByText(/Something went wrong/);
    });

    test('logs the error', () => {
      expect(device.adapters.logger.errors).toEqual([new Error('keystore is locked')]);
    });

    test('asks before leaving', async () => {
      await pressButton('Back');

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  });

  test('keeps the draft when Premium lapses before the lock', async () => {
    const { device, child } = await startFirstLetter();
    device.adapters.billing.setPlan('lapsed');

    await pressButton('Lock letter');

    expect(await screen.findByText('Write now, open later')).toBeOnTheScreen();
    expect((await openLetterDraft(device.context, child.id)).body).toBe(BODY);
  });

  test('discards the draft after a confirmation', async () => {
    const { device, child } = await startFirstLetter();

    await pressButton('Discard');
    await pressButton('Discard draft');

    await screen.findByText('A letter for later');
    expect((await openLetterDraft(device.context, child.id)).body).toBe('');
  });
});

describe('a letter', () => {
  test('is deleted after a confirmation', async () => {
    const { device } = await createDeviceWithLetter();
    await renderApp(device, { initialUrl: '/letter' });

    await pressButton(/^Opens June 18, 2026/);
    await pressButton('Delete');
    await pressButton('Delete letter');

    expect(await screen.findByText('A letter for later')).toBeOnTheScreen();
  });

  test('can be shared once it is open', async () => {
    const { device } = await createDeviceWithLetter();
    device.adapters.clock.setNow(UNLOCK_TIME);
    await renderApp(device, { initialUrl: '/letter' });

    await pressButton('For your birthday, Not read yet');
    await pressButton('Share letter');

    await waitFor(() =>
      expect(device.adapters.sharing.sharedTexts).toEqual([
        'For your birthday\nJune 17, 2026\n\nYou fell asleep in the blueberries.',
      ]),
    );
  });
});

test('Settings shows the recovery code', async () => {
  const { device, code } = await createDeviceWithLetter();
  await renderApp(device, { initialUrl: '/settings' });

  await pressButton(/^Recovery code for letters/);

  expect(await screen.findByText(new RegExp(code.replaceAll('-', '[-\\s]')))).toBeOnTheScreen();
});

describe('after a phone transfer', () => {
  async function submitCode(device, initialUrl, code) {
    await renderApp(device, { initialUrl });
    await pressButton('Enter code');
    await typeText('Recovery code', code);
    await pressButton('Use code');
  }

  test('the code opens the letter, also in lower case with spaces', async () => {
    const { device, letter, code } = await createDeviceWithLetter();
    clearSecureStore(device);
    device.adapters.clock.setNow(UNLOCK_TIME);

    await submitCode(device, `/letter/${letter.id}`, code.toLowerCase().replaceAll('-', ' '));

    expect(await screen.findByText('You fell asleep in the blueberries.')).toBeOnTheScreen();
  });

  test('a wrong code is explained beside the field', async () => {
    const { device } = await createDeviceWithLetter();
    clearSecureStore(device);

    await submitCode(device, '/letter', '0000-1111-2222-3333-4444-5555');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This code does not open/);
  });

  test('a phone with a newer code shows that code', async () => {
    const { device, child, code } = await createDeviceWithLetter();
    clearSecureStore(device);
    await addLetter(device, child);

    await submitCode(device, '/letter', code);

    expect(await screen.findByText(/^From now on, this phone’s code/)).toBeOnTheScreen();
  });

  test('the Collections tile asks for the code', async () => {
    const { device } = await createDeviceWithLetter();
    clearSecureStore(device);

    await renderApp(device, { initialUrl: '/collections' });

    expect(await screen.findByRole('button', { name: 'Letters, Code needed' })).toBeOnTheScreen();
  });
});

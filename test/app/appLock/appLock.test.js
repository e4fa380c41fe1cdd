import { act, screen, waitFor } from '@testing-library/react-native';
import { getSetting, updateSettings } from '../../../src/services/settings.js';
import { showDialog } from '../../../src/store/dialog.js';
import { openPremiumSheet } from '../../../src/store/premiumSheet.js';
import { setAppState } from '../../support/appState.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const LOCKED_TITLE = 'Minnebo is locked';

let device;
let appLock;
let memory;

beforeEach(async () => {
  const scenario = await createDeviceWithChild();
  ({ device } = scenario);
  ({ appLock } = device.adapters);
  memory = await addMemory(device, scenario.child, { title: 'First snow' });
});

async function answerPrompt(isAuthenticated) {
  await waitFor(() => expect(appLock.isPrompting()).toBe(true));
  await act(async () => appLock.answerPrompt(isAuthenticated));
}

async function startLockedApp(options) {
  await updateSettings(device.context, { isAppLockEnabled: true });
  await renderApp(device, options);
}

function leaveAndReturn(durationMs = 0) {
  setAppState('background');
  device.adapters.clock.advanceTime(durationMs);
  setAppState('active');
}

test('is off by default', async () => {
  await renderApp(device);

  leaveAndReturn();

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
  expect(appLock.isAppSwitcherProtected).toBe(false);
});

describe('the switch', () => {
  test('turns the lock on after an authentication', async () => {
    await renderApp(device, { initialUrl: '/settings' });

    await pressControl('switch', 'App lock');
    await answerPrompt(true);

    expect(
      await screen.findByRole('switch', { name: 'App lock', checked: true }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(appLock.isAppSwitcherProtected).toBe(true));
  });

  test('needs a passcode', async () => {
    appLock.isPasscodeSet = false;
    await renderApp(device, { initialUrl: '/settings' });

    await pressControl('switch', 'App lock');

    expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
  });

  test('turns the protection of the app switcher off with the lock', async () => {
    await startLockedApp({ initialUrl: '/settings' });
    await answerPrompt(true);

    await pressControl('switch', 'App lock');

    await waitFor(() => expect(appLock.isAppSwitcherProtected).toBe(false));
  });
});

describe('a locked app', () => {
  test('shows a deep link only after the authentication', async () => {
    await startLockedApp({ initialUrl: `/memory/${memory.id}` });
    await screen.findByText('Edit', { includeHiddenElements: true });
    expect(screen.queryByText('First snow')).not.toBeOnTheScreen();

    await answerPrompt(true);

    expect(await screen.findByRole('heading', { name: 'First snow' })).toBeOnTheScreen();
  });

  test('prompts again only on a press after a cancelled prompt', async () => {
    await startLockedApp();
    await answerPrompt(false);

    await act(async () => leaveAndReturn());
    expect(appLock.promptCount).toBe(1);
    await pressButton('Unlock');
    await answerPrompt(true);

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
  });

  test('defers a dialog until it is unlocked', async () => {
    await startLockedApp();

    act(() => void showDialog({ icon: 'alert', message: 'About Mira', confirmLabel: 'OK' }));
    expect(screen.queryByText('About Mira', { includeHiddenElements: true })).toBeNull();
    await answerPrompt(true);

    expect(await screen.findByText('About Mira')).toBeOnTheScreen();
  });

  test('defers the Premium sheet until it is unlocked', async () => {
    await startLockedApp();

    await act(async () => openPremiumSheet());
    expect(screen.queryByText('Minnebo Premium', { includeHiddenElements: true })).toBeNull();
    await answerPrompt(true);

    expect(await screen.findByText('Minnebo Premium')).toBeOnTheScreen();
  });

  test('turns the lock off when the phone no longer has a passcode', async () => {
    appLock.isPasscodeSet = false;

    await startLockedApp();

    expect(await screen.findByText('App lock has been turned off')).toBeOnTheScreen();
    expect(await getSetting(device.context, 'isAppLockEnabled')).toBe(false);
  });
});

describe('an unlocked app', () => {
  beforeEach(async () => {
    await startLockedApp();
    await answerPrompt(true);
    await screen.findByText('First snow');
  });

  function openPicker() {
    device.adapters.mediaPicker.holdAssets([]);
    device.adapters.mediaPicker.pickAssets({ types: ['photo'] });
  }

  test('locks in the background', () => {
    setAppState('background');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('First snow')).not.toBeOnTheScreen();
  });

  test('does not lock behind a system alert', () => {
    setAppState('inactive');
    setAppState('active');

    expect(screen.getByText('First snow')).toBeOnTheScreen();
  });

  test('does not lock during a picker', () => {
    openPicker();

    leaveAndReturn(10 * 60_000);

    expect(screen.getByText('First snow')).toBeOnTheScreen();
  });

  test('locks after a picker that was open for more than 10 minutes', () => {
    openPicker();

    leaveAndReturn(10 * 60_000 + 1);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  test('locks when the user leaves while a closed picker is still copying', () => {
    openPicker();
    leaveAndReturn();

    leaveAndReturn();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });
});

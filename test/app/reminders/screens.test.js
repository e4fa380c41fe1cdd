import { act, screen, waitFor } from '@testing-library/react-native';
import { updateReminderSchedule } from '../../../src/services/reminders/schedule.js';
import { updateReminderSettings } from '../../../src/services/reminders/settings.js';
import { updateSettings } from '../../../src/services/settings.js';
import { setAppState } from '../../support/appState.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { addChild } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { setPhoneTimeZone } from '../../support/timeZone.js';
import { pressButton, pressControl, selectOption } from '../../support/userActions.js';

const LETTER_BODY = 'You fell asleep in the blueberries.';

let device;
let child;
let notifications;

function waitForSchedule(expectedNotifications) {
  return waitFor(() => expect(notifications.listScheduled()).toMatchObject(expectedNotifications));
}

/** Returns the first scheduled notification. */
async function enableReminder(type) {
  await updateReminderSettings(device.context, { [type]: true });
  await updateReminderSchedule(device.context);
  return notifications.listScheduled()[0];
}

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
  ({ notifications } = device.adapters);
  await addLetter(device, child);
});

describe('the settings', () => {
  test('ask for permission only when a notification is turned on', async () => {
    await renderApp(device, { initialUrl: '/settings' });
    await pressButton('Questions and reminders');
    await pressControl('switch', 'Questions in the Timeline');
    await screen.findByRole('switch', { name: 'Questions in the Timeline', checked: false });
    expect(notifications.permission).toBe('undetermined');

    await pressControl('switch', 'Letters');

    await screen.findByRole('switch', { name: 'Letters', checked: true });
    expect(notifications.permission).toBe('granted');
  });

  test('leave the switch off after a denial, and offer the system settings', async () => {
    notifications.promptAnswer = 'denied';
    await renderApp(device, { initialUrl: '/reminders' });

    await pressControl('switch', 'Letters');
    await screen.findByText('Notifications are turned off');
    await pressButton(/^Open settings$/i);

    await waitFor(() => expect(device.adapters.permissions.settingsOpenCount).toBe(1));
    expect(await screen.findByRole('switch', { name: 'Letters' })).not.toBeChecked();
  });

  test.each([
    ['Day, Sunday', 'Tuesday', { weekdayIndex: 1, hour: 20 }],
    ['Time, 8:00 PM', '7:00 AM', { weekdayIndex: 6, hour: 7 }],
  ])('change "%s" to %s', async (rowName, optionName, weeklyTime) => {
    await renderApp(device, { initialUrl: '/reminders' });
    await pressControl('switch', 'Weekly question');

    await pressButton(rowName);
    await selectOption(optionName);

    await waitForSchedule([{ weeklyTime }]);
  });

  test('offer to ask again on a phone that has the settings but not the permission', async () => {
    await updateSettings(device.context, { reminders: { letter: true } });
    await renderApp(device, { initialUrl: '/reminders' });

    await pressButton('Allow');

    await waitForSchedule([{ channelId: 'letter' }]);
  });
});

describe('the open app reschedules', () => {
  beforeEach(async () => {
    await enableReminder('letter');
    await renderApp(device);
    await screen.findByText('Save your first moment');
  });

  test('for a new letter', async () => {
    await act(() => addLetter(device, child, { unlockDate: '2043-03-14' }));

    await waitForSchedule([{}, { date: new Date('2043-03-14T09:00:00') }]);
  });

  test('in a new language', async () => {
    await act(() => updateSettings(device.context, { language: 'sv' }));

    await waitForSchedule([{ title: 'Nu är det dags' }]);
    expect(notifications.channelNames.letter).toBe('Brev');
  });

  test('in a new time zone', async () => {
    setAppState('background');
    setPhoneTimeZone('Pacific/Honolulu');

    setAppState('active');

    await waitForSchedule([{ date: new Date('2026-06-18T19:00:00Z') }]);
  });
});

describe('a tap', () => {
  test('on the weekly question opens a question for each child', async () => {
    await addChild(device, { name: 'Noah' });
    const notification = await enableReminder('question');
    await renderApp(device);
    await screen.findByText('Save your first moment');

    act(() => notifications.tapNotification(notification));

    expect(await screen.findByText('A question about Mira')).toBeOnTheScreen();
    expect(await screen.findByText('A question about Noah')).toBeOnTheScreen();
  });

  test('that starts the app opens the letter', async () => {
    notifications.tapNotification(await enableReminder('letter'));
    device.adapters.clock.setNow(UNLOCK_TIME);

    await renderApp(device);

    expect(await screen.findByText(LETTER_BODY)).toBeOnTheScreen();
  });

  test("selects the notification's child", async () => {
    await addLetter(device, child, { title: 'One more thing' });
    await addChild(device, { name: 'Noah' });
    notifications.tapNotification(await enableReminder('letter'));
    device.adapters.clock.setNow(UNLOCK_TIME);

    await renderApp(device);

    expect(await screen.findByText('One more thing')).toBeOnTheScreen();
  });

  test('opens its screen only after the app is unlocked', async () => {
    const { appLock, clock } = device.adapters;
    await updateSettings(device.context, { isAppLockEnabled: true });
    notifications.tapNotification(await enableReminder('letter'));
    clock.setNow(UNLOCK_TIME);
    const consumeTap = jest.spyOn(notifications, 'consumeTap');
    await renderApp(device);
    await screen.findByText('Save your first moment', { includeHiddenElements: true });
    await waitFor(() => expect(appLock.isPrompting()).toBe(true));
    expect(consumeTap).not.toHaveBeenCalled();

    appLock.answerPrompt(true);

    expect(await screen.findByText(LETTER_BODY)).toBeOnTheScreen();
  });
});

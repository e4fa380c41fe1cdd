import { addDays } from '@minnebo/domain/calendarDate.js';
import { deleteAllData } from '../../../src/services/account/deleteAllData.js';
import { deleteLetter } from '../../../src/services/letters/letters.js';
import { updateReminderSchedule } from '../../../src/services/reminders/schedule.js';
import { updateReminderSettings } from '../../../src/services/reminders/settings.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addLetter } from '../../support/features/letters.js';

let device;
let child;
let notifications;

async function applySettings(changes) {
  await updateReminderSettings(device.context, changes);
  await updateReminderSchedule(device.context);
}

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
  ({ notifications } = device.adapters);
});

test('a new day and hour replace the weekly question', async () => {
  await applySettings({ question: true });

  await applySettings({ weekdayIndex: 2, hour: 7 });

  expect(notifications.listScheduled()).toMatchObject([
    { weeklyTime: { weekdayIndex: 2, hour: 7 } },
  ]);
});

test('a letter is announced at nine on its day, without its content', async () => {
  await addLetter(device, child);

  await applySettings({ letter: true });

  expect(notifications.listScheduled()).toMatchObject([
    {
      date: new Date('2026-06-18T09:00:00'),
      title: 'The day has come',
      body: 'There is a letter to open in Minnebo.',
    },
  ]);
});

test('letters of one day share a notification that opens the list', async () => {
  await addLetter(device, child);
  await applySettings({ letter: true });

  await addLetter(device, child);
  await updateReminderSchedule(device.context);

  expect(notifications.listScheduled()).toMatchObject([{ data: { path: '/letter' } }]);
});

test('a deleted letter loses its notification', async () => {
  const letter = await addLetter(device, child);
  await applySettings({ letter: true });

  await deleteLetter(device.context, letter.id);
  await updateReminderSchedule(device.context);

  expect(notifications.listScheduled()).toEqual([]);
});

test('schedules the nearest 64, and later letters as their turn comes', async () => {
  for (let dayCount = 1; dayCount <= 70; dayCount += 1) {
    await addLetter(device, child, { unlockDate: addDays('2026-06-17', dayCount) });
  }
  await applySettings({ question: true, letter: true });
  expect(notifications.listScheduled().at(-1).date).toEqual(new Date('2026-08-19T09:00:00'));

  device.adapters.clock.setNow('2026-07-01T12:00:00');
  await updateReminderSchedule(device.context);

  expect(notifications.listScheduled().at(-1).date).toEqual(new Date('2026-08-26T09:00:00'));
});

test('schedules nothing for a time that has passed', async () => {
  await addLetter(device, child);
  device.adapters.clock.setNow('2026-06-18T09:10:00');

  await applySettings({ letter: true });

  expect(notifications.listScheduled()).toEqual([]);
});

test('keeps a notification that the system delivers late', async () => {
  await addLetter(device, child);
  await applySettings({ letter: true });

  device.adapters.clock.setNow('2026-06-18T09:10:00');
  await updateReminderSchedule(device.context);

  expect(notifications.listScheduled()).toHaveLength(1);
});

test('turning a type off cancels only that type', async () => {
  await addLetter(device, child);
  await applySettings({ question: true, letter: true });

  await applySettings({ question: false });

  expect(notifications.listScheduled()).toMatchObject([{ channelId: 'letter' }]);
});

test('Delete all data removes the pending and the delivered notifications', async () => {
  await addLetter(device, child);
  await applySettings({ question: true, letter: true });
  await notifications.scheduleNotification({ id: 'news', channelId: 'news' });

  await deleteAllData(device.context, { confirmationText: 'delete' });

  expect([...notifications.listScheduled(), ...notifications.listPresented()]).toEqual([]);
});

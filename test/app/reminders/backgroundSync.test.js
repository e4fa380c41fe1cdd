import { updateReminderSettings } from '../../../src/services/reminders/settings.js';
import {
  defineBackgroundSync,
  updateBackgroundSchedule,
} from '../../../src/services/sync/background.js';
import { startFeedbackScenario } from '../../support/features/feedback.js';
import { addLetter } from '../../support/features/letters.js';
import { addMemory } from '../../support/fixtures.js';
import { syncDevice } from '../../support/sync.js';
import { addOwnerPhone, startOwnerScenario } from '../../support/syncScenario.js';

let owner;
let member;
let child;

async function runBackgroundSync({ adapters, context }) {
  defineBackgroundSync(adapters);
  await updateBackgroundSchedule(context);
  expect(await adapters.backgroundTask.runScheduledTask()).toBe(true);
}

async function deliverMemory(fields) {
  await addMemory(owner, child, fields);
  await syncDevice(owner);
  await runBackgroundSync(member);
}

describe('news', () => {
  beforeEach(async () => {
    ({ owner, member, child } = await startFeedbackScenario());
    await updateReminderSettings(member.context, { news: true });
  });

  test('background syncs with news show one notification, without journal content', async () => {
    await deliverMemory();
    await deliverMemory();

    expect(member.adapters.notifications.listPresented()).toEqual([
      {
        id: 'news',
        channelId: 'news',
        title: 'News from the family',
        body: 'There is something new to see in Minnebo.',
        data: { path: '/news', childId: child.id },
      },
    ]);
  });

  test('unseen news is not announced twice', async () => {
    await deliverMemory();
    await member.adapters.notifications.dismissNotifications();

    await runBackgroundSync(member);

    expect(member.adapters.notifications.listPresented()).toEqual([]);
  });

  test('a private memory is not announced', async () => {
    await deliverMemory({ isPrivate: true });

    expect(member.adapters.notifications.listPresented()).toEqual([]);
  });

  test('nothing is announced while the type is off', async () => {
    await updateReminderSettings(member.context, { news: false });

    await deliverMemory();

    expect(member.adapters.notifications.listPresented()).toEqual([]);
  });
});

test('a background sync schedules a letter from another phone', async () => {
  const scenario = await startOwnerScenario();
  const otherPhone = await addOwnerPhone(scenario.server);
  await updateReminderSettings(otherPhone.context, { letter: true });
  await addLetter(scenario.phone, scenario.child, { unlockDate: '2043-03-14' });
  await syncDevice(scenario.phone);

  await runBackgroundSync(otherPhone);

  expect(otherPhone.adapters.notifications.listScheduled()).toMatchObject([
    { channelId: 'letter' },
  ]);
});

import { addDays } from '@minnebo/domain/calendarDate.js';
import { screen } from '@testing-library/react-native';
import { saveRecords } from '../../../src/database/common/records.js';
import { cursorTable } from '../../../src/database/sync/syncState.js';
import { getLastBackup } from '../../../src/services/backup/backupStatus.js';
import { exportJournal } from '../../../src/services/backup/export/exportJournal.js';
import { previewChildDeletion } from '../../../src/services/children/childDeletion.js';
import { saveChild } from '../../../src/services/children/children.js';
import { buildMemory } from '../../../src/services/memories.js';
import { countRecaps } from '../../../src/services/recaps/periods.js';
import { getSyncEngine } from '../../../src/services/sync/engine.js';
import { pullRecords, runSync, stopSync } from '../../../src/services/sync/index.js';
import { registerCleanup } from '../../support/cleanup.js';
import { createDevice } from '../../support/device.js';
import { listTimelineTitles } from '../../support/features/timeline.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { signInDevice, syncDevice, syncDevices } from '../../support/sync.js';
import {
  editMemory,
  expectConvergence,
  findMemory,
  listRows,
  OWNER_EMAIL,
  recordRequests,
  startOwnerScenario,
} from '../../support/syncScenario.js';

const BACKUP_OPTIONS = { format: 'json', includesPrivate: true };

let server;
let phone;
let newPhone;
let child;
let newestMemory;

// The server has 602 memories, and `newestMemory` is on the second page.
beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  const { updatedAt, authorId } = await addMemory(phone, child, {
    title: 'Private',
    date: '2026-06-16',
    isPrivate: true,
  });
  const fields = { childId: child.id, kind: 'text', title: 'Older', updatedAt, authorId };
  const memories = Array.from({ length: 600 }, (_, index) =>
    buildMemory(phone.context, { ...fields, body: 'Hi', date: addDays('2026-05-04', index % 7) }),
  );
  await phone.context.database.runTransaction((transaction) =>
    saveRecords(transaction, 'memory', memories),
  );
  newestMemory = await addMemory(phone, child, { title: 'Newest' });
  await syncDevice(phone);
  newPhone = await createDevice({ server, plan: 'premium' });
  await signInDevice(newPhone, server, OWNER_EMAIL);
});

async function interruptPull({ adapters, context }) {
  adapters.network.failRequests('GET /sync/pull', { times: 1 });
  await expect(runSync(context)).rejects.toMatchObject({ code: 'server_unreachable' });
}

test('has the newest memories of both scopes before the first page', async () => {
  await interruptPull(newPhone);

  const titles = await listTimelineTitles(newPhone, child);
  expect(titles.slice(0, 3)).toEqual(['Newest', 'Private', 'Older']);
  expect(await cursorTable.selectRows(newPhone.context.database)).toEqual([]);
});

test('pullRecords, which a sign-in waits for, resolves with the newest memories', async () => {
  newPhone.adapters.network.holdResponse('GET /sync/pull');
  registerCleanup(() => stopSync(newPhone.context));

  await pullRecords(newPhone.context);

  expect((await listTimelineTitles(newPhone, child))[0]).toBe('Newest');
});

test('pulls each page once, also when the child record is on the last page', async () => {
  await saveChild(phone.context, { ...child, name: 'Mira Lo' });
  await syncDevice(phone);

  const requests = await recordRequests(newPhone, () => syncDevice(newPhone));

  expect(requests).toEqual([
    'GET /sync/status',
    'GET /sync/newest',
    'GET /sync/pull',
    'GET /sync/pull',
    'GET /sync/private/pull',
  ]);
  await expectConvergence(phone, newPhone);
});

test('keeps an edit of a memory that the pull has not reached', async () => {
  await interruptPull(newPhone);
  await editMemory(newPhone, newestMemory, { title: 'Edited' });

  await syncDevices(newPhone, phone);

  expect(await findMemory(phone, newestMemory)).toMatchObject({ title: 'Edited' });
  expect(await listRows(phone, 'memory')).toHaveLength(602);
});

test('reports its progress after each page', async () => {
  const engine = getSyncEngine(newPhone.context);
  const values = new Set();
  engine.addActivityListener(() => values.add(engine.getActivity().records.pullProgress));

  await syncDevice(newPhone);

  expect([...values]).toEqual([null, 0, expect.closeTo(0.83), expect.closeTo(0.998), 1]);
  expect(engine.getActivity().records.pullProgress).toBeNull();
});

test('the Timeline shows the newest memory and the progress while the rest is pulled', async () => {
  await interruptPull(newPhone);
  newPhone.adapters.network.holdResponse(({ url }) => url.endsWith('since=500'));
  registerCleanup(() => stopSync(newPhone.context));

  await renderApp(newPhone);

  expect(await screen.findByLabelText('Fetching memories, 83%')).toBeOnTheScreen();
  expect(await screen.findByText('Newest')).toBeOnTheScreen();
});

describe('a partly pulled journal', () => {
  beforeEach(async () => {
    await interruptPull(newPhone);
    await newPhone.restartApp();
  });

  test('gets no recap, also when a new memory is queued', async () => {
    await addMemory(newPhone, child);

    expect(await countRecaps(newPhone.context, child.id)).toBe(0);
  });

  test('has no last backup', async () => {
    expect(await getLastBackup(newPhone.context)).toBeNull();
  });

  test("is counted in full before the child's deletion", async () => {
    expect(await previewChildDeletion(newPhone.context, child.id)).toMatchObject({
      memoryCount: 602,
    });
  });

  test('has a warning on the export screen', async () => {
    newPhone.adapters.network.setOnline(false);

    await renderApp(newPhone, { initialUrl: '/export' });

    expect(await screen.findByText(/^Some memories have not reached this phone/)).toBeOnTheScreen();
  });

  test('exports as a backup only when the pull has ended', async () => {
    const partialExport = await exportJournal(newPhone.context, BACKUP_OPTIONS);
    await syncDevice(newPhone);
    const wholeExport = await exportJournal(newPhone.context, BACKUP_OPTIONS);

    expect([partialExport.isBackup, wholeExport.isBackup]).toEqual([false, true]);
  });
});

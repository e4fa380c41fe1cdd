import { screen, waitFor } from '@testing-library/react-native';
import { iterateReports } from '../../../server/src/repositories/reports.js';
import { getLatestReport, sendQueuedReports, submitReport } from '../../../src/services/reports.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDevice } from '../../support/device.js';
import { MEMBER_EMAIL, startSharedScenario } from '../../support/features/family.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import { purgeRow } from '../../support/syncScenario.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

/** Returns `{ server, device, memory }`, where the device has no account. */
async function startReportScenario() {
  const server = await startApiServer();
  const device = await createDevice({ server });
  const memory = await addMemory(device, await addChild(device), { kind: 'photo', title: 'Bath' });
  return { server, device, memory };
}

function reportMemory({ context }, memory, fields) {
  return submitReport(context, { memoryId: memory.id, reason: 'other', note: '', ...fields });
}

function listServerReports(server) {
  return [...iterateReports(server.getDatabase())];
}

test('sends the reason, note, text and thumbnail without an account', async () => {
  const { server, device, memory } = await startReportScenario();
  const { files } = device.adapters;
  const thumbnailBase64 = await files.readBase64(
    files.getDocumentUri(memory.media[0].thumbnailPath),
  );
  await renderApp(device, { initialUrl: `/memory/${memory.id}` });

  await pressButton('More');
  await pressButton('Report');
  await selectOption('Wrong information');
  await typeText('Note', ' Not our child ');
  await pressButton('Send report');

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  expect(listServerReports(server)).toMatchObject([
    {
      email: null,
      reason: 'wrong',
      note: 'Not our child',
      content: { childId: memory.childId, title: 'Bath', body: 'We read a book.', thumbnailBase64 },
    },
  ]);
});

test('says what will leave the device', async () => {
  const { device, memory } = await startReportScenario();

  await renderApp(device, { initialUrl: `/report?memoryId=${memory.id}` });

  expect(
    await screen.findByText(/title and text, and a small copy of its first picture/),
  ).toBeOnTheScreen();
});

test('queues a report offline and sends it when the network returns', async () => {
  const { server, device, memory } = await startReportScenario();
  device.adapters.network.setOnline(false);
  await renderApp(device, { initialUrl: `/report?memoryId=${memory.id}` });
  await selectOption('Something else');
  await pressButton('Send report');
  await screen.findByText(/^Report saved/);

  device.adapters.network.setOnline(true);

  await waitFor(() => expect(listServerReports(server)).toHaveLength(1));
});

test('sends a queued report at the next start, although its memory is gone', async () => {
  const { server, device, memory } = await startReportScenario();
  device.adapters.network.failRequests('POST /reports', { status: 500, times: 1 });
  await reportMemory(device, memory);
  await purgeRow(device, 'memory', memory);

  await device.restartApp();
  await renderApp(device);

  await waitFor(() =>
    expect(listServerReports(server)).toMatchObject([{ content: { title: 'Bath' } }]),
  );
});

test('reports once after a lost response', async () => {
  const { server, device, memory } = await startReportScenario();
  device.adapters.network.dropResponses('POST /reports', { times: 1 });
  await reportMemory(device, memory);

  await sendQueuedReports(device.context);

  expect(listServerReports(server)).toHaveLength(1);
});

test('keeps no copy of the content after sending', async () => {
  const { device, memory } = await startReportScenario();

  await reportMemory(device, memory);

  expect(await getLatestReport(device.context, memory.id)).toMatchObject({ content: null });
});

test('leaves out a thumbnail above the size limit', async () => {
  const { server, device, memory } = await startReportScenario();
  const { files } = device.adapters;
  await files.writeBytes(
    files.getDocumentUri(memory.media[0].thumbnailPath),
    0,
    new Uint8Array(1024 ** 2),
  );

  await reportMemory(device, memory);

  expect(listServerReports(server)).toMatchObject([{ content: { thumbnailBase64: null } }]);
});

test('attaches the account of a viewer', async () => {
  const { server, owner, member, child } = await startSharedScenario('viewer');
  const memory = await addMemory(owner, child);
  await syncDevices(owner, member);

  await reportMemory(member, memory);

  expect(listServerReports(server)).toMatchObject([{ email: MEMBER_EMAIL }]);
});

test.each([
  ['reason_required', { reason: null }],
  ['text_too_long', { note: 'a'.repeat(5001) }],
])('rejects invalid input with %s', async (code, fields) => {
  const { device, memory } = await startReportScenario();

  await expect(reportMemory(device, memory, fields)).rejects.toMatchObject({ code });
});

test('queues nothing in a build without a server', async () => {
  const device = await createDevice();
  const memory = await addMemory(device, await addChild(device));

  await expect(reportMemory(device, memory)).rejects.toMatchObject({
    code: 'server_not_configured',
  });
});

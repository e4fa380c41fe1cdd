import { screen } from '@testing-library/react-native';
import { getSetting } from '../../../src/services/settings.js';
import { addMemory, createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectConvergence,
  findMemory,
  listRows,
  recordRequests,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let phone;
let otherPhone;
let child;

beforeEach(async () => {
  const scenario = await startOwnerScenario();
  ({ phone, child } = scenario);
  otherPhone = await addOwnerPhone(scenario.server);
  phone.adapters.network.setMetered(true);
});

async function sendMemory(fields = { kind: 'video' }) {
  const memory = await addMemory(phone, child, fields);
  await syncDevices(phone, otherPhone);
  return memory;
}

test("a memory's text and photo do not wait for its video", async () => {
  const assets = [createVideoAsset(phone), createPhotoAsset(phone)];

  const memory = await sendMemory({ kind: 'occasion', body: 'Cake', assets });

  expect(await findMemory(otherPhone, memory)).toMatchObject({
    body: 'Cake',
    media: [{ type: 'photo', localPath: expect.any(String) }],
  });
});

test('a memory without its video is not backed up', async () => {
  const expectedTime = await getSetting(phone.context, 'lastFullySyncedAt');
  phone.adapters.clock.advanceTime(60_000);

  const memory = await sendMemory();

  expect(await findMemory(phone, memory)).toMatchObject({ syncState: 'pending' });
  expect(await getSetting(phone.context, 'lastFullySyncedAt')).toBe(expectedTime);
});

test('a memory is not pushed again while its video waits', async () => {
  await sendMemory();

  expect(await recordRequests(phone, () => syncDevice(phone))).toEqual(['GET /sync/status']);
});

test('another phone says that the video is on its way', async () => {
  await sendMemory();

  await renderApp(otherPhone);

  expect(await screen.findByText('Video on its way')).toBeOnTheScreen();
});

test('the video joins an edit that another phone made while it waited', async () => {
  const memory = await sendMemory();
  await editMemory(otherPhone, memory, { title: 'Edited', isPrivate: true });
  await syncDevices(otherPhone, phone);

  phone.adapters.network.setMetered(false);
  await syncDevices(phone, otherPhone);

  expect(await listRows(otherPhone, 'memory')).toMatchObject([
    { title: 'Edited', isPrivate: true, media: [{ type: 'video' }] },
  ]);
  await expectConvergence(phone, otherPhone);
});

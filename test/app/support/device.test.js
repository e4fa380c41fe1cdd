import { listChildren } from '../../../src/services/children/children.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory, createUnreadableAsset } from '../../support/fixtures.js';

test('keeps the journal across a restart', async () => {
  const device = await createDevice();
  await addChild(device);

  await device.restartApp();

  expect(await listChildren(device.context)).toMatchObject([{ name: 'Mira' }]);
});

test('gives each device its own journal', async () => {
  await addChild(await createDevice());

  const secondDevice = await createDevice();

  expect(await listChildren(secondDevice.context)).toEqual([]);
});

test.each([
  ['photo', { type: 'photo', width: 64, height: 48 }],
  ['video', { type: 'video', durationSec: 5 }],
  ['voice', { type: 'audio', durationSec: 5 }],
])('imports the default asset of kind %s', async (kind, expectedItem) => {
  const device = await createDevice();

  const memory = await addMemory(device, await addChild(device), { kind });

  expect(memory.media).toMatchObject([expectedItem]);
});

test.each(['photo', 'video'])('fails to import an unreadable %s', async (kind) => {
  const device = await createDevice();
  const assets = [createUnreadableAsset(device, kind)];

  const result = addMemory(device, await addChild(device), { kind, assets });

  await expect(result).rejects.toMatchObject({ code: 'media_unreadable' });
});

test.each([
  ['premium', 'premium'],
  ['lapsed', 'free'],
])('issues a %s receipt that the server verifies as %s', async (plan, expectedPlan) => {
  const server = await startApiServer();
  const { billing, network } = (await createDevice({ server, plan })).adapters;
  const { token } = await server.signIn('owner@example.test');

  const response = await network.sendRequest(`${network.apiUrl}/entitlement/verify`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(await billing.restore()),
  });

  expect(await response.json()).toMatchObject({ plan: expectedPlan });
});

test('delivers a request whose response is dropped', async () => {
  const server = await startApiServer();
  const { network } = (await createDevice({ server })).adapters;
  network.dropResponses('POST /auth/request');

  const result = network.sendRequest(`${network.apiUrl}/auth/request`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: 'owner@example.test' }),
  });

  await expect(result).rejects.toThrow('fetch failed');
  expect(server.messages).toHaveLength(1);
});

test('refuses to extract an archive entry outside the target directory', async () => {
  const { archiver, files } = (await createDevice()).adapters;
  const archiveUri = files.getCacheUri('archive.zip');
  await files.writeText(files.getCacheUri('source/up/note.txt'), 'text');
  await archiver.createArchive(files.getCacheUri('source'), archiveUri);
  const content = atob(await files.readBase64(archiveUri)).replaceAll('up/note', '../note');
  await files.writeBytes(archiveUri, 0, Buffer.from(content, 'latin1'));

  const result = archiver.extractArchive(archiveUri, files.getCacheUri('target'));

  await expect(result).rejects.toThrow('invalid relative path');
});

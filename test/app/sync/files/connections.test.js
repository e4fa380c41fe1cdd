import { sendApiRequest } from '../../../../src/services/common/api.js';
import { downloadOriginal } from '../../../../src/services/sync/files/originals.js';
import { requestSync, stopSync } from '../../../../src/services/sync/index.js';
import { registerCleanup } from '../../../support/cleanup.js';
import { addMemory, createPhotoAsset } from '../../../support/fixtures.js';
import { getFileHash } from '../../../support/storage.js';
import { syncDevice } from '../../../support/sync.js';
import { addOwnerPhone, findMemory, startOwnerScenario } from '../../../support/syncScenario.js';

const PHOTO_COUNT = 10;

function addPhotos(device, child) {
  const assets = Array.from({ length: PHOTO_COUNT }, () => createPhotoAsset(device));
  return addMemory(device, child, { kind: 'photo', assets });
}

/** Starts a sync whose first transfers that match `pattern` get no response. */
async function startStalledSync({ adapters: { network }, context }, pattern) {
  const responses = Array.from({ length: PHOTO_COUNT }, () => network.holdResponse(pattern));
  registerCleanup(() => stopSync(context));
  requestSync(context);
  await Promise.race(responses.map((response) => response.waitUntilHeld()));
  network.clearInterceptors();
}

test('completes an API request while every upload is stalled', async () => {
  const { phone, child } = await startOwnerScenario();
  await addPhotos(phone, child);
  await startStalledSync(phone, 'PUT /media');

  const invite = await sendApiRequest(phone.context, {
    method: 'POST',
    path: '/invites',
    body: { childId: child.id, role: 'viewer' },
  });

  expect(invite.inviteCode).toHaveLength(8);
});

test('downloads an opened photo while every background download is stalled', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const otherPhone = await addOwnerPhone(server);
  const memory = await addPhotos(phone, child);
  await syncDevice(phone);
  await startStalledSync(otherPhone, 'GET /media');
  const [item] = (await findMemory(otherPhone, memory)).media;

  const localPath = await downloadOriginal(otherPhone.context, item);

  expect(await getFileHash(otherPhone, localPath)).toBe(memory.media[0].checksum);
});

test('cancels a request whose body never ends', async () => {
  const { phone } = await startOwnerScenario();
  const controller = new AbortController();
  phone.adapters.network.interceptRequests('', () => ({
    status: 200,
    text: () => new Promise(() => setImmediate(() => controller.abort())),
  }));

  const request = sendApiRequest(phone.context, {
    path: '/sync/status',
    signal: controller.signal,
  });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

import { createDevice } from '../../../support/device.js';
import { addMemory, createPhotoAsset } from '../../../support/fixtures.js';
import { rollBackServer } from '../../../support/serverRollback.js';
import {
  createSyncedDevice,
  signInDevice,
  syncDevice,
  syncDevices,
} from '../../../support/sync.js';
import {
  addOwnerPhone,
  expectConvergence,
  listRows,
  OTHER_EMAIL,
  OWNER_EMAIL,
  startOwnerScenario,
  switchAccount,
} from '../../../support/syncScenario.js';

describe('a phone with 12 of 20 originals', () => {
  let server;
  let completePhone;
  let partialPhone;
  let backupDirectory;

  beforeEach(async () => {
    const scenario = await startOwnerScenario();
    ({ server, phone: completePhone } = scenario);
    backupDirectory = await server.createBackup();
    const assets = Array.from({ length: 20 }, () => createPhotoAsset(completePhone));
    const { media } = await addMemory(completePhone, scenario.child, { kind: 'photo', assets });
    await syncDevice(completePhone);
    partialPhone = await createPhoneWithout(media.slice(12));
  });

  async function createPhoneWithout(items) {
    const device = await createDevice({ server, plan: 'premium' });
    const { network } = device.adapters;
    await signInDevice(device, server, OWNER_EMAIL);
    for (const { remoteKey } of items) network.failRequests(`GET /media/${remoteKey}`);
    await expect(syncDevice(device)).rejects.toMatchObject({ code: 'server_unreachable' });
    network.clearInterceptors();
    return device;
  }

  async function countPhotos(device) {
    const [{ media }] = await listRows(device, 'memory');
    return { itemCount: media.length, fileCount: media.filter((item) => item.localPath).length };
  }

  test('keeps all 20 references when it uploads the journal to another account', async () => {
    await switchAccount(partialPhone, server, OTHER_EMAIL);

    const newPhone = await createSyncedDevice(server, OTHER_EMAIL);

    expect(await countPhotos(newPhone)).toEqual({ itemCount: 20, fileCount: 12 });
  });

  test('keeps all 20 references when it repeats the memory after a server rollback', async () => {
    await rollBackServer(server, backupDirectory, [partialPhone]);

    await syncDevice(partialPhone);

    expect(await countPhotos(await addOwnerPhone(server))).toEqual({
      itemCount: 20,
      fileCount: 12,
    });
  });

  test('gets the other 8 from a second phone after a server rollback', async () => {
    await rollBackServer(server, backupDirectory, [partialPhone, completePhone]);

    await syncDevices(partialPhone, completePhone, partialPhone);

    expect(await countPhotos(partialPhone)).toEqual({ itemCount: 20, fileCount: 20 });
    await expectConvergence(partialPhone, completePhone);
  });
});

import { readFileSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { selectUnhashedFiles } from '../../../src/database/media/storedFiles.js';
import { outboxTable } from '../../../src/database/sync/outbox.js';
import { maintainMediaFiles } from '../../../src/services/storage/maintenance.js';
import { createDevice } from '../../support/device.js';
import { restoreArchive } from '../../support/features/backup.js';
import { findFirstItem } from '../../support/features/originals.js';
import { hasStoredLocation } from '../../support/features/storedVideos.js';
import { calculateHash, FILE_DAMAGES } from '../../support/fileDamage.js';
import { EXPECTED, readFixture, RELEASED_NOW } from '../../support/releasedFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { getServerFilePath } from '../../support/server/serverInspection.js';
import { getDeviceFilePath, getFileHash } from '../../support/storage.js';
import { createSyncedDevice, syncDevice, syncDevices } from '../../support/sync.js';
import { editMemory, expectNoFurtherChange, findMemory } from '../../support/syncScenario.js';
import { openReleasedDevice, startReleasedServer } from './scenario.js';

const { accounts, syncedMemories } = EXPECTED;
const { video, voice } = syncedMemories;

function addNewPhone(server) {
  return createSyncedDevice(server, accounts.owner.email, { now: RELEASED_NOW });
}

test('the app removes the location from the video of a released device', async () => {
  const owner = await openReleasedDevice('owner-device');
  const memory = await findMemory(owner, video);
  expect(await hasStoredLocation(owner, memory)).toBe(true);

  await renderApp(owner);

  await waitFor(async () => expect(await selectUnhashedFiles(owner.context.database)).toEqual([]));
  expect(await hasStoredLocation(owner, memory)).toBe(false);
});

test('a restore removes the location from the video of a released export', async () => {
  const device = await createDevice({ now: RELEASED_NOW });

  await restoreArchive(device, device.disk.writeTemporaryFile('zip', readFixture('export.zip')));

  expect(await hasStoredLocation(device, await findMemory(device, video))).toBe(false);
});

test('hashing the files of a released device queues no record', async () => {
  const { context } = await openReleasedDevice('owner-device');
  const entries = await outboxTable.selectRows(context.database);

  await maintainMediaFiles(context);

  expect(await outboxTable.selectRows(context.database)).toEqual(entries);
});

describe('with the released server', () => {
  let server;
  let owner;

  beforeEach(async () => {
    server = await startReleasedServer();
    owner = await openReleasedDevice('owner-device', server);
  });

  test('the device and the server give the cleaned video one checksum', async () => {
    await maintainMediaFiles(owner.context);

    const newPhone = await addNewPhone(server);

    const { localPath } = await findFirstItem(newPhone, video);
    expect(await getFileHash(newPhone, localPath)).toBe(
      (await findFirstItem(owner, video)).checksum,
    );
  });

  test('a file that the released app stored in part is downloaded again', async () => {
    FILE_DAMAGES.truncated(getDeviceFilePath(owner, (await findFirstItem(owner, voice)).localPath));

    await maintainMediaFiles(owner.context);
    await syncDevice(owner);

    const { localPath } = await findFirstItem(owner, voice);
    expect(await getFileHash(owner, localPath)).toBe(voice.media[0].originalHash);
  });

  test('two copies that disagree are both kept, and sync converges', async () => {
    const { localPath, remoteKey } = await findFirstItem(owner, voice);
    FILE_DAMAGES.altered(getDeviceFilePath(owner, localPath));
    const deviceHash = await getFileHash(owner, localPath);
    const newPhone = await addNewPhone(server);

    for (const device of [owner, newPhone, owner]) {
      await maintainMediaFiles(device.context);
      await editMemory(device, voice, { body: `${(await findMemory(device, voice)).body}!` });
      await syncDevices(device, owner, newPhone);
    }

    const serverBytes = readFileSync(getServerFilePath(server, remoteKey));
    expect(await getFileHash(owner, localPath)).toBe(deviceHash);
    expect(calculateHash(serverBytes)).toBe(voice.media[0].originalHash);
    await expectNoFurtherChange(owner, newPhone);
  });
});

import { readFileSync, writeFileSync } from 'node:fs';
import { verifyNextFiles } from '../../../../src/services/media/verification.js';
import { getSyncEngine } from '../../../../src/services/sync/engine.js';
import { downloadOriginal } from '../../../../src/services/sync/files/originals.js';
import { downloadMissingFiles } from '../../../../src/services/sync/index.js';
import { calculateHash, FILE_DAMAGES, flipBit } from '../../../support/fileDamage.js';
import { addMemory } from '../../../support/fixtures.js';
import { getServerFilePath } from '../../../support/server/serverInspection.js';
import { countMediaFiles, getDeviceFilePath, getFileHash } from '../../../support/storage.js';
import { syncDevice, syncDevices } from '../../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectConvergence,
  expectNoFurtherChange,
  findMemory,
  recordRequests,
  startOwnerScenario,
} from '../../../support/syncScenario.js';

let server;
let phone;
let tablet;
let child;
let memory;
let item;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  tablet = await addOwnerPhone(server);
  memory = await addMemory(phone, child, { kind: 'photo' });
  [item] = memory.media;
});

async function findItem(device) {
  return (await findMemory(device, memory)).media[0];
}

async function readOriginalHash(device) {
  return getFileHash(device, (await findItem(device)).localPath);
}

function readServerHash() {
  return calculateHash(readFileSync(getServerFilePath(server, item.remoteKey)));
}

/** Unlike `syncDevice`, makes exactly one download run. */
async function syncWithOneDownloadRun({ context }) {
  await getSyncEngine(context).records.requestRun();
  await downloadMissingFiles(context);
}

function alterDownloads(remoteKey, alterBytes, options) {
  const alterResponse = async (_request, forwardRequest) =>
    new Response(alterBytes(Buffer.from(await (await forwardRequest()).arrayBuffer())));
  tablet.adapters.network.interceptRequests(`GET /media/${remoteKey}`, alterResponse, options);
}

test('an imported item has the checksums of its files', async () => {
  expect(item).toMatchObject({
    checksum: await getFileHash(phone, item.localPath),
    thumbnailChecksum: await getFileHash(phone, item.thumbnailPath),
  });
});

test('an upload that is altered in transit is repeated by the next sync', async () => {
  const alterRequest = ({ url, method, headers, body }) =>
    fetch(url, { method, headers, body: flipBit(body) });
  phone.adapters.network.interceptRequests(`PUT /media/${item.remoteKey}`, alterRequest, {
    times: 1,
  });
  await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'server_unreachable' });

  await syncDevice(phone);

  expect(readServerHash()).toBe(item.checksum);
});

describe('a download that returns 200', () => {
  beforeEach(() => syncDevice(phone));

  test.each([
    ['an HTML page', () => '<html>Sign in to the hotel network</html>'],
    ['half the file', (bytes) => bytes.subarray(0, bytes.length / 2)],
    ['a flipped bit', flipBit],
  ])('with %s is downloaded again', async (_name, alterBytes) => {
    alterDownloads(item.remoteKey, alterBytes, { times: 1 });

    await syncWithOneDownloadRun(tablet);

    expect(await readOriginalHash(tablet)).toBe(item.checksum);
  });

  test('with an altered thumbnail every time stores no thumbnail', async () => {
    alterDownloads(item.thumbnailKey, flipBit);

    await expect(syncWithOneDownloadRun(tablet)).rejects.toThrow('wrong checksum');

    expect((await findItem(tablet)).thumbnailPath).toBeNull();
    expect(await countMediaFiles(tablet)).toBe(1);
  });
});

describe.each(Object.entries(FILE_DAMAGES))('a file that was %s', (_name, damageFile) => {
  beforeEach(() => syncDevice(phone));

  test('on the server is repaired by the phone that has it', async () => {
    damageFile(getServerFilePath(server, item.remoteKey));
    await expect(syncWithOneDownloadRun(tablet)).rejects.toThrow();

    await syncDevices(phone, tablet);

    expect(await readOriginalHash(tablet)).toBe(item.checksum);
    await expectConvergence(phone, tablet);
  });

  test('on the phone is downloaded again', async () => {
    damageFile(getDeviceFilePath(phone, item.localPath));
    damageFile(getDeviceFilePath(phone, item.thumbnailPath));

    await verifyNextFiles(phone.context);
    await syncDevice(phone);

    const { thumbnailPath } = await findItem(phone);
    expect(await readOriginalHash(phone)).toBe(item.checksum);
    expect(await getFileHash(phone, thumbnailPath)).toBe(item.thumbnailChecksum);
    expect(await countMediaFiles(phone)).toBe(2);
    await expectNoFurtherChange(phone);
  });
});

test('an original that is gone from the phone is downloaded when it is opened', async () => {
  await syncDevice(phone);
  FILE_DAMAGES.deleted(getDeviceFilePath(phone, item.localPath));

  const path = await downloadOriginal(phone.context, await findItem(phone));

  expect(await getFileHash(phone, path)).toBe(item.checksum);
});

test('a file that is intact again is not downloaded', async () => {
  await syncDevice(phone);
  const filePath = getDeviceFilePath(phone, item.localPath);
  const bytes = readFileSync(filePath);
  FILE_DAMAGES.deleted(filePath);
  await verifyNextFiles(phone.context);

  writeFileSync(filePath, bytes);
  await verifyNextFiles(phone.context);

  await expectNoFurtherChange(phone);
});

describe('while the server lacks a file', () => {
  beforeEach(async () => {
    await syncDevice(phone);
    FILE_DAMAGES.deleted(getServerFilePath(server, item.remoteKey));
    await expect(syncWithOneDownloadRun(tablet)).rejects.toThrow();
  });

  test('its memory becomes private, and the file is repaired', async () => {
    await editMemory(phone, memory, { isPrivate: true });

    await syncDevices(phone, tablet);

    expect((await findMemory(tablet, memory)).isPrivate).toBe(true);
    expect(await readOriginalHash(tablet)).toBe(item.checksum);
  });

  describe('and the quota refuses its repair', () => {
    beforeEach(() => {
      const failure = { status: 413, code: 'quota_exceeded', times: 1 };
      phone.adapters.network.failRequests(`PUT /media/${item.remoteKey}`, failure);
    });

    test('an edit is still pushed', async () => {
      await editMemory(phone, memory, { title: 'First snow' });

      await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'quota_exceeded' });

      await getSyncEngine(tablet.context).records.requestRun();
      expect((await findMemory(tablet, memory)).title).toBe('First snow');
    });

    test('the next sync repeats the repair', async () => {
      await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'quota_exceeded' });

      await syncDevice(phone);

      expect(readServerHash()).toBe(item.checksum);
    });
  });

  test('a phone keeps its damaged copy, and does not upload it', async () => {
    FILE_DAMAGES.altered(getDeviceFilePath(phone, item.localPath));

    const requests = await recordRequests(phone, () => syncDevice(phone));

    expect(requests).not.toContain(`PUT /media/${item.remoteKey}`);
    expect(await countMediaFiles(phone)).toBe(2);
  });
});

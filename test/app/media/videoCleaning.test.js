import { writeFileSync } from 'node:fs';
import { deleteAllData } from '../../../src/services/account/deleteAllData.js';
import {
  cleanAllVideos,
  VIDEO_CLEANING_DIRECTORY,
} from '../../../src/services/media/videoCleaning.js';
import { hasVideoWarning } from '../../../src/services/media/videoWarnings.js';
import { shareMediaItem } from '../../../src/services/storage/originalSharing.js';
import { LOCATION, readSampleVideo, readTruncatedVideo } from '../../fakes/media/sampleVideos.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  editArchive,
  editManifestText,
  exportArchive,
  readExportedText,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import {
  addUncleanedDraft,
  addUncleanedVideo,
  hasStoredLocation,
} from '../../support/features/storedVideos.js';
import { getFileHash } from '../../support/storage.js';
import { syncDevice } from '../../support/sync.js';
import { findMemory, startOwnerScenario } from '../../support/syncScenario.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
});

/** Returns the context of the app's next start, which remembers only what is stored. */
function createRestartedContext() {
  return { ...device.context, files: { ...device.context.files } };
}

/** Fails as a phone can, after the move has deleted its target. */
async function interruptMove() {
  const context = createRestartedContext();
  context.files.moveFile = async (_sourceUri, targetUri) => {
    await context.files.deleteFile(targetUri);
    throw new Error('move interrupted');
  };
  await expect(cleanAllVideos(context)).rejects.toThrow('move interrupted');
}

test('cleans the video of a memory', async () => {
  const memory = await addUncleanedVideo(device, child);

  await cleanAllVideos(device.context);

  expect(await hasStoredLocation(device, memory)).toBe(false);
});

test('cleans the video of a draft', async () => {
  const draft = await addUncleanedDraft(device, child);

  await cleanAllVideos(device.context);

  expect(await hasStoredLocation(device, draft.memory)).toBe(false);
});

test('reads no cleaned video at the next start', async () => {
  await addUncleanedVideo(device, child);
  await cleanAllVideos(device.context);
  const context = createRestartedContext();
  const readBytes = jest.spyOn(context.files, 'readBytes');

  await cleanAllVideos(context);

  expect(readBytes).not.toHaveBeenCalled();
});

describe('without space for a copy of the first of two videos', () => {
  let largeMemory;
  let smallMemory;

  beforeEach(async () => {
    const bytes = Buffer.concat([readSampleVideo('location.mov'), Buffer.alloc(9 * 1024 ** 2)]);
    largeMemory = await addUncleanedVideo(device, child, { bytes });
    device.adapters.clock.advanceTime(1000);
    smallMemory = await addUncleanedVideo(device, child);
    device.disk.setAvailableBytes(21 * 1024 ** 2);
    await expect(cleanAllVideos(device.context)).rejects.toMatchObject({ code: 'disk_full' });
  });

  test('cleans the second', async () => {
    expect(await hasStoredLocation(device, smallMemory)).toBe(false);
  });

  test('cleans the first at the next start with space', async () => {
    device.disk.setAvailableBytes(1024 ** 3);

    await cleanAllVideos(createRestartedContext());

    expect(await hasStoredLocation(device, largeMemory)).toBe(false);
  });
});

test('recovers a video at the next start after an interrupted move', async () => {
  const memory = await addUncleanedVideo(device, child);
  await interruptMove();

  await cleanAllVideos(device.context);

  expect(await hasStoredLocation(device, memory)).toBe(false);
});

test('Delete all data deletes the copy that an interrupted move left', async () => {
  const { files } = device.context;
  await addUncleanedVideo(device, child);
  await interruptMove();

  await deleteAllData(device.context, { confirmationText: 'DELETE' });

  expect(await files.listDirectory(files.getDocumentUri(VIDEO_CLEANING_DIRECTORY))).toEqual([]);
});

test('keeps a video that cannot be parsed', async () => {
  const { media } = await addUncleanedVideo(device, child, { bytes: readTruncatedVideo() });
  const expectedHash = await getFileHash(device, media[0].localPath);

  await cleanAllVideos(device.context);

  expect(await getFileHash(device, media[0].localPath)).toBe(expectedHash);
});

test('cleans a video before it is shared', async () => {
  const { files, sharing } = device.adapters;
  const memory = await addUncleanedVideo(device, child);

  await shareMediaItem(device.context, { memoryId: memory.id, itemId: memory.media[0].id });

  expect(await files.readText(sharing.sharedFiles[0].uri)).not.toContain(LOCATION);
});

test.each(['json', 'html'])('cleans a video before it is exported as %s', async (format) => {
  await addUncleanedVideo(device, child);

  expect(await readExportedText(device, { format })).not.toContain(LOCATION);
});

test('cleans a video before it is uploaded', async () => {
  const scenario = await startOwnerScenario();
  await addUncleanedVideo(scenario.phone, scenario.child);
  const sendRequest = jest.spyOn(scenario.phone.adapters.network, 'sendRequest');

  await syncDevice(scenario.phone);

  const sentText = sendRequest.mock.calls.map(([, { body }]) => Buffer.from(body ?? '')).join();
  expect(sentText).toContain('mdat');
  expect(sentText).not.toContain(LOCATION);
});

test('cleans a restored video that has no checksum', async () => {
  const memory = await addUncleanedVideo(device, child);
  const file = `media/2026/2026-06-17_${memory.media[0].remoteKey}.mp4`;
  const archiveUri = await editArchive(device, await exportArchive(device), (directory) => {
    writeFileSync(`${directory}/${file}`, readSampleVideo('location.mov'), { flag: 'r+' });
    editManifestText(directory, (text) => text.replace(/"checksum": "\w+",/, ''));
  });

  const newPhone = await restoreOnNewPhone(archiveUri);

  expect(await hasStoredLocation(newPhone, await findMemory(newPhone, memory))).toBe(false);
});

test('restores a video that cannot be parsed, with a warning', async () => {
  const memory = await addUncleanedVideo(device, child, { bytes: readTruncatedVideo() });

  const newPhone = await restoreOnNewPhone(await exportArchive(device));

  expect(await hasVideoWarning(newPhone.context, await findMemory(newPhone, memory))).toBe(true);
});

import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { saveChild } from '../../../src/services/children/children.js';
import {
  commitDraft,
  discardDraft,
  openDraft,
  saveDraft,
} from '../../../src/services/composer/drafts.js';
import { deleteReleasedFiles } from '../../../src/services/media/files.js';
import { importAsset } from '../../../src/services/media/importing.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { LOCATION, readSampleVideo } from '../../fakes/media/sampleVideos.js';
import { createDeviceWithChild } from '../../support/device.js';
import { listSavedMemories } from '../../support/features/composer.js';
import { addMemory, createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { listStoredFiles } from '../../support/storage.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild({ plan: 'free' }));
});

async function openEditDraft(memory, changes) {
  const draft = await openDraft(device.context, { memoryId: memory.id });
  const editedDraft = { ...draft, memory: { ...draft.memory, ...changes } };
  await saveDraft(device.context, editedDraft);
  return editedDraft;
}

test('finds a stored file after the cache is cleared and the document directory moves', async () => {
  const { files } = device.adapters;
  await addMemory(device, child, { kind: 'video' });

  device.disk.clearCache();
  device.disk.relocateDocumentDirectory();

  const [{ media }] = await listSavedMemories(device, child);
  expect(await files.getFileSize(files.getDocumentUri(media[0].localPath))).toBe(media[0].bytes);
});

test('limits a photo to about 16 million pixels', async () => {
  const asset = createPhotoAsset(device, { width: 6000, height: 8000 });

  expect(await importAsset(device.context, asset)).toMatchObject({ width: 3547, height: 4730 });
});

test('keeps every pixel of a long screenshot', async () => {
  const asset = createPhotoAsset(device, { width: 1080, height: 11_000 });

  expect(await importAsset(device.context, asset)).toMatchObject({ width: 1080, height: 11_000 });
});

test('makes the thumbnail of a long screenshot 720 pixels wide', async () => {
  const encodeJpeg = jest.spyOn(device.adapters.mediaProcessor, 'encodeJpeg');

  await importAsset(device.context, createPhotoAsset(device, { width: 1080, height: 11_000 }));

  expect(await encodeJpeg.mock.results.at(-1).value).toMatchObject({ width: 720, height: 7333 });
});

test('stores a video without its location', async () => {
  const { files } = device.adapters;
  const bytes = readSampleVideo('location.mov');

  const { localPath } = await importAsset(device.context, createVideoAsset(device, { bytes }));

  expect(await files.readText(files.getDocumentUri(localPath))).not.toContain(LOCATION);
});

test('leaves no file after a video is rejected', async () => {
  const asset = createVideoAsset(device, { durationSec: 200 });

  await expect(importAsset(device.context, asset)).rejects.toMatchObject({
    code: 'limit_exceeded',
  });

  expect(await listStoredFiles(device)).toEqual([]);
});

test('deletes the files of a photo that an edit removes', async () => {
  const memory = await addMemory(device, child, { kind: 'photo' });

  await commitDraft(device.context, await openEditDraft(memory, { kind: 'text', media: [] }));

  expect(await listStoredFiles(device)).toEqual([]);
});

test.each([
  ['saved', commitDraft],
  ['discarded', discardDraft],
])(
  'keeps the photo and its thumbnail when an edit of the title is %s',
  async (outcome, closeDraft) => {
    const memory = await addMemory(device, child, { kind: 'photo' });

    await closeDraft(device.context, await openEditDraft(memory, { title: 'Edited' }));

    expect(await listStoredFiles(device)).toHaveLength(2);
  },
);

test('keeps the files of a memory in Recently deleted', async () => {
  const memory = await addMemory(device, child, { kind: 'photo' });

  await deleteMemory(device.context, memory.id);
  await deleteReleasedFiles(device.context);

  expect(await listStoredFiles(device)).toHaveLength(2);
});

test('deletes every file of a deleted child', async () => {
  await saveChild(device.context, { ...child, avatarAsset: createPhotoAsset(device) });
  await addMemory(device, child, { kind: 'voice' });

  await deleteChild(device.context, { id: child.id, confirmationText: 'Mira' });

  expect(await listStoredFiles(device)).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import { readTruncatedVideo } from '../../fakes/media/sampleVideos.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  listSavedMemories,
  openComposer,
  pickFromLibrary,
  submitComposer,
} from '../../support/features/composer.js';
import {
  choosePhotos,
  createDatedAssets,
  finishImport,
  importAssets,
  pickAssets,
} from '../../support/features/photoImport.js';
import { addChild, createUnreadableAsset, createVideoAsset } from '../../support/fixtures.js';
import { createSyncedDevice } from '../../support/sync.js';
import { setPhoneTimeZone } from '../../support/timeZone.js';
import { pressButton } from '../../support/userActions.js';

const IPHONE_VIDEO = { fileName: 'IMG_0001.MOV', creationDate: '2026-05-03T18:30:00-0700' };

let device;
let child;

beforeEach(() => setPhoneTimeZone('America/Los_Angeles'));

function createIphoneVideo(fields) {
  return createVideoAsset(device, { ...IPHONE_VIDEO, ...fields });
}

describe('with Premium', () => {
  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild());
  });

  test.each([
    ['its creation date', { ...IPHONE_VIDEO, createdAt: '2026-06-01T12:00:00Z' }],
    ['its UTC time', { fileName: '2026-06-01.mp4', createdAt: '2026-05-04T01:30:00Z' }],
    ['its file name', { fileName: 'PXL_20260504_013000123.mp4' }],
  ])('the import dates a video by %s', async (description, fields) => {
    await importAssets(device, child, [createVideoAsset(device, fields)]);

    expect(await listSavedMemories(device, child)).toMatchObject([
      { kind: 'video', date: '2026-05-03' },
    ]);
  });

  test('the Composer dates a picked video by its creation date', async () => {
    await openComposer(device);

    await pickFromLibrary(device, [createIphoneVideo()]);
    await screen.findByRole('button', { name: /May 3, 2026/ });
    await submitComposer();

    expect(await listSavedMemories(device, child)).toMatchObject([{ date: '2026-05-03' }]);
  });

  test('a video with a zero time needs a date', async () => {
    const photos = await pickAssets(device, child, [createVideoAsset(device)]);

    expect(photos).toMatchObject([{ status: 'undated', date: null }]);
  });

  test('a video that cannot be read or cleaned does not stop the pick', async () => {
    const photos = await pickAssets(device, child, [
      createUnreadableAsset(device, 'video'),
      createVideoAsset(device, { bytes: readTruncatedVideo() }),
      createIphoneVideo(),
    ]);

    expect(photos.map((photo) => photo.status)).toEqual(['unreadable', 'unreadable', 'selected']);
  });

  test('a grouped day holds its photos and videos in one occasion', async () => {
    const video = createVideoAsset(device, { fileName: 'VID-20250903-WA1.mp4' });

    await importAssets(device, child, [...createDatedAssets(device, 1), video], {
      isGrouped: true,
    });

    expect(await listSavedMemories(device, child)).toMatchObject([
      { kind: 'occasion', media: [{ type: 'photo' }, { type: 'video' }] },
    ]);
  });

  test("the import deletes the review's thumbnail", async () => {
    const { photos } = await importAssets(device, child, [createIphoneVideo()]);

    expect(await device.adapters.files.getFileSize(photos[0].asset.thumbnail.uri)).toBeNull();
  });

  test('the import names a video above 3 minutes', async () => {
    await choosePhotos(device, [createIphoneVideo({ durationSec: 200 })]);

    expect(
      await screen.findByText(
        '1 video is longer than 3 minutes and is left out: IMG_0001.MOV · May 3, 2026 · 3:20',
      ),
    ).toBeOnTheScreen();
  });
});

describe('on the free plan, with a video of 25 seconds and one of 20', () => {
  beforeEach(async () => {
    device = await createSyncedDevice(await startApiServer(), 'owner@example.test');
    child = await addChild(device);
    await choosePhotos(device, [
      createIphoneVideo({ durationSec: 25 }),
      createIphoneVideo({ durationSec: 20, fileName: 'IMG_0002.MOV' }),
    ]);
  });

  test('the import saves the shorter one and names the longer one', async () => {
    await finishImport();

    expect(screen.getByText(/20 seconds and is left out: IMG_0001\.MOV/)).toBeOnTheScreen();
    expect(await listSavedMemories(device, child)).toMatchObject([
      { media: [{ durationSec: 20 }] },
    ]);
  });

  test('a purchase during the review admits the longer one', async () => {
    await pressButton('Longer videos with Premium');
    await pressButton(/^Monthly/);

    expect(await screen.findByText('Import 2 videos')).toBeOnTheScreen();
  });
});

import '../nativeMocks/install.js';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { files } from '../../../../src/adapters/files.js';
import { mediaPicker } from '../../../../src/adapters/media/mediaPicker.js';
import { createDirectories, deleteDirectories } from '../nativeMocks/fileSystem.js';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

const EXIF = { DateTimeOriginal: '2025:12:18 20:00:00' };
const PICKED_PHOTO = {
  type: 'image',
  uri: 'file:///a.heic',
  mimeType: 'image/heic',
  fileName: 'IMG_1.heic',
  exif: EXIF,
  duration: null,
};
const PICKED_VIDEO = { type: 'video', uri: 'file:///b.mp4', duration: 20030 };
const PICK_OPTIONS = { types: ['photo', 'video'], selectionLimit: 0 };

test('a picked photo keeps its EXIF and file name', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [PICKED_PHOTO] });

  expect(await mediaPicker.pickAssets(PICK_OPTIONS)).toEqual([
    {
      type: 'photo',
      uri: 'file:///a.heic',
      contentType: 'image/heic',
      fileName: 'IMG_1.heic',
      exif: EXIF,
      durationSec: null,
    },
  ]);
});

test('a picked video has its duration in seconds', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [PICKED_VIDEO] });

  expect(await mediaPicker.pickAssets(PICK_OPTIONS)).toEqual([
    {
      type: 'video',
      uri: 'file:///b.mp4',
      contentType: 'video/mp4',
      fileName: null,
      exif: null,
      durationSec: 20.03,
    },
  ]);
});

test('a cancelled pick returns no assets', async () => {
  expect(await mediaPicker.pickAssets(PICK_OPTIONS)).toEqual([]);
});

test('pickAssets requests EXIF and iCloud downloads for the given types', async () => {
  await mediaPicker.pickAssets(PICK_OPTIONS);

  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { mediaTypes: ['images', 'videos'], exif: true, shouldDownloadFromNetwork: true },
  ]);
});

test.each([
  [0, true],
  [1, false],
  [20, true],
])('selectionLimit %i sets allowsMultipleSelection to %p', async (selectionLimit, expected) => {
  await mediaPicker.pickAssets({ types: ['photo'], selectionLimit });

  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { selectionLimit, allowsMultipleSelection: expected },
  ]);
});

test('capturePhoto returns the photo', async () => {
  launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets: [PICKED_PHOTO] });

  expect(await mediaPicker.capturePhoto()).toMatchObject([
    { type: 'photo', uri: 'file:///a.heic' },
  ]);
});

test('getPendingAssets returns a pick that outlived the activity', async () => {
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [PICKED_VIDEO] });

  expect(await mediaPicker.getPendingAssets()).toMatchObject([{ uri: 'file:///b.mp4' }]);
});

test.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
  'getPendingAssets returns no assets for the result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValueOnce(result);

    expect(await mediaPicker.getPendingAssets()).toEqual([]);
  },
);

describe('a second pick before the first has settled', () => {
  test.each([
    ['android', { status: 'rejected', reason: { code: 'picker_busy' } }],
    ['ios', { status: 'fulfilled' }],
  ])('on %s settles as %j', async (platform, expectedResult) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const [, result] = await Promise.allSettled([
      mediaPicker.pickAssets(PICK_OPTIONS),
      mediaPicker.pickAssets(PICK_OPTIONS),
    ]);

    expect(result).toMatchObject(expectedResult);
  });
});

describe('listCachedPhotos', () => {
  beforeEach(createDirectories);
  afterEach(deleteDirectories);

  test("returns the JPEG files in the picker's cache directory", async () => {
    const photoUri = files.getCacheUri('ImagePicker/a.jpeg');
    await files.writeText(photoUri, 'photo');
    await files.writeText(files.getCacheUri('ImagePicker/b.mp4'), 'video');

    expect(await mediaPicker.listCachedPhotos()).toMatchObject([
      { type: 'photo', uri: photoUri, contentType: 'image/jpeg' },
    ]);
  });
});

import { EventEmitter } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { mediaProcessor } from '../../../../src/adapters/media/mediaProcessor.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.useFakeTimers();

const OPTIONS = { maxDimension: 1000, quality: 0.8 };
const retainedObjects = new Set();

beforeEach(() => retainedObjects.clear());

function createSharedObject(properties) {
  const object = Object.assign(new EventEmitter(), properties, {
    release: () => retainedObjects.delete(object),
  });
  retainedObjects.add(object);
  return object;
}

function mockImage(originalSize) {
  let size = originalSize;
  const context = createSharedObject({
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = {
        width: width ?? Math.trunc(size.width * scale),
        height: height ?? Math.trunc(size.height * scale),
      };
    },
    async renderAsync() {
      const renderedSize = size;
      const saveAsync = async ({ format }) => ({
        ...renderedSize,
        uri: `file:///output.${format}`,
      });
      return createSharedObject({ ...renderedSize, saveAsync });
    },
  });
  ImageManipulator.manipulate.mockImplementation((source) => {
    if (!source) throw new Error('source is neither a URL nor an image reference');
    return context;
  });
  return context;
}

/** As on iOS, the player returns no frames before it has emitted the event. */
function mockVideo(eventName, event) {
  const player = createSharedObject({ generateThumbnailsAsync: async () => [] });
  createVideoPlayer.mockImplementation(() => {
    Promise.resolve().then(() => {
      player.generateThumbnailsAsync = async () => [createSharedObject({})];
      player.emit(eventName, event);
    });
    return player;
  });
}

describe('encodeJpeg', () => {
  test.each([
    [4000, 3000, 1000, 750],
    [3000, 4000, 750, 1000],
    [8, 12, 8, 12],
    [4000, 2, 1000, 1],
  ])('stores %i by %i as %i by %i', async (width, height, expectedWidth, expectedHeight) => {
    mockImage({ width, height });

    const jpeg = await mediaProcessor.encodeJpeg('file:///a.heic', OPTIONS);

    expect(jpeg).toEqual({
      uri: 'file:///output.jpeg',
      width: expectedWidth,
      height: expectedHeight,
    });
  });

  test('releases every native object', async () => {
    mockImage({ width: 4000, height: 3000 });

    await mediaProcessor.encodeJpeg('file:///a.heic', OPTIONS);

    expect(retainedObjects.size).toBe(0);
  });

  test('rejects an unreadable image', async () => {
    mockImage({}).renderAsync = () => Promise.reject(new Error('Could not load the image'));

    await expect(mediaProcessor.encodeJpeg('file:///a.txt', OPTIONS)).rejects.toThrow(
      'Could not load the image',
    );
  });
});

test('encodePng returns a scaled PNG', async () => {
  mockImage({ width: 4000, height: 3000 });

  const png = await mediaProcessor.encodePng('file:///a.webp', { maxDimension: 256 });

  expect(png).toEqual({ uri: 'file:///output.png', width: 256, height: 192 });
});

describe('inspectVideo', () => {
  test('returns the duration and a scaled thumbnail', async () => {
    mockVideo('sourceLoad', { duration: 20.03 });
    mockImage({ width: 2000, height: 1000 });

    expect(await mediaProcessor.inspectVideo('file:///a.mov', OPTIONS)).toEqual({
      durationSec: 20.03,
      thumbnail: { uri: 'file:///output.jpeg', width: 1000, height: 500 },
    });
  });

  test('releases every native object', async () => {
    mockVideo('sourceLoad', { duration: 5 });
    mockImage({ width: 2000, height: 1000 });

    await mediaProcessor.inspectVideo('file:///a.mov', OPTIONS);

    expect(retainedObjects.size).toBe(0);
  });

  test('rejects a video that fails to load', async () => {
    mockVideo('statusChange', { status: 'error', error: { message: 'Cannot Open' } });

    await expect(mediaProcessor.inspectVideo('file:///a.mov', OPTIONS)).rejects.toThrow(
      'Cannot Open',
    );
  });

  test.each([NaN, -1])('rejects the unknown duration %p', async (duration) => {
    mockVideo('sourceLoad', { duration });

    await expect(mediaProcessor.inspectVideo('file:///a.mov', OPTIONS)).rejects.toThrow(
      'is not positive',
    );
  });

  test('rejects a video that never finishes loading', async () => {
    mockVideo('statusChange', { status: 'loading' });

    const inspection = mediaProcessor.inspectVideo('file:///a.mov', OPTIONS);
    jest.runAllTimers();

    await expect(inspection).rejects.toMatchObject({ code: 'timeout' });
  });
});

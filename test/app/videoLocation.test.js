import fc from 'fast-check';
import { eraseVideoLocation } from '../../src/services/media/videoLocation.js';
import { buildBox, buildBoxHeader } from '../fakes/mediaFiles.js';

const LOCATION = Buffer.from('+59.3293+018.0686/');
const ZEROS = Buffer.alloc(LOCATION.length);
const FILE_TYPE_BOX = buildBox('ftyp', Buffer.from('isom'));
const MEDIA_DATA_BOX = buildBox('mdat', Buffer.from('frames that spell udta and meta'));

function buildLargeBox(type, payload) {
  const size = Buffer.alloc(8);
  size.writeBigUInt64BE(BigInt(16 + payload.length));
  return Buffer.concat([buildBoxHeader(1, type), size, payload]);
}

function buildToEndBox(type, payload) {
  return Buffer.concat([buildBoxHeader(0, type), payload]);
}

function buildVideo(...boxes) {
  return Buffer.concat([FILE_TYPE_BOX, MEDIA_DATA_BOX, ...boxes]);
}

/** Runs on a copy of `video`. Writing past its end throws. */
async function eraseLocation(video) {
  const bytes = Buffer.from(video);
  let readByteCount = 0;
  const files = {
    getFileSize: async () => bytes.length,
    async readBytes(_uri, offset, length) {
      readByteCount += length;
      return bytes.subarray(offset, offset + length);
    },
    writeBytes: async (_uri, offset, chunk) => bytes.set(chunk, offset),
  };
  await eraseVideoLocation(files, 'file:///video.mp4');
  return { bytes, readByteCount };
}

test.each([
  ['udta', ['moov']],
  ['meta', ['moov']],
  ['uuid', ['moov']],
  ['udta', ['moov', 'trak']],
  ['meta', ['moov', 'trak']],
  ['meta', ['moov', 'trak', 'mdia']],
  ['uuid', []],
  ['meta', []],
  ['free', []],
])('replaces %s in %j with a zero-filled free box', async (type, containerTypes) => {
  const nestBox = (box) =>
    containerTypes.reduceRight((child, containerType) => buildBox(containerType, child), box);

  const { bytes } = await eraseLocation(buildVideo(nestBox(buildBox(type, LOCATION))));

  expect(bytes).toEqual(buildVideo(nestBox(buildBox('free', ZEROS))));
});

test('erases every track and keeps the boxes around the metadata', async () => {
  const buildMovie = (metadata) => {
    const track = buildBox('trak', buildBox('tkhd', Buffer.from('matrix')), metadata);
    return buildVideo(buildBox('moov', track, metadata, track));
  };

  const { bytes } = await eraseLocation(buildMovie(buildBox('udta', LOCATION)));

  expect(bytes).toEqual(buildMovie(buildBox('free', ZEROS)));
});

test.each([
  ['64-bit', buildLargeBox],
  ['to-end', buildToEndBox],
])('reads %s box sizes', async (_description, buildSizedBox) => {
  const video = buildVideo(buildSizedBox('moov', buildSizedBox('udta', LOCATION)));

  const { bytes } = await eraseLocation(video);

  expect(bytes).toEqual(buildVideo(buildSizedBox('moov', buildSizedBox('free', ZEROS))));
});

test.each([
  ['without an ftyp box', buildBox('moov', buildBox('udta', LOCATION))],
  ['with a 4-byte terminator', buildBox('moov', buildBox('udta', LOCATION), Buffer.alloc(4))],
  ['with a trailer', buildVideo(buildBox('meta', LOCATION), Buffer.from('vendor trailer'))],
  ['with 1 MB of metadata', buildVideo(buildBox('uuid', Buffer.alloc(1e6, 1), LOCATION))],
])('erases the location of a file %s', async (_description, video) => {
  const { bytes } = await eraseLocation(video);

  expect(bytes.includes(LOCATION)).toBe(false);
});

test('reads only the box headers', async () => {
  const { readByteCount } = await eraseLocation(buildVideo(buildBox('mdat', Buffer.alloc(1e6))));

  expect(readByteCount).toBeLessThan(100);
});

test.each([
  ['a WebM file', Buffer.concat([Buffer.from('1a45dfa39f428681', 'hex'), LOCATION])],
  ['an empty file', Buffer.alloc(0)],
  ['a file of 3 bytes', Buffer.from('abc')],
  [
    'the data after an oversized top-level box',
    buildVideo(buildBoxHeader(1e6, 'free'), MEDIA_DATA_BOX),
  ],
])('leaves %s unchanged', async (_description, video) => {
  const { bytes } = await eraseLocation(video);

  expect(bytes).toEqual(video);
});

test.each([1, 7, 1e6])('rejects a box of invalid size %i inside moov', async (size) => {
  const video = buildVideo(buildBox('moov', buildBoxHeader(size, 'udta'), LOCATION));

  await expect(eraseLocation(video)).rejects.toThrow('does not fit in its moov box');
});

test('rejects a file with more than 50,000 boxes', async () => {
  const video = buildVideo(Buffer.alloc(8 * 50_000, buildBox('wide')));

  await expect(eraseLocation(video)).rejects.toThrow('boxCount exceeds the maximum 50000');
});

test('any corrupt byte ends in success or in the malformed-box error', async () => {
  const video = buildVideo(buildBox('moov', buildLargeBox('trak', buildBox('udta', LOCATION))));
  const property = fc.asyncProperty(fc.nat(video.length - 1), fc.nat(255), async (index, value) => {
    const corruptVideo = Buffer.from(video).fill(value, index, index + 1);

    const outcome = await eraseLocation(corruptVideo).then(
      () => 'success',
      (error) => error.message,
    );

    expect(outcome).toMatch(/^success$|does not fit/);
  });

  await fc.assert(property, { seed: 20240229, numRuns: 1000 });
});

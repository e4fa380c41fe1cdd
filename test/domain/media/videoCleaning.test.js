import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanVideo, isVideoClean } from '@minnebo/domain/media/video/cleanVideo.js';
import { haveSameSamples } from '@minnebo/domain/media/video/compareSamples.js';
import {
  buildMovie,
  buildTrack,
  encodeFields,
  PAYLOAD_OFFSET,
} from '../../fakes/media/mp4Boxes.js';
import { LOCATION, readSampleVideo } from '../../fakes/media/sampleVideos.js';
import { cleanBytes, createMemoryFile, VIDEO_TRACK } from './videoFiles.js';

for (const fileName of ['location.mov', 'fragmented.mp4']) {
  const video = readSampleVideo(fileName);

  test(`erases the location of ${fileName}`, async () => {
    const bytes = await cleanBytes(video);

    assert.deepEqual([video.includes(LOCATION), bytes.includes(LOCATION)], [true, false]);
  });

  test(`erases the creation time of ${fileName}`, async () => {
    const time = encodeFields((Date.UTC(2026, 4, 4, 12) - Date.UTC(1904, 0)) / 1000);

    const bytes = await cleanBytes(video);

    assert.deepEqual([video.includes(time), bytes.includes(time)], [true, false]);
  });

  test(`keeps the samples of ${fileName}`, async () => {
    const bytes = await cleanBytes(video);

    assert.equal(await haveSameSamples(createMemoryFile(video), createMemoryFile(bytes)), true);
  });

  test(`cleaning ${fileName} again writes nothing`, async () => {
    const file = createMemoryFile(await cleanBytes(video));

    await cleanVideo(file);

    assert.equal(file.writeCount, 0);
  });

  test(`isVideoClean accepts ${fileName} only after cleaning`, async () => {
    assert.equal(await isVideoClean(createMemoryFile(video)), false);
    assert.equal(await isVideoClean(createMemoryFile(await cleanBytes(video))), true);
  });
}

test('keeps the rotation', async () => {
  const quarterTurnMatrix = encodeFields(0, -0x10000, 0, 0x10000, 0, 0);

  const bytes = await cleanBytes(readSampleVideo('location.mov'));

  assert.equal(bytes.includes(quarterTurnMatrix), true);
});

/** Returns a file with 16 unused bytes after each chunk. */
function createInterleavedFile({ chunkCount, chunkBytes }) {
  const chunks = Array.from({ length: chunkCount }, (_, index) => ({
    offset: PAYLOAD_OFFSET + index * chunkBytes,
    sampleSizes: [chunkBytes - 16],
  }));
  const payload = Buffer.alloc(chunkCount * chunkBytes, 1);
  return createMemoryFile(buildMovie(payload, buildTrack({ chunks })));
}

test('zeroes 5,400 nearby ranges with one write per MiB', async () => {
  const file = createInterleavedFile({ chunkCount: 5400, chunkBytes: 1024 });

  await cleanVideo(file);

  assert.equal(file.writeCount, 6);
});

test('does not read the samples between distant ranges', async () => {
  const file = createInterleavedFile({ chunkCount: 20, chunkBytes: 1024 ** 2 });

  await cleanVideo(file);

  assert.ok(file.readByteCount < 100_000, `readByteCount is ${file.readByteCount}`);
});

test('zeroes a range that is longer than one write', async () => {
  const buildPaddedMovie = (value) => buildMovie(['FRAME', Buffer.alloc(3e6, value)], VIDEO_TRACK);

  const bytes = await cleanBytes(buildPaddedMovie(1));

  assert.equal(bytes.equals(buildPaddedMovie(0)), true);
});

const SHORTER_TRACK = buildTrack({ chunks: [{ offset: PAYLOAD_OFFSET, sampleSizes: [4] }] });

for (const [description, movie, expected] of [
  ['unused bytes', buildMovie('FRAMEyy', VIDEO_TRACK), true],
  ['the first byte of a sample', buildMovie('fRAMExx', VIDEO_TRACK), false],
  ['the last byte of a sample', buildMovie('FRAMexx', VIDEO_TRACK), false],
  ['a sample size', buildMovie('FRAMExx', SHORTER_TRACK), false],
]) {
  test(`haveSameSamples returns ${expected} for files that differ in ${description}`, async () => {
    const original = createMemoryFile(buildMovie('FRAMExx', VIDEO_TRACK));

    assert.equal(await haveSameSamples(original, createMemoryFile(movie)), expected);
  });
}

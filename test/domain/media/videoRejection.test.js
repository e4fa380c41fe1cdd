import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanVideo, isVideoClean } from '@minnebo/domain/media/video/cleanVideo.js';
import { haveSameSamples } from '@minnebo/domain/media/video/compareSamples.js';
import fc from 'fast-check';
import { buildBox, buildMovie, buildTrack, encodeFields } from '../../fakes/media/mp4Boxes.js';
import { LOCATION, readSampleVideo } from '../../fakes/media/sampleVideos.js';
import { createMemoryFile, FRAME_CHUNKS, VIDEO_TRACK } from './videoFiles.js';

const MOVIE = buildMovie('FRAME', buildBox('udta', LOCATION), VIDEO_TRACK);
const MAX_UINT32 = 2 ** 32 - 1;

function buildMovieWithTrack(options) {
  const track = buildTrack({ chunks: FRAME_CHUNKS, ...options });
  return buildMovie('FRAME', buildBox('udta', LOCATION), track);
}

const EXTERNAL_REFERENCE = buildBox('dinf', buildBox('dref', 0, 1, buildBox('url ', 0, 'a.mov')));
const OVERSTATED_TABLES = {
  stsc: buildBox('stsc', 0, 1, [1, MAX_UINT32, 1]),
  stsz: buildBox('stsz', 0, 0, MAX_UINT32, 5),
};

for (const [description, content, message] of [
  ['a WebM file', encodeFields(0x1a45dfa3, 0x9f428681, LOCATION), /has 0 moov/],
  ['an empty file', '', /has 0 moov/],
  ['a truncated file', MOVIE.subarray(0, -1), /has 0 moov/],
  ['two moov boxes', encodeFields(MOVIE, buildBox('moov')), /has 2 moov/],
  ['an oversized child box', buildMovie('FRAME', VIDEO_TRACK, 99, 'udta'), /does not fit in moov/],
  ['a compressed moov box', buildMovie('FRAME', buildBox('cmov')), /no video samples/],
  ['a file with only audio', buildMovieWithTrack({ handler: 'soun' }), /no video samples/],
  ['a sample that runs past mdat', buildMovie('FRAM', VIDEO_TRACK), /outside mdat/],
  [
    'samples in another file',
    buildMovieWithTrack({ extraBoxes: { minf: EXTERNAL_REFERENCE } }),
    /in another file/,
  ],
  [
    'a sample without a chunk',
    buildMovieWithTrack({ tables: { stsz: buildBox('stsz', 0, 0, 2, [2, 3]) } }),
    /sampleIndex 1 is in no chunk/,
  ],
  [
    'a chunk without a sample count',
    buildMovieWithTrack({ tables: { stsc: buildBox('stsc', 0, 0) } }),
    /stsc has no entry/,
  ],
  [
    'four billion chunks',
    buildMovieWithTrack({ tables: { stco: buildBox('stco', 0, MAX_UINT32) } }),
    /entryCount 4294967295 exceeds/,
  ],
  ['four billion samples', buildMovieWithTrack({ tables: OVERSTATED_TABLES }), /outside stsz/],
  ['200,001 boxes', Buffer.alloc(8 * 200_001, buildBox('wide')), /boxCount exceeds/],
  ['a moov box above 16 MiB', buildMovie('', Buffer.alloc(16 * 1024 ** 2)), /loadedBytes exceeds/],
]) {
  test(`rejects ${description} without writing`, async () => {
    const file = createMemoryFile(content);

    await assert.rejects(cleanVideo(file), { code: 'video_unsupported', message });

    assert.equal(file.writeCount, 0);
  });
}

for (const fileName of ['location.mov', 'fragmented.mp4']) {
  test(`${fileName} with any corrupt byte is rejected, or ends clean with its samples`, async () => {
    const video = readSampleVideo(fileName);
    const property = fc.asyncProperty(
      fc.nat(video.length - 1),
      fc.nat(255),
      async (index, value) => {
        const corruptVideo = Buffer.from(video).fill(value, index, index + 1);
        const file = createMemoryFile(corruptVideo);

        const error = await cleanVideo(file).catch((caughtError) => caughtError);

        if (error) return error.code === 'video_unsupported' && file.writeCount === 0;
        return (await isVideoClean(file)) && haveSameSamples(createMemoryFile(corruptVideo), file);
      },
    );

    await fc.assert(property, { seed: 20240229, numRuns: 3000 });
  });
}

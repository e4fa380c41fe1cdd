import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { readCreationTime } from '@minnebo/domain/media/video/creationTime.js';
import { buildCreationDateBoxes, buildMovieHeader } from '../../fakes/media/mediaFiles.js';
import { buildBox, buildMovie } from '../../fakes/media/mp4Boxes.js';
import { readSampleVideo } from '../../fakes/media/sampleVideos.js';
import { setTimeZone } from '../timeZones.js';
import { cleanBytes, createMemoryFile, VIDEO_TRACK } from './videoFiles.js';

const NOW = new Date('2026-06-17T12:00:00Z');
const HEADER = buildMovieHeader({ createdAt: '2026-05-04T01:30:00Z' });
const HEADER_TIME_IN_LOS_ANGELES = '2026-05-03T18:30:00';
const STOCKHOLM_DATE = '2026-04-01T07:15:00+0200';

beforeEach((testContext) => setTimeZone(testContext, 'America/Los_Angeles'));

function readTime(bytes) {
  return readCreationTime(createMemoryFile(bytes), NOW);
}

function buildVideo(...boxes) {
  return buildMovie('FRAME', VIDEO_TRACK, ...boxes);
}

const LOCAL_DATE_BOXES = {
  'moov/meta': buildBox('meta', buildCreationDateBoxes(STOCKHOLM_DATE)),
  'moov/udta/meta': buildBox('udta', buildBox('meta', 0, buildCreationDateBoxes(STOCKHOLM_DATE))),
  'moov/udta/©day': buildBox('udta', buildBox('©day', 0x001815c7, STOCKHOLM_DATE)),
  'moov/udta/date': buildBox('udta', buildBox('date', STOCKHOLM_DATE)),
};

for (const [path, box] of Object.entries(LOCAL_DATE_BOXES)) {
  test(`prefers the wall-clock time in ${path} to the movie header`, async () => {
    assert.equal(await readTime(buildVideo(HEADER, box)), '2026-04-01T07:15:00');
  });
}

test("converts a creation date in UTC to the device's time zone", async () => {
  const meta = buildBox('meta', buildCreationDateBoxes('2026-04-01T05:15:00.000000Z'));

  assert.equal(await readTime(buildVideo(HEADER, meta)), '2026-03-31T22:15:00');
});

test("converts the movie header's time to the device's time zone", async () => {
  assert.equal(await readTime(buildVideo(HEADER)), HEADER_TIME_IN_LOS_ANGELES);
});

test('reads the 64-bit time of a version 1 movie header', async () => {
  const header = buildBox('mvhd', 0x01000000, 0, 3_860_703_000);

  assert.equal(await readTime(buildVideo(header)), HEADER_TIME_IN_LOS_ANGELES);
});

for (const [description, box] of Object.entries({
  'an implausible creation date': buildBox(
    'meta',
    buildCreationDateBoxes('1970-01-01T01:00:00+0100'),
  ),
  'an impossible creation date': buildBox(
    'meta',
    buildCreationDateBoxes('2026-02-31T10:00:00+0100'),
  ),
  'malformed user data': buildBox('udta', 'This is not a box.'),
})) {
  test(`uses the movie header despite ${description}`, async () => {
    assert.equal(await readTime(buildVideo(HEADER, box)), HEADER_TIME_IN_LOS_ANGELES);
  });
}

for (const date of ['1904-01-01', '1960-05-03', '1970-01-01', '2000-01-01', '2036-01-01']) {
  test(`returns null for a movie header of ${date}`, async () => {
    assert.equal(await readTime(buildVideo(buildMovieHeader({ createdAt: date }))), null);
  });
}

test('returns null for a file that is not a video', async () => {
  assert.equal(await readTime('This is not a media file.'), null);
});

for (const fileName of ['location.mov', 'fragmented.mp4']) {
  test(`reads the time that FFmpeg wrote to ${fileName}`, async () => {
    assert.equal(await readTime(readSampleVideo(fileName)), '2026-05-04T05:00:00');
  });
}

test('finds no time in a cleaned video', async () => {
  const bytes = await cleanBytes(buildVideo(HEADER, ...Object.values(LOCAL_DATE_BOXES)));

  assert.equal(await readTime(bytes), null);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBox,
  buildMovie,
  buildTrack,
  encodeFields,
  FILE_TYPE_BOX,
} from '../../fakes/media/mp4Boxes.js';
import { LOCATION } from '../../fakes/media/sampleVideos.js';
import { buildFreeBox, cleanBytes, FRAME_CHUNKS, VIDEO_TRACK } from './videoFiles.js';

function buildMovieWithBox(containerType, box) {
  const extraBoxes = { root: [], moov: [], [containerType]: box };
  const track = buildTrack({ chunks: FRAME_CHUNKS, extraBoxes });
  return encodeFields(buildMovie('FRAME', track, extraBoxes.moov), extraBoxes.root);
}

for (const [containerType, type] of [
  ['root', 'uuid'],
  ['root', 'meta'],
  ['root', 'free'],
  ['root', 'hoov'],
  ['moov', 'udta'],
  ['moov', 'meta'],
  ['moov', 'gps '],
  ['trak', 'udta'],
  ['trak', 'meta'],
  ['mdia', 'meta'],
  ['minf', 'uuid'],
  ['stbl', 'uuid'],
]) {
  test(`replaces ${type} in ${containerType} with a zero-filled free box`, async () => {
    const box = buildBox(type, LOCATION);

    const bytes = await cleanBytes(buildMovieWithBox(containerType, box));

    assert.deepEqual(bytes, buildMovieWithBox(containerType, buildFreeBox(box)));
  });
}

const HDR_BOXES = ['hvcC', 'colr', 'mdcv', 'dvvC'].map((type) => buildBox(type, 1, 2));

for (const [description, containerType, box] of [
  ['an edit list', 'trak', buildBox('edts', buildBox('elst', 0, 1, 600, 20, 0x10000))],
  ['the clean aperture', 'trak', buildBox('tapt', buildBox('clef', 0, 1920, 1080))],
  ['a reference to a fallback track', 'trak', buildBox('tref', buildBox('fall', 2))],
  ['colour and HDR information', 'stbl', buildBox('stsd', 0, 1, buildBox('hvc1', HDR_BOXES))],
  ['composition offsets', 'stbl', buildBox('ctts', 0, 1, 1, 20)],
]) {
  test(`keeps ${description}`, async () => {
    const movie = buildMovieWithBox(containerType, box);

    assert.deepEqual(await cleanBytes(movie), movie);
  });
}

test('erases a reference to a timecode track', async () => {
  const tref = buildBox('tref', buildBox('tmcd', 2));

  const bytes = await cleanBytes(buildMovieWithBox('trak', tref));

  assert.deepEqual(bytes, buildMovieWithBox('trak', buildFreeBox(tref)));
});

for (const [containerType, type, version, times] of [
  ['moov', 'mvhd', 0, [7, 8]],
  ['moov', 'mvhd', 1, [5, 6, 7, 8]],
  ['mdia', 'mdhd', 0, [7, 8]],
]) {
  test(`zeroes the times of a version ${version} ${type} box`, async () => {
    const buildHeader = (fields) => buildBox(type, version << 24, fields, 600);

    const bytes = await cleanBytes(buildMovieWithBox(containerType, buildHeader(times)));

    assert.deepEqual(bytes, buildMovieWithBox(containerType, buildHeader(times.map(() => 0))));
  });
}

test('zeroes the handler name', async () => {
  const buildNamedMovie = (name) => buildMovie('FRAME', buildTrack({ chunks: FRAME_CHUNKS, name }));

  assert.deepEqual(await cleanBytes(buildNamedMovie('Home')), buildNamedMovie('\0\0\0\0'));
});

for (const [containerType, trailer, expected] of [
  ['root', LOCATION, buildBox('free', Buffer.alloc(10))],
  ['root', '+12.345', Buffer.alloc(7)],
  ['moov', '+12.', Buffer.alloc(4)],
]) {
  test(`zeroes a ${trailer.length}-byte trailer in ${containerType}`, async () => {
    const bytes = await cleanBytes(buildMovieWithBox(containerType, trailer));

    assert.deepEqual(bytes, buildMovieWithBox(containerType, expected));
  });
}

for (const [description, buildSizedBox] of [
  ['64-bit', (type, payload) => encodeFields(1, type, 0, 16 + payload.length, payload)],
  ['to-end', (type, payload) => encodeFields(0, type, payload)],
]) {
  test(`reads ${description} box sizes`, async () => {
    const buildSizedMovie = (type, payload) => {
      const moov = buildSizedBox('moov', encodeFields(VIDEO_TRACK, buildSizedBox(type, payload)));
      return encodeFields(FILE_TYPE_BOX, buildBox('mdat', 'FRAME'), moov);
    };

    const bytes = await cleanBytes(buildSizedMovie('udta', LOCATION));

    assert.deepEqual(bytes, buildSizedMovie('free', Buffer.alloc(18)));
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBox, buildTrack, encodeFields, FILE_TYPE_BOX } from '../../fakes/media/mp4Boxes.js';
import { LOCATION } from '../../fakes/media/sampleVideos.js';
import { cleanBytes, readPayload } from './videoFiles.js';

const [VIDEO_ID, AUDIO_ID, METADATA_ID] = [1, 2, 3];
// Flags of `tfhd`.
const BASE_OFFSET = 0x1;
const DEFAULT_DURATION_AND_SIZE = 0x18;
const BASE_IS_MOOF = 0x20000;
// Flags of `trun`.
const DATA_OFFSET = 0x1;
const SAMPLE_SIZES = 0x200;
const ALL_RUN_FIELDS = 0xf05;

const TREX_SAMPLE_SIZE = 2;
const INITIALIZATION = encodeFields(
  FILE_TYPE_BOX,
  buildBox(
    'moov',
    buildTrack({ id: VIDEO_ID }),
    buildTrack({ id: AUDIO_ID, handler: 'soun' }),
    buildTrack({ id: METADATA_ID, handler: 'meta' }),
    buildBox('mvex', [VIDEO_ID, AUDIO_ID, METADATA_ID].map(buildTrackDefaults)),
  ),
);

function buildTrackDefaults(trackId) {
  return buildBox('trex', 0, trackId, 1, 0, TREX_SAMPLE_SIZE, 0);
}

/** `headerFields` is the payload of `tfhd`, and each of `runs` is that of a `trun` box. */
function buildTraf(headerFields, ...runs) {
  const runBoxes = runs.map((fields) => buildBox('trun', fields));
  return buildBox('traf', buildBox('tfhd', headerFields), runBoxes);
}

function buildSingleSampleTraf(trackId, dataOffset) {
  return buildTraf([BASE_IS_MOOF, trackId], [DATA_OFFSET, 1, dataOffset]);
}

/** `buildChildren` takes the offset of the payload from the start of the `moof` box. */
function buildFragment(payload, buildChildren) {
  const buildMoof = (dataOffset) => buildBox('moof', buildChildren(dataOffset));
  return encodeFields(buildMoof(buildMoof(0).length + 8), buildBox('mdat', payload));
}

function cleanFragments(...fragments) {
  return cleanBytes(encodeFields(INITIALIZATION, fragments));
}

for (const [description, buildChildren] of Object.entries({
  'sizes in trun': (offset) =>
    buildTraf([BASE_IS_MOOF, VIDEO_ID], [DATA_OFFSET | SAMPLE_SIZES, 2, offset + 1, 1, 3]),
  'every optional trun field': (offset) =>
    buildTraf([0, VIDEO_ID], [ALL_RUN_FIELDS, 2, offset + 1, 9, 9, 1, 9, 9, 9, 3, 9, 9]),
  'the default size in tfhd': (offset) =>
    buildTraf([DEFAULT_DURATION_AND_SIZE, VIDEO_ID, 9, 4], [DATA_OFFSET, 1, offset + 1]),
  'the default size in trex': (offset) => buildTraf([0, VIDEO_ID], [DATA_OFFSET, 2, offset + 1]),
  'a run that continues the previous run': (offset) =>
    buildTraf([0, VIDEO_ID], [DATA_OFFSET, 1, offset + 1], [0, 1]),
  'a base offset and a negative data offset': (offset) =>
    buildTraf([BASE_OFFSET, VIDEO_ID, 0, INITIALIZATION.length + offset + 3], [DATA_OFFSET, 2, -2]),
  'a traf that continues the previous traf': (offset) => [
    buildTraf([0, VIDEO_ID], [DATA_OFFSET, 1, offset + 1]),
    buildTraf([0, AUDIO_ID], [0, 1]),
  ],
})) {
  test(`locates the samples of a fragment with ${description}`, async () => {
    const bytes = await cleanFragments(buildFragment('x1234xx', buildChildren));

    assert.equal(readPayload(bytes), '.1234..');
  });
}

const FRAGMENT_WITH_METADATA = buildFragment('VVGPAA', (offset) => [
  buildSingleSampleTraf(VIDEO_ID, offset),
  buildSingleSampleTraf(METADATA_ID, offset + 2),
  buildSingleSampleTraf(AUDIO_ID, offset + 4),
]);

function countOccurrences(bytes, text) {
  return bytes.toString('latin1').split(text).length - 1;
}

test('zeroes the samples of a metadata track in every fragment', async () => {
  const bytes = await cleanFragments(FRAGMENT_WITH_METADATA, FRAGMENT_WITH_METADATA);

  assert.equal(countOccurrences(bytes, 'VV\0\0AA'), 2);
});

test('erases the traf and trex boxes of a metadata track', async () => {
  const bytes = await cleanFragments(FRAGMENT_WITH_METADATA);

  assert.deepEqual([countOccurrences(bytes, 'traf'), countOccurrences(bytes, 'trex')], [2, 2]);
});

test('erases a metadata box inside a fragment', async () => {
  const fragment = buildFragment('VV', (offset) => [
    buildSingleSampleTraf(VIDEO_ID, offset),
    buildBox('meta', LOCATION),
  ]);

  assert.equal((await cleanFragments(fragment)).includes(LOCATION), false);
});

test('rejects a traf that continues the traf of a metadata track', async () => {
  const fragment = buildFragment('GPVV', (offset) => [
    buildSingleSampleTraf(METADATA_ID, offset),
    buildTraf([0, VIDEO_ID], [0, 1]),
  ]);

  await assert.rejects(cleanFragments(fragment), /depends on a metadata track/);
});

test('rejects a fragment of an unknown track', async () => {
  const fragment = buildFragment('VV', (offset) => buildSingleSampleTraf(9, offset));

  await assert.rejects(cleanFragments(fragment), /trackId 9 of a fragment is not in moov/);
});

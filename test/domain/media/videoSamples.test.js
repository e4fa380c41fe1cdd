import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBox, buildMovie, buildTrack, PAYLOAD_OFFSET } from '../../fakes/media/mp4Boxes.js';
import { buildFreeBox, cleanBytes, readPayload, VIDEO_TRACK } from './videoFiles.js';

function createChunk(payloadIndex, ...sampleSizes) {
  return { offset: PAYLOAD_OFFSET + payloadIndex, sampleSizes };
}

test('zeroes the payload before, between and after the samples', async () => {
  const video = buildTrack({ chunks: [createChunk(2, 2, 1), createChunk(10, 2)] });
  const audio = buildTrack({ id: 2, handler: 'soun', chunks: [createChunk(6, 1, 1)] });

  const bytes = await cleanBytes(buildMovie('xxVVVxAAxxVVxxx', video, audio));

  assert.equal(readPayload(bytes), '..VVV.AA..VV...');
});

test('keeps chunks that overlap or are out of order', async () => {
  const chunks = [createChunk(6, 2), createChunk(0, 5), createChunk(1, 2)];

  const bytes = await cleanBytes(buildMovie('VVVVVxVVx', buildTrack({ chunks })));

  assert.equal(readPayload(bytes), 'VVVVV.VV.');
});

for (const handler of ['meta', 'tmcd', 'text', 'sbtl', 'camm']) {
  test(`erases a ${handler} track with its samples`, async () => {
    const track = buildTrack({ id: 2, handler, chunks: [createChunk(5, 4)] });

    const bytes = await cleanBytes(buildMovie('FRAMEGPS5', VIDEO_TRACK, track));

    assert.deepEqual(bytes, buildMovie('FRAME\0\0\0\0', VIDEO_TRACK, buildFreeBox(track)));
  });
}

for (const [description, tables] of [
  ['co64', { stco: buildBox('co64', 0, 2, 0, PAYLOAD_OFFSET, 0, PAYLOAD_OFFSET + 5) }],
  ['a constant sample size', { stsz: buildBox('stsz', 0, 2, 3) }],
  ['4-bit stz2', { stsz: buildBox('stz2', 0, 4, 3, '\x13\x20') }],
  ['16-bit stz2', { stsz: buildBox('stz2', 0, 16, 3, '\0\x01\0\x03\0\x02') }],
  ['an incomplete last chunk', { stsc: buildBox('stsc', 0, 1, [1, 2, 1]) }],
]) {
  test(`locates the samples of a table with ${description}`, async () => {
    const track = buildTrack({ chunks: [createChunk(0, 2, 2), createChunk(5, 2)], tables });

    const bytes = await cleanBytes(buildMovie('VVVVxVVxxx', track));

    assert.equal(readPayload(bytes), 'VVVV.VV...');
  });
}

function buildSoundDescription({ format, version = 0, channelCount = 2, packetFields = [] }) {
  const bitDepth = 16;
  const commonFields = [0, 1, version << 16, 0, (channelCount << 16) + bitDepth, 0, 0];
  return buildBox('stsd', 0, 1, buildBox(format, commonFields, packetFields));
}

function buildMovieWithSound({ constantSize = 1, ...description }) {
  const tables = {
    stsd: buildSoundDescription(description),
    stsz: buildBox('stsz', 0, constantSize, 2),
  };
  const audio = buildTrack({ id: 2, handler: 'soun', chunks: [createChunk(5, 1, 1)], tables });
  return buildMovie('FRAME123456789', VIDEO_TRACK, audio);
}

for (const [sound, expected] of [
  [{ format: 'sowt' }, 'FRAME12345678.'],
  [{ format: 'twos', constantSize: 2 }, 'FRAME12345678.'],
  [{ format: 'ulaw' }, 'FRAME1234.....'],
  [{ format: 'in24', channelCount: 1 }, 'FRAME123456...'],
  [{ format: 'ima4', version: 1, packetFields: [2, 0, 7, 0] }, 'FRAME1234567..'],
  [{ format: 'lpcm', version: 2, packetFields: [0, 0, 0, 0, 0, 0, 0, 3, 1] }, 'FRAME123456...'],
  [{ format: 'samr', constantSize: 2 }, 'FRAME1234.....'],
]) {
  test(`keeps whole packets of constant-size ${sound.format} audio`, async () => {
    assert.equal(readPayload(await cleanBytes(buildMovieWithSound(sound))), expected);
  });
}

test('rejects audio whose packet size is unknown', async () => {
  await assert.rejects(cleanBytes(buildMovieWithSound({ format: 'MAC3' })), {
    code: 'video_unsupported',
    message: 'audio format MAC3 has no known packet size',
  });
});

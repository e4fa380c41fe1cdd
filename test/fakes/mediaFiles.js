import { randomBytes, randomUUID } from 'node:crypto';
import jpeg from 'jpeg-js';
import { buildBox, buildMovie, buildTrack, PAYLOAD_OFFSET } from './mp4Boxes.js';

const MOVIE_HEADER_BYTES = 100;
const TIMESCALE_OFFSET = 12;
const DURATION_OFFSET = 16;
const TIMESCALE = 1000;

/** Returns a grey JPEG. A random comment gives each one its own hash. */
export function buildJpeg({ width, height }) {
  const data = Buffer.alloc(width * height * 4, 160);
  return jpeg.encode({ width, height, data, comments: [randomUUID()] }).data;
}

/** Returns an MP4 file whose only sample is `payloadBytes` of random data. */
export function buildMp4({ durationSec, payloadBytes }) {
  const movieHeader = Buffer.alloc(MOVIE_HEADER_BYTES);
  movieHeader.writeUInt32BE(TIMESCALE, TIMESCALE_OFFSET);
  movieHeader.writeUInt32BE(Math.round(durationSec * TIMESCALE), DURATION_OFFSET);
  const track = buildTrack({ chunks: [{ offset: PAYLOAD_OFFSET, sampleSizes: [payloadBytes] }] });
  return buildMovie(randomBytes(payloadBytes), buildBox('mvhd', movieHeader), track);
}

export function readMp4DurationSec(bytes) {
  const typeOffset = bytes.indexOf('mvhd');
  if (typeOffset === -1) throw new Error('The file has no mvhd box');
  const movieHeader = bytes.subarray(typeOffset + 4);
  return movieHeader.readUInt32BE(DURATION_OFFSET) / movieHeader.readUInt32BE(TIMESCALE_OFFSET);
}

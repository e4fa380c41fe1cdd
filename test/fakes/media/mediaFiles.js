import { randomBytes, randomUUID } from 'node:crypto';
import jpeg from 'jpeg-js';
import { buildBox, buildMovie, buildTrack, PAYLOAD_OFFSET } from './mp4Boxes.js';

const MOVIE_HEADER_BYTES = 100;
const CREATION_TIME_OFFSET = 4;
const TIMESCALE_OFFSET = 12;
const DURATION_OFFSET = 16;
const TIMESCALE = 1000;
const MOVIE_EPOCH = '1904-01-01T00:00:00Z';

/** Returns a grey JPEG. A random comment gives each one its own hash. */
export function buildJpeg({ width, height }) {
  const data = Buffer.alloc(width * height * 4, 160);
  return jpeg.encode({ width, height, data, comments: [randomUUID()] }).data;
}

/**
 * Returns an MP4 file whose only sample is `payloadBytes` of random data. `createdAt` is the movie
 * header's time, and `creationDate` is QuickTime's local one.
 */
export function buildMp4({ durationSec, payloadBytes, createdAt, creationDate }) {
  const header = buildMovieHeader({ durationSec, createdAt });
  const track = buildTrack({ chunks: [{ offset: PAYLOAD_OFFSET, sampleSizes: [payloadBytes] }] });
  const metadata = creationDate ? buildBox('meta', buildCreationDateBoxes(creationDate)) : [];
  return buildMovie(randomBytes(payloadBytes), header, track, metadata);
}

export function buildMovieHeader({ durationSec = 1, createdAt = MOVIE_EPOCH }) {
  const fields = Buffer.alloc(MOVIE_HEADER_BYTES);
  const creationTimeSec = (Date.parse(createdAt) - Date.parse(MOVIE_EPOCH)) / 1000;
  fields.writeUInt32BE(creationTimeSec, CREATION_TIME_OFFSET);
  fields.writeUInt32BE(TIMESCALE, TIMESCALE_OFFSET);
  fields.writeUInt32BE(Math.round(durationSec * TIMESCALE), DURATION_OFFSET);
  return buildBox('mvhd', fields);
}

/** Returns the children of the `meta` box that an iPhone writes. */
export function buildCreationDateBoxes(creationDate) {
  const keys = ['make', 'creationdate'].map((name) =>
    buildBox('mdta', `com.apple.quicktime.${name}`),
  );
  const items = ['Apple', creationDate].map((text, index) =>
    buildBox(index + 1, buildBox('data', 1, 0, text)),
  );
  return [
    buildBox('hdlr', 0, 0, 'mdta', 0, 0, 0),
    buildBox('keys', 0, keys.length, keys),
    buildBox('ilst', items),
  ];
}

export function readMp4DurationSec(bytes) {
  const typeOffset = bytes.indexOf('mvhd');
  if (typeOffset === -1) throw new Error('The file has no mvhd box');
  const movieHeader = bytes.subarray(typeOffset + 4);
  return movieHeader.readUInt32BE(DURATION_OFFSET) / movieHeader.readUInt32BE(TIMESCALE_OFFSET);
}

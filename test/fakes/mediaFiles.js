import { randomBytes, randomUUID } from 'node:crypto';
import jpeg from 'jpeg-js';

const MOVIE_HEADER_BYTES = 100;
const TIMESCALE_OFFSET = 12;
const DURATION_OFFSET = 16;
const TIMESCALE = 1000;

/** Returns a grey JPEG. A random comment gives each one its own hash. */
export function buildJpeg({ width, height }) {
  const data = Buffer.alloc(width * height * 4, 160);
  return jpeg.encode({ width, height, data, comments: [randomUUID()] }).data;
}

/** Returns an MP4 container with a duration and `payloadBytes` of random data, but no tracks. */
export function buildMp4({ durationSec, payloadBytes }) {
  const movieHeader = Buffer.alloc(MOVIE_HEADER_BYTES);
  movieHeader.writeUInt32BE(TIMESCALE, TIMESCALE_OFFSET);
  movieHeader.writeUInt32BE(Math.round(durationSec * TIMESCALE), DURATION_OFFSET);
  return Buffer.concat([
    buildBox('ftyp', Buffer.from('isom\0\0\0\0isom')),
    buildBox('moov', buildBox('mvhd', movieHeader)),
    buildBox('mdat', randomBytes(payloadBytes)),
  ]);
}

export function readMp4DurationSec(bytes) {
  const typeOffset = bytes.indexOf('mvhd');
  if (typeOffset === -1) throw new Error('The file has no mvhd box');
  const movieHeader = bytes.subarray(typeOffset + 4);
  return movieHeader.readUInt32BE(DURATION_OFFSET) / movieHeader.readUInt32BE(TIMESCALE_OFFSET);
}

export function buildBoxHeader(size, type) {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(size);
  header.write(type, 4);
  return header;
}

export function buildBox(type, ...parts) {
  const payload = Buffer.concat(parts);
  return Buffer.concat([buildBoxHeader(8 + payload.length, type), payload]);
}

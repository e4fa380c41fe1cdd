import { cleanVideo } from '@minnebo/domain/media/video/cleanVideo.js';
import { buildBox, buildTrack, PAYLOAD_OFFSET } from '../../fakes/media/mp4Boxes.js';

/** The chunks of a payload that starts with `FRAME`. */
export const FRAME_CHUNKS = [{ offset: PAYLOAD_OFFSET, sampleSizes: [5] }];
export const VIDEO_TRACK = buildTrack({ chunks: FRAME_CHUNKS });

/** Returns a file handle over a copy of `content`. Access past its end throws. */
export function createMemoryFile(content) {
  const bytes = Buffer.from(content);
  const file = {
    bytes,
    size: bytes.length,
    readByteCount: 0,
    writeCount: 0,
    async readBytes(offset, length) {
      if (offset + length > bytes.length) throw new RangeError(`length ${length} is too large`);
      file.readByteCount += length;
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async writeBytes(offset, chunk) {
      file.writeCount += 1;
      bytes.set(chunk, offset);
    },
  };
  return file;
}

export async function cleanBytes(content) {
  const file = createMemoryFile(content);
  await cleanVideo(file);
  return file.bytes;
}

/** Returns the payload of the first `mdat` box as text, with a dot for each zero. */
export function readPayload(bytes) {
  const typeOffset = bytes.indexOf('mdat');
  const end = typeOffset - 4 + bytes.readUInt32BE(typeOffset - 4);
  return bytes.toString('latin1', typeOffset + 4, end).replaceAll('\0', '.');
}

/** Returns the zero-filled `free` box that replaces `box`. */
export function buildFreeBox(box) {
  return buildBox('free', Buffer.alloc(box.length - 8));
}

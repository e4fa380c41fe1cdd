import { createFormatError } from './errors.js';

// MP4, QuickTime and 3GP files are trees of boxes (ISO/IEC 14496-12). A box starts with its 32-bit
// size and a four-character type. Here it is `{ type, start, payloadStart, end }` in file offsets,
// with `children` if it is a container, and the `buffer` that holds it if it is in memory.
export const HEADER_BYTES = 8;
export const TYPE_OFFSET = 4;
// Size 1 means that a 64-bit size follows the type. Size 0 means that the box runs to the end.
const LARGE_SIZE_MARKER = 1;
const LARGE_HEADER_BYTES = 16;
const TO_END_MARKER = 0;

const LOADED_TYPES = ['moov', 'moof', 'mfra', 'sidx'];
const CONTAINER_TYPES_BY_DEPTH = [
  ['moov', 'moof', 'mfra'],
  ['trak', 'mvex', 'traf'],
  ['mdia', 'edts', 'tapt', 'tref'],
  ['minf'],
  ['stbl', 'dinf'],
];

// One read covers a fragment's `moof` box and the header of its `mdat` box.
const READ_AHEAD_BYTES = 64 * 1024;
// These bound the time and memory spent on a corrupt file. Three minutes at 60 frames per second,
// with one fragment per video and audio frame, have 135,000 boxes in 3 MB.
const MAX_BOX_COUNT = 200_000;
const MAX_LOADED_BYTES = 16 * 1024 ** 2;

/**
 * Returns the root of the box tree of `file`, which is `{ size, readBytes(offset, length) }`.
 * Any bytes after the root's last child are a trailer, which players ignore.
 */
export async function readBoxTree(file) {
  const reader = { file, buffer: null, boxCount: 0, loadedBytes: 0 };
  const root = { type: 'root', start: 0, payloadStart: 0, end: file.size, children: [] };
  let offset = 0;
  while (offset + HEADER_BYTES <= root.end) {
    const buffer = await readBuffer(
      reader,
      offset,
      Math.min(offset + LARGE_HEADER_BYTES, root.end),
    );
    const box = parseHeader(reader, buffer, offset, root.end);
    if (!box) break;
    if (LOADED_TYPES.includes(box.type)) await loadBox(reader, box);
    root.children.push(box);
    offset = box.end;
  }
  return root;
}

/** Parses the boxes that start `payloadOffset` bytes into a loaded box, such as those of `stsd`. */
export function parseChildBoxes(parent, payloadOffset, reader = { boxCount: 0 }) {
  const boxes = [];
  let offset = parent.payloadStart + payloadOffset;
  // QuickTime can end a container with four zero bytes.
  while (offset + HEADER_BYTES <= parent.end) {
    const box = parseHeader(reader, parent.buffer, offset, parent.end);
    if (!box) throw createFormatError(`box at offset ${offset} does not fit in ${parent.type}`);
    box.buffer = parent.buffer;
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

export function listBoxes(parent, ...types) {
  return parent.children.filter((box) => types.includes(box.type));
}

/** Returns the only child with one of `types`. Players disagree on which of two applies. */
export function getBox(parent, ...types) {
  const boxes = listBoxes(parent, ...types);
  if (boxes.length === 1) return boxes[0];
  throw createFormatError(`${parent.type} has ${boxes.length} ${types.join(' or ')} boxes`);
}

/** Reads a big-endian unsigned integer from the payload of a loaded box. */
export function readUint(box, payloadOffset, byteCount = 4) {
  const offset = box.payloadStart + payloadOffset;
  if (offset + byteCount <= box.end) return decodeUint(box.buffer, offset, byteCount);
  throw createFormatError(`payloadOffset ${payloadOffset} is outside ${box.type}`);
}

export function readFourCharacterCode(box, payloadOffset) {
  return decodeFourCharacterCode(readUint(box, payloadOffset));
}

/** Returns up to `maxBytes` of the payload of a loaded box, as Latin-1 text. */
export function readText({ buffer, payloadStart, end }, maxBytes) {
  const payload = buffer.bytes.subarray(payloadStart - buffer.start, end - buffer.start);
  return String.fromCharCode(...payload.subarray(0, maxBytes));
}

export function readVersion(box) {
  return readUint(box, 0, 1);
}

export function hasFlag(box, flag) {
  return (readUint(box, 1, 3) & flag) !== 0;
}

async function loadBox(reader, box) {
  reader.loadedBytes += box.end - box.start;
  if (reader.loadedBytes > MAX_LOADED_BYTES) {
    throw createFormatError(`loadedBytes exceeds the maximum ${MAX_LOADED_BYTES}`);
  }
  const { start, bytes } = await readBuffer(reader, box.start, box.end);
  // A copy, so that the box does not keep the samples that were read ahead in memory.
  const boxBytes = new Uint8Array(bytes.subarray(box.start - start, box.end - start));
  box.buffer = { start: box.start, bytes: boxBytes };
  parseDescendants(reader, box, 0);
}

function parseDescendants(reader, box, depth) {
  if (!CONTAINER_TYPES_BY_DEPTH[depth]?.includes(box.type)) return;
  box.children = parseChildBoxes(box, 0, reader);
  for (const child of box.children) parseDescendants(reader, child, depth + 1);
}

/** Returns a buffer that covers `start` to `end`. `start` never decreases between calls. */
async function readBuffer(reader, start, end) {
  const { file, buffer } = reader;
  if (buffer && end <= buffer.start + buffer.bytes.length) return buffer;
  const length = Math.min(end + READ_AHEAD_BYTES, file.size) - start;
  reader.buffer = { start, bytes: await file.readBytes(start, length) };
  return reader.buffer;
}

/** Returns null if the box at `start` is smaller than its header or runs past `parentEnd`. */
function parseHeader(reader, buffer, start, parentEnd) {
  reader.boxCount += 1;
  if (reader.boxCount > MAX_BOX_COUNT) {
    throw createFormatError(`boxCount exceeds the maximum ${MAX_BOX_COUNT}`);
  }

  let size = decodeUint(buffer, start, 4);
  const payloadStart = start + (size === LARGE_SIZE_MARKER ? LARGE_HEADER_BYTES : HEADER_BYTES);
  if (payloadStart > parentEnd) return null;
  if (size === LARGE_SIZE_MARKER) size = decodeUint(buffer, start + HEADER_BYTES, 8);
  else if (size === TO_END_MARKER) size = parentEnd - start;

  const end = start + size;
  if (end < payloadStart || end > parentEnd) return null;
  const type = decodeFourCharacterCode(decodeUint(buffer, start + TYPE_OFFSET, 4));
  return { type, start, payloadStart, end, buffer: null, children: null };
}

function decodeUint({ start, bytes }, offset, byteCount) {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value = value * 256 + bytes[offset - start + index];
  }
  return value;
}

export function decodeFourCharacterCode(code) {
  return String.fromCharCode(code >>> 24, (code >>> 16) & 0xff, (code >>> 8) & 0xff, code & 0xff);
}

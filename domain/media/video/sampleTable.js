import { readAudioPacketSize } from './audioPackets.js';
import { getBox, readUint } from './boxes.js';
import { createFormatError } from './errors.js';

// Payload offsets in `stco`, `co64` and `stsc`.
const ENTRY_COUNT_OFFSET = 4;
const ENTRIES_OFFSET = 8;
const SAMPLE_TO_CHUNK_ENTRY_BYTES = 12;
// Payload offsets in `stsz` and `stz2`.
const CONSTANT_SIZE_OFFSET = 4;
const FIELD_BITS_OFFSET = 7;
const SAMPLE_COUNT_OFFSET = 8;
const SIZES_OFFSET = 12;

// Three minutes at 240 frames per second, with one chunk per frame, have 43,200.
const MAX_ENTRY_COUNT = 200_000;

/** Returns `{ start, end }` of each chunk, a run of adjacent samples, that the `stbl` box lists. */
export function listTableChunks(stbl, { isAudio }) {
  const offsets = readChunkOffsets(getBox(stbl, 'stco', 'co64'));
  const sampleCounts = readSampleCounts(getBox(stbl, 'stsc'), offsets.length);
  const chunkSizes = calculateChunkSizes(stbl, sampleCounts, isAudio);
  return offsets.map((start, index) => ({ start, end: start + chunkSizes[index] }));
}

/** Calls `readEntry` with the payload offset of each entry. */
function readEntries(box, entryBytes, readEntry) {
  const entryCount = readUint(box, ENTRY_COUNT_OFFSET);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createFormatError(`entryCount ${entryCount} exceeds the maximum ${MAX_ENTRY_COUNT}`);
  }
  return Array.from({ length: entryCount }, (_, index) =>
    readEntry(ENTRIES_OFFSET + index * entryBytes),
  );
}

function readChunkOffsets(box) {
  const entryBytes = box.type === 'co64' ? 8 : 4;
  return readEntries(box, entryBytes, (offset) => readUint(box, offset, entryBytes));
}

/** Returns the number of samples in each chunk. An entry applies up to the next one's first chunk. */
function readSampleCounts(stsc, chunkCount) {
  const entries = readEntries(stsc, SAMPLE_TO_CHUNK_ENTRY_BYTES, (offset) => ({
    chunkIndex: Math.min(readUint(stsc, offset) - 1, chunkCount),
    sampleCount: readUint(stsc, offset + 4),
  }));
  const sampleCounts = [];
  for (const [index, { chunkIndex, sampleCount }] of entries.entries()) {
    if (chunkIndex !== sampleCounts.length) {
      throw createFormatError(`chunkIndex ${chunkIndex} is out of order in stsc`);
    }
    const endIndex = entries[index + 1]?.chunkIndex ?? chunkCount;
    while (sampleCounts.length < endIndex) sampleCounts.push(sampleCount);
  }
  if (sampleCounts.length === chunkCount) return sampleCounts;
  throw createFormatError(`stsc has no entry for chunkCount ${chunkCount}`);
}

function calculateChunkSizes(stbl, sampleCounts, isAudio) {
  const sizeBox = getBox(stbl, 'stsz', 'stz2');
  const constantSize = sizeBox.type === 'stsz' ? readUint(sizeBox, CONSTANT_SIZE_OFFSET) : 0;
  if (constantSize === 0) return sumSampleSizes(sizeBox, sampleCounts);

  const packet = isAudio
    ? readAudioPacketSize(getBox(stbl, 'stsd'), constantSize)
    : { sampleCount: 1, bytes: constantSize };
  return sampleCounts.map((count) => Math.ceil(count / packet.sampleCount) * packet.bytes);
}

function sumSampleSizes(sizeBox, sampleCounts) {
  const totalSampleCount = readUint(sizeBox, SAMPLE_COUNT_OFFSET);
  const fieldBits = sizeBox.type === 'stz2' ? readUint(sizeBox, FIELD_BITS_OFFSET, 1) : 32;
  if (![4, 8, 16, 32].includes(fieldBits)) {
    throw createFormatError(`fieldBits ${fieldBits} is invalid in stz2`);
  }

  let sampleIndex = 0;
  const chunkSizes = sampleCounts.map((sampleCount) => {
    // Some muxers declare a full last chunk although fewer samples remain.
    const endIndex = Math.min(sampleIndex + sampleCount, totalSampleCount);
    let chunkSize = 0;
    for (; sampleIndex < endIndex; sampleIndex += 1) {
      chunkSize += readSampleSize(sizeBox, fieldBits, sampleIndex);
    }
    return chunkSize;
  });
  if (sampleIndex === totalSampleCount) return chunkSizes;
  throw createFormatError(`sampleIndex ${sampleIndex} is in no chunk`);
}

function readSampleSize(sizeBox, fieldBits, sampleIndex) {
  const offset = SIZES_OFFSET + Math.floor((sampleIndex * fieldBits) / 8);
  if (fieldBits > 4) return readUint(sizeBox, offset, fieldBits / 8);
  const sizePair = readUint(sizeBox, offset, 1);
  return sampleIndex % 2 === 0 ? sizePair >> 4 : sizePair & 0xf;
}

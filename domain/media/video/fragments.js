import { getBox, hasFlag, listBoxes, readUint } from './boxes.js';
import { createFormatError } from './errors.js';

const TRACK_ID_OFFSET = 4;
const SAMPLE_COUNT_OFFSET = 4;
const OPTIONAL_FIELDS_OFFSET = 8;

// The optional fields of `tfhd` and `trun`, in file order. Each is present if the box has its flag.
const HEADER_FIELDS = [
  { name: 'baseOffset', flag: 0x1, byteCount: 8 },
  { name: 'descriptionIndex', flag: 0x2, byteCount: 4 },
  { name: 'sampleDuration', flag: 0x8, byteCount: 4 },
  { name: 'sampleSize', flag: 0x10, byteCount: 4 },
];
const RUN_FIELDS = [
  { name: 'dataOffset', flag: 0x1, byteCount: 4 },
  { name: 'firstSampleFlags', flag: 0x4, byteCount: 4 },
];
// The optional 32-bit fields of each sample in `trun`, in file order.
const SAMPLE_FLAGS = { duration: 0x100, size: 0x200, flags: 0x400, compositionOffset: 0x800 };
const BASE_IS_MOOF_FLAG = 0x20000;

/** Returns the track that a `traf`, `trex`, `tfra` or `sidx` box belongs to. */
export function readFragmentTrackId(box) {
  return readUint(box.type === 'traf' ? getBox(box, 'tfhd') : box, TRACK_ID_OFFSET);
}

/** Returns `{ trackId, start, end }` of each run of audio or video samples that `moof` lists. */
export function listFragmentChunks(moof, tracksById) {
  const chunks = [];
  let previous = { end: moof.start, isKept: true };
  for (const traf of listBoxes(moof, 'traf')) {
    const trackId = readFragmentTrackId(traf);
    const track = tracksById.get(trackId);
    if (!track) throw createFormatError(`trackId ${trackId} of a fragment is not in moov`);

    const tfhd = getBox(traf, 'tfhd');
    const header = readOptionalFields(tfhd, HEADER_FIELDS);
    const baseOffset = header.baseOffset ?? getDefaultBaseOffset({ moof, tfhd, track, previous });
    let end = baseOffset;
    for (const trun of listBoxes(traf, 'trun')) {
      const { dataOffset, endOffset } = readOptionalFields(trun, RUN_FIELDS);
      const start = dataOffset === undefined ? end : baseOffset + convertToInt32(dataOffset);
      end = start + sumRunSizes(trun, endOffset, header.sampleSize ?? track.defaultSampleSize);
      if (track.isKept) chunks.push({ trackId, start, end });
    }
    previous = { end, isKept: track.isKept };
  }
  return chunks;
}

function getDefaultBaseOffset({ moof, tfhd, track, previous }) {
  if (hasFlag(tfhd, BASE_IS_MOOF_FLAG)) return moof.start;
  // Erasing the previous `traf` box would move these samples.
  if (track.isKept && !previous.isKept) {
    throw createFormatError(`baseOffset of trackId ${track.id} depends on a metadata track`);
  }
  return previous.end;
}

/** Returns the present fields by name, and `endOffset`, the payload offset after them. */
function readOptionalFields(box, fields) {
  const values = { endOffset: OPTIONAL_FIELDS_OFFSET };
  for (const { name, flag, byteCount } of fields) {
    if (!hasFlag(box, flag)) continue;
    values[name] = readUint(box, values.endOffset, byteCount);
    values.endOffset += byteCount;
  }
  return values;
}

function sumRunSizes(trun, samplesOffset, defaultSampleSize) {
  const sampleCount = readUint(trun, SAMPLE_COUNT_OFFSET);
  if (!hasFlag(trun, SAMPLE_FLAGS.size)) {
    if (defaultSampleSize === undefined) throw createFormatError('trun has no sample size');
    return sampleCount * defaultSampleSize;
  }

  const entryBytes = 4 * Object.values(SAMPLE_FLAGS).filter((flag) => hasFlag(trun, flag)).length;
  const firstSizeOffset = samplesOffset + (hasFlag(trun, SAMPLE_FLAGS.duration) ? 4 : 0);
  let runSize = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    runSize += readUint(trun, firstSizeOffset + index * entryBytes);
  }
  return runSize;
}

function convertToInt32(uint32) {
  return uint32 | 0;
}

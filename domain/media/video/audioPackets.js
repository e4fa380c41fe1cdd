import { parseChildBoxes, readUint } from './boxes.js';
import { createFormatError } from './errors.js';

const DESCRIPTIONS_OFFSET = 8;
// Payload offsets in a QuickTime sound description.
const VERSION_OFFSET = 8;
const CHANNEL_COUNT_OFFSET = 16;
const BIT_DEPTH_OFFSET = 18;
const PACKET_OFFSETS_BY_VERSION = {
  1: { sampleCount: 28, bytes: 36 },
  2: { sampleCount: 60, bytes: 56 },
};

// A version 0 description has no packet fields, and its bit depth is right for only these formats.
const VARIABLE_DEPTH_FORMATS = ['NONE', 'raw ', 'twos', 'sowt'];
const BIT_DEPTHS_BY_FORMAT = { ulaw: 8, alaw: 8, in24: 24, in32: 32, fl32: 32, fl64: 64 };
const UNCOMPRESSED_FORMATS = [...VARIABLE_DEPTH_FORMATS, ...Object.keys(BIT_DEPTHS_BY_FORMAT)];

/**
 * Returns `{ sampleCount, bytes }` of one packet of an audio track whose `stsz` box declares
 * `constantSize`. QuickTime declares 1 as a placeholder, and some cameras declare too little for
 * uncompressed audio. Players then take the size from `stsd`.
 */
export function readAudioPacketSize(stsd, constantSize) {
  const descriptions = parseChildBoxes(stsd, DESCRIPTIONS_OFFSET);
  const isUncompressed = descriptions.some(({ type }) => UNCOMPRESSED_FORMATS.includes(type));
  if (constantSize > 1 && !isUncompressed) return { sampleCount: 1, bytes: constantSize };

  if (descriptions.length !== 1) {
    throw createFormatError(`stsd has ${descriptions.length} sound descriptions`);
  }
  const { sampleCount, bytes } = readPacketFields(descriptions[0]);
  if (sampleCount > 0 && bytes > 0) return { sampleCount, bytes: Math.max(bytes, constantSize) };
  throw createFormatError(`audio format ${descriptions[0].type} has no known packet size`);
}

function readPacketFields(description) {
  const offsets = PACKET_OFFSETS_BY_VERSION[readUint(description, VERSION_OFFSET, 2)];
  if (offsets) {
    return {
      sampleCount: readUint(description, offsets.sampleCount),
      bytes: readUint(description, offsets.bytes),
    };
  }
  const bitDepth = VARIABLE_DEPTH_FORMATS.includes(description.type)
    ? readUint(description, BIT_DEPTH_OFFSET, 2)
    : (BIT_DEPTHS_BY_FORMAT[description.type] ?? 0);
  const channelCount = readUint(description, CHANNEL_COUNT_OFFSET, 2);
  return { sampleCount: 1, bytes: channelCount * Math.ceil(bitDepth / 8) };
}

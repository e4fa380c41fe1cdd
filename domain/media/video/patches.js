import { HEADER_BYTES, readVersion, TYPE_OFFSET } from './boxes.js';
import { readFragmentTrackId } from './fragments.js';

const SAMPLE_LOCATION_TYPES = ['stsc', 'stsz', 'stz2', 'stco', 'co64'];
const SAMPLE_TIMING_TYPES = ['stts', 'ctts', 'cslg'];
const SAMPLE_DEPENDENCY_TYPES = ['stss', 'stps', 'sdtp', 'sbgp', 'sgpd', 'subs'];

// The children that playback needs, by container. `tkhd` holds the rotation, and `stsd` the codec
// configuration with its colour and HDR information.
const ALLOWED_TYPES = {
  root: ['ftyp', 'moov', 'mdat', 'styp', 'sidx', 'moof', 'mfra'],
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'tref', 'mdia'],
  tapt: ['clef', 'prof', 'enof'],
  edts: ['elst'],
  // The stereo fallback of spatial audio, and the base layer of layered video.
  tref: ['fall', 'vdep', 'sbas'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  dinf: ['dref'],
  stbl: ['stsd', ...SAMPLE_LOCATION_TYPES, ...SAMPLE_TIMING_TYPES, ...SAMPLE_DEPENDENCY_TYPES],
  mvex: ['mehd', 'trex'],
  moof: ['mfhd', 'traf'],
  traf: ['tfhd', 'tfdt', 'trun', ...SAMPLE_DEPENDENCY_TYPES],
  mfra: ['tfra', 'mfro'],
};
const PER_TRACK_FRAGMENT_TYPES = ['traf', 'trex', 'tfra', 'sidx'];

// These start with a creation and a modification time, of 64 bits each in version 1, otherwise 32.
const TIMESTAMPED_TYPES = ['mvhd', 'tkhd', 'mdhd'];
const TIMESTAMPS_OFFSET = 4;
const HANDLER_NAME_OFFSET = 24;
const FREE_TYPE = new TextEncoder().encode('free');

/**
 * Returns the disjoint ranges that cleaning overwrites: with `bytes`, or else with zeros. No box
 * changes its size, so every sample offset stays valid.
 */
export function listPatches({ root, tracks, unusedRanges }) {
  const keptTracks = {
    boxes: new Set(tracks.map((track) => track.trak)),
    ids: new Set(tracks.map((track) => track.id)),
  };
  return [...listContainerPatches(root, keptTracks), ...unusedRanges];
}

function listContainerPatches(container, keptTracks) {
  const childPatches = container.children.flatMap((box) => {
    if (!isNeeded(box, container, keptTracks)) return listErasurePatches(box);
    return box.children ? listContainerPatches(box, keptTracks) : listFieldPatches(box);
  });
  return [...childPatches, ...listTrailerPatches(container)];
}

function isNeeded(box, container, keptTracks) {
  if (!ALLOWED_TYPES[container.type].includes(box.type)) return false;
  if (box.type === 'trak') return keptTracks.boxes.has(box);
  if (box.type === 'tref') return box.children.some((child) => isNeeded(child, box, keptTracks));
  if (!PER_TRACK_FRAGMENT_TYPES.includes(box.type)) return true;
  return keptTracks.ids.has(readFragmentTrackId(box));
}

/** Turns the box into a zero-filled `free` box. */
function listErasurePatches({ start, payloadStart, end }) {
  return [
    { start: start + TYPE_OFFSET, end: start + HEADER_BYTES, bytes: FREE_TYPE },
    { start: payloadStart, end },
  ];
}

function listFieldPatches(box) {
  const { type, payloadStart, end } = box;
  // The name is free text, in which muxers write the camera's make, a file name or a date.
  if (type === 'hdlr') return [{ start: payloadStart + HANDLER_NAME_OFFSET, end }];
  if (!TIMESTAMPED_TYPES.includes(type)) return [];
  const start = payloadStart + TIMESTAMPS_OFFSET;
  return [{ start, end: Math.min(start + (readVersion(box) === 1 ? 16 : 8), end) }];
}

/** The bytes after the last child become a `free` box, or zeros if a header does not fit. */
function listTrailerPatches({ children, payloadStart, end }) {
  const start = children.at(-1)?.end ?? payloadStart;
  if (end - start < HEADER_BYTES) return [{ start, end }];
  const sizeBytes = new Uint8Array(TYPE_OFFSET);
  new DataView(sizeBytes.buffer).setUint32(0, end - start);
  return [
    { start, end: start + TYPE_OFFSET, bytes: sizeBytes },
    ...listErasurePatches({ start, payloadStart: start + HEADER_BYTES, end }),
  ];
}

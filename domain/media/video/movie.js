import {
  getBox,
  hasFlag,
  listBoxes,
  parseChildBoxes,
  readBoxTree,
  readFourCharacterCode,
  readUint,
  readVersion,
} from './boxes.js';
import { createFormatError } from './errors.js';
import { listFragmentChunks, readFragmentTrackId } from './fragments.js';
import { mergeRanges, subtractRanges } from './ranges.js';
import { listTableChunks } from './sampleTable.js';

const VIDEO_HANDLER = 'vide';
const AUDIO_HANDLER = 'soun';
const SELF_CONTAINED_FLAG = 0x1;
// Payload offsets in `hdlr`, `dref`, `trex` and `tkhd`.
const HANDLER_OFFSET = 8;
const DATA_REFERENCES_OFFSET = 8;
const DEFAULT_SAMPLE_SIZE_OFFSET = 16;
const TRACK_ID_OFFSET = 12;
const VERSION_1_TRACK_ID_OFFSET = 20;

/**
 * Locates the audio and video samples of `file`, or throws `video_unsupported`. Returns:
 * - `root`: the box tree
 * - `tracks`: the audio and video tracks, each with its `id` and `trak` box
 * - `chunks`: `{ trackId, start, end }` of each run of their samples
 * - `sampleRanges`: the same bytes as sorted, disjoint ranges
 * - `unusedRanges`: the rest of the `mdat` payloads
 */
export async function readMovie(file) {
  const root = await readBoxTree(file);
  const allTracks = listTracks(getBox(root, 'moov'));
  const tracksById = new Map(allTracks.map((track) => [track.id, track]));
  const tracks = allTracks.filter((track) => track.isKept);
  const chunks = [
    ...tracks.flatMap(listTrackChunks),
    ...listBoxes(root, 'moof').flatMap((moof) => listFragmentChunks(moof, tracksById)),
  ].filter(({ start, end }) => end > start);
  // Such a file stores its frames outside the sample tables, where cleaning would erase them.
  if (!chunks.some(({ trackId }) => tracksById.get(trackId).handler === VIDEO_HANDLER)) {
    throw createFormatError('file has no video samples');
  }

  const sampleRanges = mergeRanges(chunks);
  const payloads = listBoxes(root, 'mdat').map((box) => ({
    start: box.payloadStart,
    end: box.end,
  }));
  const [outsideRange] = subtractRanges(sampleRanges, payloads);
  if (outsideRange) {
    throw createFormatError(`sample at offset ${outsideRange.start} is outside mdat`);
  }
  const unusedRanges = subtractRanges(payloads, sampleRanges);
  return { root, tracks, chunks, sampleRanges, unusedRanges };
}

function listTracks(moov) {
  const defaultSampleSizes = new Map(
    listBoxes(moov, 'mvex')
      .flatMap((mvex) => listBoxes(mvex, 'trex'))
      .map((trex) => [readFragmentTrackId(trex), readUint(trex, DEFAULT_SAMPLE_SIZE_OFFSET)]),
  );
  return listBoxes(moov, 'trak').map((trak) => {
    const tkhd = getBox(trak, 'tkhd');
    const id = readUint(
      tkhd,
      readVersion(tkhd) === 1 ? VERSION_1_TRACK_ID_OFFSET : TRACK_ID_OFFSET,
    );
    const handler = readFourCharacterCode(getBox(getBox(trak, 'mdia'), 'hdlr'), HANDLER_OFFSET);
    const isKept = handler === VIDEO_HANDLER || handler === AUDIO_HANDLER;
    return { id, trak, handler, isKept, defaultSampleSize: defaultSampleSizes.get(id) };
  });
}

function listTrackChunks({ id, trak, handler }) {
  const minf = getBox(getBox(trak, 'mdia'), 'minf');
  const dataReferences = listBoxes(minf, 'dinf').flatMap((dinf) =>
    parseChildBoxes(getBox(dinf, 'dref'), DATA_REFERENCES_OFFSET),
  );
  if (!dataReferences.every((reference) => hasFlag(reference, SELF_CONTAINED_FLAG))) {
    throw createFormatError(`samples of trackId ${id} are in another file`);
  }
  const chunks = listTableChunks(getBox(minf, 'stbl'), { isAudio: handler === AUDIO_HANDLER });
  return chunks.map(({ start, end }) => ({ trackId: id, start, end }));
}

import { readFileSync } from 'node:fs';

export const LOCATION = '+12.3456+012.3456/';

/**
 * Reads one second of FFmpeg's test pattern and sine tone, created 2026-05-04T12:00:00Z.
 * - `location.mov` is rotated, and has `LOCATION` in `moov` and, as an iPhone leaves it, in a copy
 *   of `moov` that is named `hoov` and lies inside `mdat`.
 * - `fragmented.mp4` has `LOCATION` in a subtitle track, as a drone records it.
 */
export function readSampleVideo(fileName) {
  // Relative to the project root, because Jest has no `import.meta.url`.
  return readFileSync(`test/fakes/media/videos/${fileName}`);
}

/** Returns a video that starts to play, but cannot be cleaned because its last samples are missing. */
export function readTruncatedVideo() {
  const bytes = readSampleVideo('fragmented.mp4');
  return bytes.subarray(0, bytes.lastIndexOf('mdat'));
}

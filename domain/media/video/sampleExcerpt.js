import { readRange } from './bytes.js';
import { readMovie } from './movie.js';

const EXCERPT_BYTES = 1024;

/**
 * Returns bytes that identify the video `file` and that cleaning keeps. They come from the largest
 * chunk, because a small one can be silence or a black frame.
 */
export async function readSampleExcerpt(file) {
  const { chunks } = await readMovie(file);
  const { start, end } = chunks.reduce((largest, chunk) =>
    chunk.end - chunk.start > largest.end - largest.start ? chunk : largest,
  );
  return readRange(file, { start: Math.max(start, end - EXCERPT_BYTES), end });
}

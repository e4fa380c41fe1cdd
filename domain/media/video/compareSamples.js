import { areRangesEqual, readRange } from './bytes.js';
import { readMovie } from './movie.js';
import { groupIntoBlocks } from './ranges.js';

/** Returns whether two files hold the same audio and video samples at the same offsets. */
export async function haveSameSamples(leftFile, rightFile) {
  const left = await readMovie(leftFile);
  const right = await readMovie(rightFile);
  if (JSON.stringify(left.chunks) !== JSON.stringify(right.chunks)) return false;

  for (const block of groupIntoBlocks(left.sampleRanges)) {
    const leftBytes = await readRange(leftFile, block);
    const rightBytes = await readRange(rightFile, block);
    if (!areRangesEqual(block, leftBytes, rightBytes)) return false;
  }
  return true;
}

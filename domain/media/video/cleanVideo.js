import { areRangesEqual, readRange } from './bytes.js';
import { readMovie } from './movie.js';
import { listPatches } from './patches.js';
import { groupIntoBlocks } from './ranges.js';

/**
 * Erases, in place, everything in an MP4, QuickTime or 3GP file that playback does not need. `file`
 * is `{ size, readBytes(offset, length), writeBytes(offset, bytes) }`. The result is deterministic
 * and has the same length and samples. Throws `video_unsupported` before the first write.
 */
export async function cleanVideo(file) {
  for (const block of await listPatchBlocks(file)) {
    const bytes = await readPatchedBlock(file, block);
    if (bytes) await file.writeBytes(block.start, bytes);
  }
}

/** Returns whether `cleanVideo` would change nothing. Throws `video_unsupported` as it does. */
export async function isVideoClean(file) {
  for (const block of await listPatchBlocks(file)) {
    if (await readPatchedBlock(file, block)) return false;
  }
  return true;
}

async function listPatchBlocks(file) {
  return groupIntoBlocks(listPatches(await readMovie(file)));
}

/** Returns the block's bytes with its patches applied, or null if they change nothing. */
async function readPatchedBlock(file, block) {
  const originalBytes = await readRange(file, block);
  const patchedBytes = new Uint8Array(originalBytes);
  for (const { start, end, bytes } of block.ranges) {
    if (bytes) patchedBytes.set(bytes, start - block.start);
    else patchedBytes.fill(0, start - block.start, end - block.start);
  }
  return areRangesEqual(block, originalBytes, patchedBytes) ? null : patchedBytes;
}

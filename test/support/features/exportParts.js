import { addMemory, createVideoAsset } from '../fixtures.js';

/** The reserve for the database, and room for a part with one video of `addLargeVideos`. */
export const AVAILABLE_BYTES_FOR_ONE_VIDEO = 20 * 1024 ** 2 + 3_500_000;

/** Saves a memory with a 1 MB video on each of `dates`. */
export async function addLargeVideos(device, child, dates) {
  const memories = [];
  for (const date of dates) {
    const assets = [createVideoAsset(device, { payloadBytes: 1e6 })];
    memories.push(await addMemory(device, child, { kind: 'video', date, assets }));
  }
  return memories;
}

import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { LOCATION, readSampleVideo } from '../fakes/sampleVideos.js';
import { addMemory } from './fixtures.js';

/** Replaces the item's file, as if a version that cleaned less had stored it. */
export function writeUncleanedVideo(
  { context: { files } },
  item,
  bytes = readSampleVideo('location.mov'),
) {
  writeFileSync(fileURLToPath(files.getDocumentUri(item.localPath)), bytes);
}

export async function addUncleanedVideo(device, child, { bytes, ...fields } = {}) {
  const memory = await addMemory(device, child, { kind: 'video', ...fields });
  writeUncleanedVideo(device, memory.media[0], bytes);
  return memory;
}

/** Searches the file of the record's first media item. */
export async function hasStoredLocation({ context: { files } }, { media }) {
  return (await files.readText(files.getDocumentUri(media[0].localPath))).includes(LOCATION);
}

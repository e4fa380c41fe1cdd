import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { openDraft, saveDraft } from '../../src/services/drafts.js';
import { importAsset } from '../../src/services/media/importing.js';
import { LOCATION, readSampleVideo } from '../fakes/sampleVideos.js';
import { addMemory, createVideoAsset } from './fixtures.js';

export async function addUncleanedVideo(device, child, { bytes, ...fields } = {}) {
  const memory = await addMemory(device, child, { kind: 'video', ...fields });
  writeUncleanedVideo(device, memory.media[0], bytes);
  return memory;
}

export async function addUncleanedDraft(device, child, bytes) {
  const item = await importAsset(device.context, createVideoAsset(device));
  const draft = await openDraft(device.context, { childId: child.id });
  draft.memory = { ...draft.memory, kind: 'video', media: [item] };
  await saveDraft(device.context, draft);
  writeUncleanedVideo(device, item, bytes);
  return draft;
}

/** Searches the file of the record's first media item. */
export async function hasStoredLocation({ context: { files } }, { media }) {
  return (await files.readText(files.getDocumentUri(media[0].localPath))).includes(LOCATION);
}

/** Replaces the item's file, as if a version that cleaned less had stored it. */
function writeUncleanedVideo(
  { context: { files } },
  item,
  bytes = readSampleVideo('location.mov'),
) {
  writeFileSync(fileURLToPath(files.getDocumentUri(item.localPath)), bytes);
}

import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { mediaItemTable } from '../../../src/database/media/mediaItems.js';
import { openDraft, saveDraft } from '../../../src/services/composer/drafts.js';
import { importAsset } from '../../../src/services/media/importing.js';
import { LOCATION, readSampleVideo } from '../../fakes/media/sampleVideos.js';
import { addMemory, createVideoAsset } from '../fixtures.js';

export async function addUncleanedVideo(device, child, { bytes, ...fields } = {}) {
  const memory = await addMemory(device, child, { kind: 'video', ...fields });
  const item = writeUncleanedVideo(device, memory.media[0], bytes);
  await device.context.database.runTransaction((transaction) =>
    mediaItemTable.upsertRows(transaction, [{ ...item, recordId: memory.id, itemIndex: 0 }]),
  );
  return { ...memory, media: [item] };
}

export async function addUncleanedDraft(device, child, bytes) {
  const item = await importAsset(device.context, createVideoAsset(device));
  const draft = await openDraft(device.context, { childId: child.id });
  draft.memory = {
    ...draft.memory,
    kind: 'video',
    media: [writeUncleanedVideo(device, item, bytes)],
  };
  await saveDraft(device.context, draft);
  return draft;
}

/** Searches the file of the record's first media item. */
export async function hasStoredLocation({ context: { files } }, { media }) {
  return (await files.readText(files.getDocumentUri(media[0].localPath))).includes(LOCATION);
}

/** Replaces the item's file, and returns the item as version 1.0.0 would have stored it. */
function writeUncleanedVideo(
  { context: { files } },
  item,
  bytes = readSampleVideo('location.mov'),
) {
  writeFileSync(fileURLToPath(files.getDocumentUri(item.localPath)), bytes);
  return { ...item, bytes: bytes.length, checksum: null, thumbnailChecksum: null };
}

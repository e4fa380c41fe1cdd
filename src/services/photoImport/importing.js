import { AppError } from '@minnebo/domain/errors.js';
import { deriveIdForChild, deriveLinkId } from '@minnebo/domain/records/copiedIds.js';
import { MAX_TITLE_LENGTH } from '@minnebo/domain/records/fields.js';
import { countCodePoints, normalizeLine } from '@minnebo/domain/text.js';
import pLimit from 'p-limit';
import { selectChildIdsWithFile } from '../../database/photoImport.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { getFallbackTitle } from '../../utils/formatters.js';
import { authorizeChild, getChild } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { listMediaPaths, releaseMediaPaths } from '../media/files.js';
import { importAsset, isAssetError } from '../media/importing.js';
import { buildMemory, saveMemory } from '../memories.js';
import { assertChildHasFeature } from '../premium/plans.js';
import { getTranslator } from '../settings.js';
import { deletePhotoFiles } from './picking.js';

// A decoded 48-megapixel photo holds about 200 MB of native memory.
const MAX_CONCURRENT_DECODE_COUNT = 2;

/**
 * Saves each of `entries` (`{ date, title, photos }`) as one memory, in its own transaction.
 * Returns `{ statusesByPhotoId, stopError }`. The Map holds `imported` or `unreadable` for each
 * finished photo. `stopError` is what ended the run early, such as a cancel or a full disk, or null.
 */
export async function importPhotos(
  context,
  { childId, siblingIds = [], entries, isPrivate = false },
  { signal, onProgress } = {},
) {
  for (const id of [childId, ...siblingIds]) await validateEntries(context, id, entries);
  const t = await getTranslator(context);
  const photoCount = entries.flatMap((entry) => entry.photos).length;
  const result = { statusesByPhotoId: new Map(), stopError: null };
  let processedCount = 0;

  function reportPhoto() {
    processedCount += 1;
    onProgress?.(processedCount / photoCount);
  }

  async function importEntry({ date, title, photos }) {
    if (result.stopError) return;
    const memory = buildMemory(context, {
      childId,
      date,
      isPrivate,
      ...resolveTitle(t, title, date),
    });
    try {
      const statuses = await savePhotoMemory(context, memory, photos, {
        siblingIds,
        signal,
        reportPhoto,
      });
      photos.forEach(({ id }, index) => result.statusesByPhotoId.set(id, statuses[index]));
      await deletePhotoFiles(context, photos);
    } catch (error) {
      result.stopError ??= error;
    }
  }

  await pLimit(MAX_CONCURRENT_DECODE_COUNT).map(entries, importEntry);
  return result;
}

/** Rejects before the first photo what `saveMemory` would reject in the middle of the run. */
async function validateEntries(context, childId, entries) {
  const child = await authorizeChild(context, childId, 'child.contribute');
  if (entries.some((entry) => entry.photos.length > 1)) {
    await assertChildHasFeature(context, child, 'occasions');
  }
  const invalidEntry = entries.find(
    ({ title }) => countCodePoints(normalizeLine(title)) > MAX_TITLE_LENGTH,
  );
  if (!invalidEntry) return;
  throw new AppError(
    'import_title_too_long',
    `title for date ${invalidEntry.date} exceeds maxLength ${MAX_TITLE_LENGTH}`,
    { date: invalidEntry.date, maxLength: MAX_TITLE_LENGTH },
  );
}

function resolveTitle(t, typedTitle, date) {
  const fallbackTitle = getFallbackTitle(t, date);
  const title = normalizeLine(typedTitle) || fallbackTitle;
  return { title, titleSuggested: title === fallbackTitle };
}

/** Saves `memory` with the readable `photos`, and returns each photo's status. A failure leaves no file. */
async function savePhotoMemory(context, memory, photos, { siblingIds, signal, reportPhoto }) {
  const media = [];
  const statuses = [];
  try {
    for (const { asset } of photos) {
      const item = await importReadableAsset(context, asset);
      if (item) media.push(item);
      statuses.push(item ? 'imported' : 'unreadable');
      throwIfAborted(signal);
      reportPhoto();
    }
    await runInTransaction(context, (transactionContext) =>
      saveMemoryForChildren(transactionContext, { ...memory, media }, siblingIds),
    );
    return statuses;
  } finally {
    await releaseMediaPaths(context, listMediaPaths(media));
  }
}

/** Gives each child a linked memory with the files that its journal lacks, if there are any. */
async function saveMemoryForChildren(context, memory, siblingIds) {
  const rows = [];
  for (const row of [memory, ...(await buildSiblingMemories(context, memory, siblingIds))]) {
    const media = await omitStoredItems(context, row);
    if (media.length === 0) continue;
    rows.push({ ...row, kind: media.length > 1 ? 'occasion' : media[0].type, media });
  }
  const linkId = rows.length > 1 ? deriveLinkId(memory.id) : null;
  for (const row of rows) await saveMemory(context, { ...row, linkId });
}

/** Omits each sibling who was born after the memory. */
async function buildSiblingMemories(context, memory, siblingIds) {
  const siblings = await Promise.all(siblingIds.map((id) => getChild(context, id)));
  return siblings
    .filter(({ birthDate }) => memory.date >= birthDate)
    .map(({ id }) => ({ ...memory, id: deriveIdForChild(memory.id, id), childId: id }));
}

async function omitStoredItems({ database }, { childId, media }) {
  const items = [];
  for (const item of media) {
    const childIds = await selectChildIdsWithFile(database, item.sourceHash);
    if (!childIds.includes(childId)) items.push(item);
  }
  return items;
}

/** Returns null if the file itself is at fault, since that must not stop the other photos. */
async function importReadableAsset(context, asset) {
  try {
    return await importAsset(context, asset);
  } catch (error) {
    if (isAssetError(error)) return null;
    throw error;
  }
}

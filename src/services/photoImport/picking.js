import { isUsableCaptureDate, parseCaptureDate } from '@minnebo/domain/captureDate.js';
import { selectImportedHashes } from '../../database/photoImport.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { splitIntoChunks } from '../../utils/collections.js';
import { authorizeChild } from '../access.js';
import { createId } from '../ids.js';
import { deleteAssetFiles } from '../media/files.js';
import { pickLibraryAssets, runCancellablePick } from '../media/picking.js';
import { getToday } from '../time.js';

// Hashing blocks the JavaScript thread. The query after each chunk lets progress and Cancel through.
const HASH_CHUNK_SIZE = 5;

/**
 * Opens the system picker, and returns `{ id, asset, captureDate, date, status }` for each photo.
 * `status` is `selected`, `duplicate`, `unreadable`, or `undated` with a null `date`.
 */
export async function pickPhotos(context, childId, options = {}) {
  const child = await authorizeChild(context, childId, 'child.contribute');
  const assets = await runCancellablePick(context, options.signal, () =>
    pickLibraryAssets(context, { types: ['photo'], selectionLimit: 0 }),
  );
  try {
    return await inspectAssets(context, child, assets, options);
  } catch (error) {
    await deleteAssetFiles(context, assets);
    throw error;
  }
}

async function inspectAssets(context, child, assets, { signal, onProgress }) {
  const today = getToday(context);
  const knownHashes = new Set();
  const photos = [];

  for (const chunk of splitIntoChunks(assets, HASH_CHUNK_SIZE)) {
    const hashes = await Promise.all(chunk.map((asset) => getSourceHash(context, asset)));
    const importedHashes = await selectImportedHashes(context.database, child.id, hashes);
    throwIfAborted(signal);
    importedHashes.forEach((hash) => knownHashes.add(hash));

    for (const [index, sourceHash] of hashes.entries()) {
      const asset = { ...chunk[index], sourceHash };
      photos.push({
        id: createId(context),
        asset,
        ...classifyAsset(asset, { knownHashes, birthDate: child.birthDate, today }),
      });
      knownHashes.add(sourceHash);
    }
    onProgress?.(photos.length / assets.length);
  }
  return photos;
}

/** Returns null for a missing or empty file. */
async function getSourceHash({ files }, { uri }) {
  return (await files.getFileSize(uri)) ? files.getFileHash(uri) : null;
}

function classifyAsset(asset, { knownHashes, birthDate, today }) {
  const captureDate = parseCaptureDate(asset);
  const isUsable = isUsableCaptureDate(captureDate, { birthDate, today });
  const dates = { captureDate, date: isUsable ? captureDate : null };
  if (asset.sourceHash === null) return { ...dates, status: 'unreadable' };
  if (knownHashes.has(asset.sourceHash)) return { ...dates, status: 'duplicate' };
  return { ...dates, status: isUsable ? 'selected' : 'undated' };
}

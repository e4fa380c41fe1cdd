import { insertReleasedFiles } from '../../database/releasedFiles.js';
import { logUnexpectedError } from '../../utils/errors.js';
import { createId } from '../ids.js';
import { runInTransaction } from '../journal.js';
import { deleteReleasedFiles, MEDIA_DIRECTORY } from '../media/files.js';
import { getSetting, updateSettings } from '../settings.js';

// A photo's files exist before its memory commits, so a process that ends during an import leaves
// files without a row. A media file's name is a UUIDv7, which sorts by creation time. The marker
// `photoImportStartId` therefore identifies every file that the import can have written.

/** Stores the marker while `runImport` is running. */
export async function runWithImportMarker(context, runImport) {
  await updateSettings(context, { photoImportStartId: createId(context) });
  await runImport();
  // This fails on a full disk, which must not hide the result. The next start clears the marker.
  await clearImportMarker(context).catch((error) => logUnexpectedError(context, error));
}

/** Deletes the files of an unfinished import that no memory or draft uses. Call it at startup. */
export async function deleteOrphanedImportFiles(context) {
  const { files } = context;
  // A later file belongs to this process, and its row may be about to commit.
  const endId = createId(context);
  const startId = await getSetting(context, 'photoImportStartId');
  if (!startId) return;

  const entries = await files.listDirectory(files.getDocumentUri(MEDIA_DIRECTORY));
  const paths = entries
    .filter(({ name }) => name > startId && name < endId)
    .map(({ name }) => `${MEDIA_DIRECTORY}/${name}`);
  await runInTransaction(context, async (transactionContext) => {
    await insertReleasedFiles(transactionContext.database, paths);
    await clearImportMarker(transactionContext);
  });
  await deleteReleasedFiles(context);
}

function clearImportMarker(context) {
  return updateSettings(context, { photoImportStartId: null });
}

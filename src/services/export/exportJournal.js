import { AppError } from '@minnebo/domain/errors.js';
import { createSubtask, runSteps } from '../../utils/progress.js';
import { getRecoveryCode } from '../letters/keys.js';
import { assertFreeSpace } from '../media/files.js';
import { getTranslator } from '../settings.js';
import { replaceOriginal } from '../sync/originals.js';
import { getTimestamp, getToday } from '../time.js';
import { EXPORT_DIRECTORY, writeArchive } from './archive.js';
import { collectContents, summarizeRecords } from './contents.js';
import { enqueueOperation } from './operationQueue.js';

/**
 * Writes the zip file and returns `{ format, uri, fileName, exportedAt, isBackup }`. `options` is
 * `{ format, includesPrivate, includesLetters, childId, acceptedRecordIds }`. JSON ignores
 * `includesLetters`, because its letters are encrypted. A record with media that is not on this
 * device rejects with `export_incomplete` unless `acceptedRecordIds` lists it.
 */
export function exportJournal(context, options, task) {
  return enqueueOperation(context, () => createExport(context, options, task));
}

export function shareExport({ sharing }, { uri, fileName }) {
  return sharing.shareFile(uri, { contentType: 'application/zip', title: fileName });
}

/** Copies the zip file to a directory that the user picks. Returns its name there, or null on cancel. */
export function saveExport(context, { uri }) {
  return enqueueOperation(context, () => context.documentPicker.saveToDirectory(uri));
}

/** Downloads the missing originals of the preview's `incompleteRecords` that the server has. */
export async function downloadMissingMedia(context, incompleteRecords, task) {
  const items = incompleteRecords.flatMap((record) => record.media).filter((item) => !item.file);
  await runSteps(items, task, (item) =>
    replaceOriginal(context, item, task?.signal).catch((error) => {
      if (error.code !== 'not_found') throw error;
    }),
  );
}

async function createExport(context, options, task) {
  const { files } = context;
  const { format } = options;
  const exportedAt = getTimestamp(context);
  // The receiving app can read a shared file later, so the previous export is deleted only now.
  await files.deleteDirectory(files.getCacheUri(EXPORT_DIRECTORY));
  // Wraps every letter key under the code that the user is shown, before the rows are read.
  await getRecoveryCode(context);

  const contents = await collectContents(context, options, createSubtask(task, 0, 0.15));
  assertMissingMediaAccepted(contents.records, options.acceptedRecordIds);
  // The staged files and the zip file exist at the same time.
  await assertFreeSpace(context, 2 * contents.estimatedBytes);

  const t = await getTranslator(context);
  const fileName = t('export.fileName', { context: format, date: getToday(context) });
  const uri = files.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
  await writeArchive(
    context,
    { ...contents, format, exportedAt },
    uri,
    createSubtask(task, 0.15, 1),
  );
  const isBackup = format === 'json' && contents.records.isComplete;
  return { format, uri, fileName, exportedAt, isBackup };
}

function assertMissingMediaAccepted(records, acceptedRecordIds) {
  const acceptedIds = new Set(acceptedRecordIds);
  const record = summarizeRecords(records).incompleteRecords.find(({ id }) => !acceptedIds.has(id));
  if (!record) return;
  throw new AppError(
    'export_incomplete',
    `record ${record.id} lacks a file and is not in acceptedRecordIds`,
  );
}

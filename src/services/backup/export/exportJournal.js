import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { AppError } from '@minnebo/domain/errors.js';
import { createSubtask, runSteps } from '../../../utils/progress.js';
import { enqueueOperation } from '../../common/operationQueue.js';
import { getTimestamp } from '../../common/time.js';
import { rewrapLetterKeys } from '../../letters/keys.js';
import { assertFreeSpace } from '../../media/files.js';
import { getTranslator, updateSettings } from '../../settings.js';
import { replaceOriginal } from '../../sync/files/originals.js';
import { runForegroundTransfer } from '../../sync/files/transferPriority.js';
import { EXPORT_DIRECTORY, writeArchive } from './archive.js';
import { prepareContents, previewExport, summarizeRecords } from './contents.js';
import { SPACE_FACTOR } from './parts.js';

/**
 * Writes the zip file, or the first part of a journal that does not fit, and returns the archive:
 * `{ format, uri, fileName, exportedAt, partNumber, partCount, isBackup }`. `options` is
 * `{ format, includesPrivate, includesLetters, childId, acceptedRecordIds }`. JSON ignores
 * `includesLetters`, because its letters are encrypted. A record with a file that is neither on this
 * device nor available from the server rejects the export unless `acceptedRecordIds` lists it.
 */
export function exportJournal(context, options, task) {
  return enqueueOperation(context, async () => {
    // All parts have this time, so a memory that is saved between two does not count as backed up.
    const exportedAt = getTimestamp(context);
    await deletePreviousExport(context);
    const { parts } = await previewExport(context, options, createSubtask(task, 0, 0.02));
    const maxPartBytes = Math.max(...parts.map((part) => part.estimatedBytes));
    await assertFreeSpace(context, SPACE_FACTOR * maxPartBytes);
    return createPart(context, { options, exportedAt, parts }, 1, createSubtask(task, 0.02, 1));
  });
}

/**
 * Replaces the zip file of `archive`, which the user has saved, with the next part. Until the last
 * part is made, the setting `lastSavedExportPart` is an `archive` from which the export can continue.
 */
export function exportNextPart(context, { plan, partNumber, partCount }, task) {
  return enqueueOperation(context, async () => {
    await deletePreviousExport(context);
    await updateSettings(context, { lastSavedExportPart: { plan, partNumber, partCount } });
    const archive = await createPart(context, plan, partNumber + 1, task);
    if (archive.partNumber === partCount) await discardUnfinishedExport(context);
    return archive;
  });
}

export function discardUnfinishedExport(context) {
  return updateSettings(context, { lastSavedExportPart: null });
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

/** The receiving app can read a shared file later, so it stays until the next one is made. */
function deletePreviousExport({ files }) {
  return files.deleteDirectory(files.getCacheUri(EXPORT_DIRECTORY));
}

async function createPart(context, plan, partNumber, task) {
  const { options, exportedAt, parts } = plan;
  const { format } = options;
  const partCount = parts.length;
  // The current recovery code must open every exported letter.
  await rewrapLetterKeys(context);

  const partOptions = { ...options, memoryIds: parts[partNumber - 1].memoryIds };
  const contents = await prepareContents(context, partOptions, createSubtask(task, 0, 0.15));
  assertMissingMediaAccepted(contents, options.acceptedRecordIds);
  await assertFreeSpace(context, SPACE_FACTOR * contents.estimatedBytes);

  const t = await getTranslator(context);
  const fileName = t(partCount > 1 ? 'export.partFileName' : 'export.fileName', {
    context: format,
    date: getLocalDate(new Date(exportedAt)),
    partNumber,
    partCount,
  });
  const uri = context.files.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
  // Background downloads would fetch the same files, and take the space that the part needs.
  await runForegroundTransfer(context, () =>
    writeArchive(context, { ...contents, format, exportedAt }, uri, createSubtask(task, 0.15, 1)),
  );
  const isBackup = format === 'json' && contents.records.isComplete && partNumber === partCount;
  return { format, uri, fileName, exportedAt, partNumber, partCount, isBackup, plan };
}

function assertMissingMediaAccepted({ records, serverError }, acceptedRecordIds) {
  const acceptedIds = new Set(acceptedRecordIds);
  const record = summarizeRecords(records).incompleteRecords.find(({ id }) => !acceptedIds.has(id));
  if (!record) return;
  const message = `record ${record.id} lacks a file and is not in acceptedRecordIds`;
  throw serverError ?? new AppError('export_incomplete', message);
}

import { listMediaItems, listMediaRecords } from '@minnebo/domain/backupFormat.js';
import { splitDate } from '@minnebo/domain/calendarDate.js';
import { filterMediaByType, getFileExtension } from '@minnebo/domain/media/media.js';
import { isYearbookCleared } from '@minnebo/domain/yearbook.js';
import { sum, sumBy } from 'es-toolkit/math';
import { selectDamagedPaths } from '../../../database/media/storedFiles.js';
import { createSubtask, runSteps } from '../../../utils/progress.js';
import { getOriginalFile, getThumbnailFile, verifyStoredFile } from '../../media/verification.js';
import { planParts } from './parts.js';
import { collectRecords } from './records.js';
import { findServerFiles } from './serverFiles.js';

// An upper estimate of the JSON or HTML around the text of one memory.
const RECORD_OVERHEAD_BYTES = 2048;

/**
 * Returns `{ records, fileCopies, estimatedBytes, serverError }`. Each media item of `records` gets
 * `file` and `thumbnailFile`: its paths in the archive, or null for a file that is missing or damaged.
 * `options` is `{ format, includesPrivate, includesLetters, childId, memoryIds }`.
 */
export async function prepareContents(context, options, task) {
  const records = await collectRecords(context, options);
  const memoryIds = new Set(options.memoryIds);
  records.memories = records.memories.filter(({ id }) => memoryIds.has(id));
  await runSteps(listMediaItems(records), createSubtask(task, 0, 0.9), async (item) => {
    const checksum = await verifyStoredFile(context, getOriginalFile(item));
    const thumbnailChecksum = await verifyStoredFile(context, getThumbnailFile(item));
    item.checksum ??= checksum;
    item.thumbnailChecksum ??= thumbnailChecksum;
  });
  return planFileCopies(context, records, createSubtask(task, 0.9, 1));
}

/** Reads only the size of each file, and omits those that are known to be damaged. */
async function planFileCopies(context, records, task) {
  const damagedPaths = await selectDamagedPaths(context.database);
  const items = listMediaItems(records);
  const { serverFiles, serverError } = await findServerFiles(context, items, task?.signal);
  const fileCopies = [];

  async function findSource({ path, remoteKey }) {
    const serverFile = serverFiles.get(remoteKey);
    if (serverFile) return { serverFile, bytes: serverFile.bytes };
    if (!path || damagedPaths.has(path)) return null;
    const sourceUri = context.files.getDocumentUri(path);
    return { sourceUri, bytes: await context.files.getFileSize(sourceUri) };
  }

  async function addFile(record, file, targetPath) {
    const source = await findSource(file);
    if (!source?.bytes) return null;
    fileCopies.push({ ...source, recordId: record.id, targetPath });
    return targetPath;
  }

  await runSteps(listMediaRecords(records), task, async (record) => {
    for (const item of record.media) {
      const paths = getArchivePaths(record, item);
      item.file = await addFile(record, getOriginalFile(item), paths.file);
      item.thumbnailFile = await addFile(record, getThumbnailFile(item), paths.thumbnailFile);
    }
  });
  return { records, fileCopies, serverError, ...estimateSizes(records, fileCopies) };
}

function estimateSizes(records, fileCopies) {
  const bytesByRecordId = new Map(
    records.memories.map(({ id, body }) => [id, body.length + RECORD_OVERHEAD_BYTES]),
  );
  for (const { recordId, bytes } of fileCopies) {
    bytesByRecordId.set(recordId, (bytesByRecordId.get(recordId) ?? 0) + bytes);
  }
  return { bytesByRecordId, estimatedBytes: sum([...bytesByRecordId.values()]) };
}

export async function previewExport(context, options, task) {
  const contents = await planFileCopies(context, await collectRecords(context, options), task);
  const downloads = contents.fileCopies.filter((copy) => copy.serverFile);
  return {
    ...summarizeRecords(contents.records),
    omittedRecapTitles: contents.records.omittedRecapTitles,
    omittedYearbookTitles: contents.records.omittedYearbookTitles ?? [],
    estimatedBytes: contents.estimatedBytes,
    downloadBytes: sumBy(downloads, (copy) => copy.bytes),
    parts: await planParts(context, contents),
    isPartlyPulled: contents.records.isPartlyPulled,
  };
}

/** `incompleteRecords` are the children and memories that lack the original of a media item. */
export function summarizeRecords(records) {
  const { children, recaps, yearbooks, letters } = records;
  const memories = records.memories.filter((memory) => !memory.deletedAt);
  const media = memories.flatMap((memory) => memory.media).filter((item) => item.file);
  return {
    childNames: children.map((child) => child.name),
    memoryCount: memories.length,
    counts: {
      photos: filterMediaByType(media, 'photo').length,
      videos: filterMediaByType(media, 'video').length,
      recordings: filterMediaByType(media, 'audio').length,
      recaps: recaps.filter((recap) => recap.story).length,
      yearbooks: yearbooks.filter((yearbook) => !isYearbookCleared(yearbook)).length,
      letters: letters.length,
    },
    incompleteRecords: listMediaRecords(records).filter((record) =>
      record.media.some((item) => !item.file),
    ),
  };
}

/** The names hold no text of the user's, so they are valid in every file system and URL. */
function getArchivePaths({ date }, { remoteKey, contentType }) {
  const directory = date ? `media/${splitDate(date).year}` : 'media/children';
  const name = date ? `${date}_${remoteKey}` : remoteKey;
  return {
    file: `${directory}/${name}.${getFileExtension(contentType)}`,
    thumbnailFile: `${directory}/thumbnails/${name}.jpg`,
  };
}

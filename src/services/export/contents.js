import { listMediaItems, listMediaRecords } from '@minnebo/domain/backupFormat.js';
import { splitDate } from '@minnebo/domain/calendarDate.js';
import { filterMediaByType, getFileExtension } from '@minnebo/domain/media.js';
import { isYearbookCleared } from '@minnebo/domain/yearbook.js';
import { selectDamagedPaths } from '../../database/storedFiles.js';
import { sumValues } from '../../utils/collections.js';
import { createSubtask, runSteps } from '../../utils/progress.js';
import { getOriginalFile, getThumbnailFile, verifyStoredFile } from '../media/verification.js';
import { collectRecords } from './records.js';

// An upper estimate of the JSON or HTML around the text of one memory.
const RECORD_OVERHEAD_BYTES = 2048;

/**
 * Returns `{ records, fileCopies, estimatedBytes }`. Each media item of `records` gets `file` and
 * `thumbnailFile`: its paths in the archive, or null for a file that is missing or damaged.
 * `options` is `{ format, includesPrivate, includesLetters, childId }`.
 */
export async function collectContents(context, options, task) {
  const records = await collectRecords(context, options);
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
  const fileCopies = [];

  async function addFile(sourcePath, targetPath) {
    const sourceUri = sourcePath && context.files.getDocumentUri(sourcePath);
    const bytes = sourceUri && (await context.files.getFileSize(sourceUri));
    if (!bytes || damagedPaths.has(sourcePath)) return null;
    fileCopies.push({ sourceUri, targetPath, bytes });
    return targetPath;
  }

  await runSteps(listMediaRecords(records), task, async (record) => {
    for (const item of record.media) {
      const paths = getArchivePaths(record, item);
      item.file = await addFile(item.localPath, paths.file);
      item.thumbnailFile = await addFile(item.thumbnailPath, paths.thumbnailFile);
    }
  });

  const sizes = [
    ...fileCopies.map((copy) => copy.bytes),
    ...records.memories.map((memory) => memory.body.length + RECORD_OVERHEAD_BYTES),
  ];
  return { records, fileCopies, estimatedBytes: sumValues(sizes) };
}

/** Returns what the export screen shows before the export starts. */
export async function previewExport(context, options, task) {
  const records = await collectRecords(context, options);
  const { estimatedBytes } = await planFileCopies(context, records, task);
  return { ...summarizeRecords(records), estimatedBytes };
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
      recaps: recaps.length,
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

import { saveRecords } from '../../../src/database/common/records.js';
import { createId } from '../../../src/services/common/ids.js';
import { getTimestamp } from '../../../src/services/common/time.js';
import { getYearbook } from '../../../src/services/yearbooks/content.js';
import { exportYearbook } from '../../../src/services/yearbooks/exportPdf.js';
import {
  createYearbook,
  saveChapter,
  saveCover,
} from '../../../src/services/yearbooks/yearbooks.js';
import { buildJpeg } from '../../fakes/media/mediaFiles.js';
import { addMemory, createPhotoAsset } from '../fixtures.js';

/** Returns the yearbook's ID. By default it covers 2026, so a memory of today is in chapter 6. */
export function addYearbook({ context }, child, fields) {
  return createYearbook(context, {
    childId: child.id,
    yearType: 'calendar',
    year: 2026,
    ...fields,
  });
}

/** Saves a memory with one photo of each of `photoOptions`, and returns it with its `photoIds`. */
export async function addPhotos(device, child, { photoOptions = [{}], ...fields } = {}) {
  const assets = photoOptions.map((options) => createPhotoAsset(device, options));
  const memory = await addMemory(device, child, { kind: 'photo', assets, ...fields });
  return { ...memory, photoIds: memory.media.map((item) => item.id) };
}

/** Saves `photoCount` memories with one photo each, and returns the photo IDs. */
export async function addPhotoSeries(device, child, photoCount) {
  const photoIds = [];
  while (photoIds.length < photoCount) photoIds.push(...(await addPhotos(device, child)).photoIds);
  return photoIds;
}

export function addHeart({ context }, { id, childId, authorId }) {
  const reaction = {
    id: createId(context),
    childId,
    memoryId: id,
    authorId,
    createdAt: getTimestamp(context),
  };
  return context.database.runTransaction((transaction) =>
    saveRecords(transaction, 'reaction', [reaction]),
  );
}

/** Gives each chapter a photo of 1 MB. With the cover photo, they are 17 MB of HTML. */
export async function addLargePhotos(device, child) {
  for (let month = 1; month <= 12; month += 1) {
    const bytes = Buffer.concat([buildJpeg({ width: 400, height: 300 })], 1_000_000);
    const date = `2026-${String(month).padStart(2, '0')}-05`;
    await addPhotos(device, child, { date, photoOptions: [{ bytes }] });
  }
}

export async function readChapter({ context }, id, month = 6) {
  return (await getYearbook(context, id)).chapters[month - 1];
}

export async function editChapter({ context }, id, { month = 6, text = null, photoIds = null }) {
  const { record } = await getYearbook(context, id);
  await saveChapter(context, { baseRecord: record, month, text, photoIds });
}

export async function editCover({ context }, id, fields) {
  const { record, cover } = await getYearbook(context, id);
  await saveCover(context, { ...cover, baseRecord: record, photoId: null, ...fields });
}

/** Exports the yearbook, and returns the `{ html, width, height }` that the printer received. */
export async function exportPrintJob({ context }, id) {
  await exportYearbook(context, { id });
  return context.printer.printJobs.at(-1);
}

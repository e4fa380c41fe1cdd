import { AppError } from '@minnebo/domain/errors.js';
import { truncateText } from '@minnebo/domain/text.js';
import { PAPER_SIZES } from '@minnebo/domain/yearbook.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { enqueueOperation } from '../export/operationQueue.js';
import { getSetting, getTranslator } from '../settings.js';
import { getYearbook } from './content.js';
import { layOutBook } from './pageLayout.js';
import { printBook } from './printBook.js';
import { assertPhotosPrintable } from './printImages.js';

/** Relative to the cache directory. */
export const YEARBOOK_DIRECTORY = 'yearbook';

const STAGING_DIRECTORY = `${YEARBOOK_DIRECTORY}/staging`;
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// At up to 4 bytes a character, this stays under the 255-byte limit of a file name.
const MAX_FILE_NAME_LENGTH = 60;

/** Returns the key of `PAPER_SIZES` that the user chose, or that of the device's region. */
export async function getPaperSize(context) {
  const regionSize = LETTER_REGIONS.includes(context.locale.getRegionCode()) ? 'letter' : 'a4';
  return (await getSetting(context, 'paperSize')) ?? regionSize;
}

/**
 * Prints the yearbook and opens the share sheet or, if `savesToDirectory`, the directory picker.
 * Returns the name of a saved file, and otherwise null. A book with a private photo or text rejects
 * with `private_content` unless `isPrivateContentConfirmed` is true.
 */
export async function exportYearbook(
  context,
  { id, savesToDirectory = false, isPrivateContentConfirmed = false },
  task = {},
) {
  const t = await getTranslator(context);
  const yearbook = await getYearbook(context, id);
  if (!isPrivateContentConfirmed) assertNoPrivateContent(t, yearbook);

  const uri = await enqueueOperation(context, () => writePdf(context, t, yearbook, task));
  throwIfAborted(task.signal);
  task.onProgress?.(1);
  if (savesToDirectory) return context.documentPicker.saveToDirectory(uri);
  const { title } = yearbook.cover;
  await context.sharing.shareFile(uri, { contentType: 'application/pdf', title });
  return null;
}

function assertNoPrivateContent(t, { cover, chapters }) {
  const parts = [{ ...cover, title: t('yearbook.cover') }, ...chapters];
  const titles = parts.filter((part) => part.isPrivate).map((part) => part.title);
  if (titles.length === 0) return;
  throw new AppError(
    'private_content',
    `${titles.length} parts are private and isPrivateContentConfirmed is false`,
    { titles: titles.join(', ') },
  );
}

/** Returns the URI of the PDF. */
async function writePdf(context, t, yearbook, task) {
  const { files } = context;
  const { cover, chapters } = yearbook;
  const photos = [cover.photo, ...chapters.flatMap((chapter) => chapter.photos)].filter(Boolean);
  await assertPhotosPrintable(context, t, photos);

  const paper = PAPER_SIZES[await getPaperSize(context)];
  const book = { title: cover.title, paper, pages: layOutBook(yearbook, paper) };
  const targetUri = files.getCacheUri(`${YEARBOOK_DIRECTORY}/${getFileName(t, cover.title)}`);
  // The receiving app can read a shared file later, so the previous PDF is deleted only now.
  await files.deleteDirectory(files.getCacheUri(YEARBOOK_DIRECTORY));
  try {
    await printBook(context, t, { book, stagingDirectory: STAGING_DIRECTORY, targetUri }, task);
  } finally {
    await files.deleteDirectory(files.getCacheUri(STAGING_DIRECTORY));
  }
  return targetUri;
}

function getFileName(t, title) {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  const baseName = truncateText(words.join(' '), MAX_FILE_NAME_LENGTH).trim();
  return `${baseName || t('yearbook.title')}.pdf`;
}

import { AppError } from '@minnebo/domain/errors.js';
import { truncateText } from '@minnebo/domain/text.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { enqueueOperation } from '../common/operationQueue.js';
import { getSetting, getTranslator } from '../settings.js';
import { getYearbook } from './content.js';
import { parseCoverSize } from './coverSize.js';
import { layOutBook } from './layout/bookLayout.js';
import { layOutShopCover } from './layout/coverLayout.js';
import { listPhotoElements } from './layout/elements.js';
import { printBook } from './printBook.js';
import { assertPhotosPrintable } from './printImages.js';

/** Relative to the cache directory. */
export const YEARBOOK_DIRECTORY = 'yearbook';

const STAGING_DIRECTORY = `${YEARBOOK_DIRECTORY}/staging`;
// The print shop needs both files, so exporting the cover must not delete the pages.
const COVER_DIRECTORY = `${YEARBOOK_DIRECTORY}/cover`;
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
 * with `confirmation_required` unless `isConfirmed` is true.
 *
 * `edition` is `home`, `shopPages` or `shopCover`, which needs the typed `coverSize`.
 */
export async function exportYearbook(
  context,
  { id, edition = 'home', coverSize, savesToDirectory = false, isConfirmed = false },
  task = {},
) {
  const t = await getTranslator(context);
  const yearbook = await getYearbook(context, id);
  const book = await buildBook(context, t, yearbook, { edition, coverSize });
  const chapters = edition === 'shopCover' ? [] : yearbook.chapters;
  if (!isConfirmed) assertNoPrivateContent(t, { cover: yearbook.cover, chapters });

  const uri = await enqueueOperation(context, () => writePdf(context, t, book, task));
  throwIfAborted(task.signal);
  task.onProgress?.(1);
  if (savesToDirectory) return context.documentPicker.saveToDirectory(uri);
  await context.sharing.shareFile(uri, { contentType: 'application/pdf', title: book.title });
  return null;
}

/** Returns the `book` of `printBook`, with its `edition`. */
async function buildBook(context, t, yearbook, { edition, coverSize }) {
  const formatName = edition === 'home' ? await getPaperSize(context) : 'shop';
  const layout =
    edition === 'shopCover'
      ? layOutShopCover(yearbook.cover, parseCoverSize(coverSize))
      : layOutBook(t, yearbook, formatName);
  return { ...layout, edition, title: yearbook.cover.title };
}

function assertNoPrivateContent(t, { cover, chapters }) {
  const parts = [{ ...cover, title: t('yearbook.cover') }, ...chapters];
  const titles = parts.filter((part) => part.isPrivate).map((part) => part.title);
  if (titles.length === 0) return;
  throw new AppError('confirmation_required', `${titles.length} parts are private`, {
    reason: 'privateContent',
    titles: titles.join(', '),
  });
}

/** Returns the URI of the PDF. */
async function writePdf(context, t, book, task) {
  const { files } = context;
  const photos = book.pages.flatMap(listPhotoElements).map(({ photo }) => photo);
  await assertPhotosPrintable(context, t, photos);

  const outputDirectory = book.edition === 'shopCover' ? COVER_DIRECTORY : YEARBOOK_DIRECTORY;
  const targetUri = files.getCacheUri(`${outputDirectory}/${getFileName(t, book)}`);
  // The receiving app can read a shared file later, so the previous PDF is deleted only now.
  await files.deleteDirectory(files.getCacheUri(outputDirectory));
  try {
    await printBook(context, t, { book, stagingDirectory: STAGING_DIRECTORY, targetUri }, task);
  } finally {
    await files.deleteDirectory(files.getCacheUri(STAGING_DIRECTORY));
  }
  return targetUri;
}

function getFileName(t, { title, edition }) {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  const baseName = truncateText(words.join(' '), MAX_FILE_NAME_LENGTH).trim();
  return `${t(`yearbook.fileNames.${edition}`, { title: baseName || t('yearbook.title') })}.pdf`;
}

import { AppError } from '@minnebo/domain/errors.js';
import { PAPER_SIZES } from '@minnebo/domain/yearbook.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { createSubtask } from '../../utils/progress.js';
import { assertFreeSpace } from '../media/files.js';
import { getSetting, getTranslator } from '../settings.js';
import { renderBookHtml } from './bookHtml.js';
import { getYearbook } from './content.js';
import { layOutBook } from './pageLayout.js';
import { assertPhotosPrintable, encodeImages } from './printImages.js';

/** Relative to the cache directory. */
export const YEARBOOK_DIRECTORY = 'yearbook';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// The printer reports no progress, so it gets the remaining share.
const IMAGE_PROGRESS_SHARE = 0.85;
// At up to 4 bytes a character, this stays under the 255-byte limit of a file name.
const MAX_FILE_NAME_LENGTH = 60;

/** Returns the key of `PAPER_SIZES` that the user chose, or that of the device's region. */
export async function getPaperSize(context) {
  const regionSize = LETTER_REGIONS.includes(context.locale.getRegionCode()) ? 'letter' : 'a4';
  return (await getSetting(context, 'paperSize')) ?? regionSize;
}

/**
 * Prints the yearbook and opens the share sheet. A book with a private photo or text rejects with
 * `private_content` unless `isPrivateContentConfirmed` is true.
 */
export async function exportYearbook(
  context,
  { id, isPrivateContentConfirmed = false },
  task = {},
) {
  const { files, printer, sharing } = context;
  const t = await getTranslator(context);
  const yearbook = await getYearbook(context, id);
  if (!isPrivateContentConfirmed) assertNoPrivateContent(t, yearbook);

  const paper = PAPER_SIZES[await getPaperSize(context)];
  const imageTask = createSubtask(task, 0, IMAGE_PROGRESS_SHARE);
  const bookHtml = await buildBookHtml(context, t, { yearbook, paper }, imageTask);
  throwIfAborted(task.signal);
  // The receiving app can read a shared file later, so the previous PDF is deleted only now.
  await files.deleteDirectory(files.getCacheUri(YEARBOOK_DIRECTORY));
  await assertFreeSpace(context, bookHtml.length);

  const { title } = yearbook.cover;
  const uri = files.getCacheUri(`${YEARBOOK_DIRECTORY}/${getFileName(t, title)}`);
  await files.moveFile(await printer.printToPdf(bookHtml, paper), uri);
  throwIfAborted(task.signal);
  task.onProgress?.(1);
  await sharing.shareFile(uri, { contentType: 'application/pdf', title });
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

async function buildBookHtml(context, t, { yearbook, paper }, task) {
  const { cover, chapters } = yearbook;
  const photos = [cover.photo, ...chapters.flatMap((chapter) => chapter.photos)].filter(Boolean);
  await assertPhotosPrintable(context, t, photos);

  const layout = layOutBook(yearbook, paper);
  const frames = [layout.cover, ...layout.pages].flatMap((page) => page.frames);
  const imagesByFrame = await encodeImages(context, t, frames, task);
  const fontUris = await context.fonts.getFontUris();
  const fonts = {
    regular: await context.files.readBase64(fontUris.regular),
    semiBold: await context.files.readBase64(fontUris.semiBold),
  };
  return renderBookHtml(t, { title: cover.title, layout, paper, imagesByFrame, fonts });
}

function getFileName(t, title) {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  const baseName = [...words.join(' ')].slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${baseName || t('yearbook.title')}.pdf`;
}

import { sumBy } from 'es-toolkit/math';
import { throwIfAborted } from '../../utils/cancellation.js';
import { splitBySize } from '../../utils/collections.js';
import { countHtmlBytes, MAX_PRINT_JOB_BYTES } from '../../utils/printJob.js';
import { createSubtask, runSteps } from '../../utils/progress.js';
import { assertFreeSpace } from '../media/files.js';
import { renderDocument, renderPage } from './bookHtml.js';
import { listPhotoElements } from './layout/elements.js';
import { encodeImages } from './printImages.js';

// A WebView rounds the paper's height down, and a full-height page would overflow onto a blank one.
// Android also takes only whole points. So the paper is larger, and merging crops it to the page.
const EXTRA_PAPER_HEIGHT = 16;

/**
 * Writes the PDF of `book`, which is `{ title, pageSize, pages }`, to `targetUri`. Its temporary files
 * go to `stagingDirectory`, which is relative to the cache directory.
 */
export async function printBook(context, t, { book, stagingDirectory, targetUri }, task) {
  const { files, printer } = context;
  const frames = book.pages.flatMap(listPhotoElements);
  const imageTask = createSubtask(task, 0, 0.7);
  const imageFiles = await encodeImages(context, t, { frames, stagingDirectory }, imageTask);
  const source = { ...book, imageFiles, fonts: await readFonts(context) };
  const parts = splitIntoParts(t, source);
  // A PDF is smaller than its HTML, and the parts and the merged file exist at the same time.
  await assertFreeSpace(context, 2 * parts.length * MAX_PRINT_JOB_BYTES);

  const { width, height } = book.pageSize;
  const paper = { width: Math.ceil(width), height: Math.ceil(height) + EXTRA_PAPER_HEIGHT };
  const partUris = [];
  await runSteps(parts, createSubtask(task, 0.7, 0.9), async (pages) => {
    const partUri = files.getCacheUri(`${stagingDirectory}/${partUris.length}.pdf`);
    const partHtml = await renderPart(context, t, source, pages);
    await files.moveFile(await printer.printToPdf(partHtml, paper), partUri);
    partUris.push(partUri);
  });
  throwIfAborted(task.signal);
  await printer.mergePdfs(partUris, targetUri, book.pageSize);
}

async function readFonts({ files, fonts }) {
  const { regular, semiBold } = await fonts.getFontUris();
  return { regular: await files.readBase64(regular), semiBold: await files.readBase64(semiBold) };
}

/** Returns the pages of each print job. The base64 sizes are calculated from `imageFiles`. */
function splitIntoParts(t, source) {
  const { pages, imageFiles } = source;
  const getImageBytes = (frame) => 4 * Math.ceil(imageFiles.get(frame).bytes / 3);
  const getPageBytes = (page) =>
    countHtmlBytes(String(renderPage(page, new Map()))) +
    sumBy(listPhotoElements(page), getImageBytes);
  const emptyDocumentBytes = countHtmlBytes(renderDocument(t, source, []));
  return splitBySize(pages, MAX_PRINT_JOB_BYTES - emptyDocumentBytes, getPageBytes);
}

async function renderPart({ files }, t, source, pages) {
  const sections = [];
  for (const page of pages) {
    const images = new Map();
    for (const frame of listPhotoElements(page)) {
      images.set(frame, await files.readBase64(source.imageFiles.get(frame).uri));
    }
    sections.push(renderPage(page, images));
  }
  return renderDocument(t, source, sections);
}

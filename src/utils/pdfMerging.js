import { PDFDocument } from '@cantoo/pdf-lib';

/**
 * Writes the pages of `sourceUris`, in order, to `targetUri`, with the first file's metadata. An
 * optional `pageSize` of `{ width, height, bleed }` in points crops each page at its top left corner.
 */
export async function mergePdfFiles(files, [firstUri, ...otherUris], targetUri, pageSize) {
  const mergedDocument = await loadDocument(files, firstUri);
  for (const uri of otherUris) {
    const document = await loadDocument(files, uri);
    const pages = await mergedDocument.copyPages(document, document.getPageIndices());
    for (const page of pages) mergedDocument.addPage(page);
  }
  if (pageSize) mergedDocument.getPages().forEach((page) => cropPage(page, pageSize));
  await files.deleteFile(targetUri);
  await files.writeBytes(targetUri, 0, await mergedDocument.save());
}

function cropPage(page, { width, height, bleed }) {
  // The origin of a PDF page is its bottom left corner.
  page.translateContent(0, height - page.getHeight());
  page.setMediaBox(0, 0, width, height);
  page.setCropBox(0, 0, width, height);
  page.setBleedBox(0, 0, width, height);
  page.setTrimBox(bleed, bleed, width - 2 * bleed, height - 2 * bleed);
}

async function loadDocument(files, uri) {
  const bytes = await files.readBytes(uri, 0, await files.getFileSize(uri));
  return PDFDocument.load(bytes, { throwOnInvalidObject: true, updateMetadata: false });
}

import { PDFDocument } from '@cantoo/pdf-lib';

/** Writes the pages of `sourceUris`, in order, to `targetUri`, with the first file's metadata. */
export async function mergePdfFiles(files, [firstUri, ...otherUris], targetUri) {
  const mergedDocument = await loadDocument(files, firstUri);
  for (const uri of otherUris) {
    const document = await loadDocument(files, uri);
    const pages = await mergedDocument.copyPages(document, document.getPageIndices());
    for (const page of pages) mergedDocument.addPage(page);
  }
  await files.deleteFile(targetUri);
  await files.writeBytes(targetUri, 0, await mergedDocument.save());
}

async function loadDocument(files, uri) {
  const bytes = await files.readBytes(uri, 0, await files.getFileSize(uri));
  return PDFDocument.load(bytes, { throwOnInvalidObject: true, updateMetadata: false });
}

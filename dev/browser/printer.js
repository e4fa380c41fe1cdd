import { assertPrintJobSize } from '../../src/utils/printJob.js';
import { files, writeBlob } from './files.js';

// A page cannot write a PDF, so each file holds HTML, which the browser can print.

const CONTENT_TYPE = 'text/html';

async function printToPdf(html) {
  assertPrintJobSize(html);
  return URL.createObjectURL(new Blob([html], { type: CONTENT_TYPE }));
}

async function readDocument(uri) {
  return new DOMParser().parseFromString(await files.readText(uri), CONTENT_TYPE);
}

async function mergePdfs(sourceUris, targetUri) {
  const [mergedDocument, ...otherDocuments] = await Promise.all(sourceUris.map(readDocument));
  for (const { body } of otherDocuments) mergedDocument.body.append(...body.children);
  const html = `<!doctype html>${mergedDocument.documentElement.outerHTML}`;
  await writeBlob(targetUri, new Blob([html], { type: CONTENT_TYPE }));
}

export const printer = { printToPdf, mergePdfs };

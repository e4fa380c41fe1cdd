import { printToFileAsync } from 'expo-print';
import { awaitWithTimeout } from '../utils/cancellation.js';
import { assertPrintJobSize } from '../utils/printJob.js';
import { files } from './files.js';

// `printToFileAsync` never settles if its WebView runs out of memory.
const PRINT_TIMEOUT_MS = 120_000;

async function printToPdf(html, { width, height }) {
  assertPrintJobSize(html);
  const options = {
    html,
    width,
    height,
    // iOS only. Android takes the margins from the document's @page rule.
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android otherwise scales the text by the system font size.
    textZoom: 100,
  };
  const { uri } = await awaitWithTimeout(printToFileAsync(options), PRINT_TIMEOUT_MS);
  return uri;
}

async function mergePdfs(sourceUris, targetUri, pageSize) {
  // Only a yearbook needs the PDF library, so the app does not evaluate it at startup.
  const { mergePdfFiles } = require('../utils/pdfMerging.js');
  await mergePdfFiles(files, sourceUris, targetUri, pageSize);
}

export const printer = { printToPdf, mergePdfs };

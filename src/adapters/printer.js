import { printToFileAsync } from 'expo-print';
import { awaitWithTimeout } from '../utils/cancellation.js';

// A WebView that runs out of memory never answers.
const PRINT_TIMEOUT_MS = 120_000;

async function printToPdf(html, { width, height }) {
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

export const printer = { printToPdf };

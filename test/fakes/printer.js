import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { assertPrintJobSize } from '../../src/utils/printJob.js';

/** Renders nothing: in place of a PDF, a file holds the HTML of its print jobs. */
export function createFakePrinter(disk) {
  const printJobs = [];
  return {
    async printToPdf(html, { width, height }) {
      assertPrintJobSize(html);
      printJobs.push({ html, width, height });
      return disk.writeTemporaryFile('pdf', Buffer.from(html));
    },
    async mergePdfs(sourceUris, targetUri) {
      const bytes = Buffer.concat(sourceUris.map((uri) => readFileSync(fileURLToPath(uri))));
      writeFileSync(disk.prepareWrite(targetUri, bytes.length), bytes);
    },

    printJobs,
  };
}

/** Records the HTML. The file that it returns has a PDF header and no pages. */
export function createFakePrinter(disk) {
  const printJobs = [];
  return {
    async printToPdf(html, { width, height }) {
      printJobs.push({ html, width, height });
      return disk.writeTemporaryFile('pdf', Buffer.from('%PDF-1.7\n%%EOF\n'));
    },

    printJobs,
  };
}

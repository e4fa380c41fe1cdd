import './nativeMocks/install.js';
import { PDFDocument } from '@cantoo/pdf-lib';
import { printToFileAsync } from 'expo-print';
import { files } from '../../../src/adapters/files.js';
import { printer } from '../../../src/adapters/printer.js';
import { createDirectories, deleteDirectories } from './nativeMocks/fileSystem.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/1.pdf', numberOfPages: 13 })),
}));

const A4_SIZE = { width: 595, height: 842 };

afterEach(() => jest.useRealTimers());

test('printToPdf returns the URI of the PDF', async () => {
  expect(await printer.printToPdf('<p>Mira</p>', A4_SIZE)).toBe('file:///cache/1.pdf');
});

test('printToPdf requests the page size without margins or text scaling', async () => {
  await printer.printToPdf('<p>Mira</p>', A4_SIZE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Mira</p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('printToPdf rejects when the WebView never answers', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));

  const printing = printer.printToPdf('<p>Mira</p>', A4_SIZE);
  jest.runAllTimers();

  await expect(printing).rejects.toMatchObject({ code: 'timeout' });
});

test('printToPdf accepts 14 MB of HTML', async () => {
  expect(await printer.printToPdf('a'.repeat(14_000_000), A4_SIZE)).toBe('file:///cache/1.pdf');
});

test('printToPdf rejects HTML above 14 MB in UTF-8', async () => {
  await expect(printer.printToPdf('å'.repeat(7_000_001), A4_SIZE)).rejects.toThrow(
    'htmlBytes 14000002 exceeds the maximum 14000000',
  );
});

describe('mergePdfs', () => {
  const TARGET_URI = files.getCacheUri('yearbook/Åsa 2026.pdf');

  beforeEach(createDirectories);
  afterEach(deleteDirectories);

  async function writePdf(fileName, pageWidths) {
    const document = await PDFDocument.create();
    for (const width of pageWidths) document.addPage([width, 842]);
    const uri = files.getCacheUri(fileName);
    await files.writeBytes(uri, 0, await document.save());
    return uri;
  }

  test('writes the pages of every source in order', async () => {
    const sourceUris = [await writePdf('0.pdf', [100, 200]), await writePdf('1.pdf', [300, 400])];

    await printer.mergePdfs(sourceUris, TARGET_URI);

    const document = await PDFDocument.load(await files.readBase64(TARGET_URI));
    expect(document.getPages().map((page) => page.getWidth())).toEqual([100, 200, 300, 400]);
  });

  test('crops each page to pageSize', async () => {
    const pageSize = { width: 594.5, height: 826, bleed: 0 };

    await printer.mergePdfs([await writePdf('0.pdf', [595])], TARGET_URI, pageSize);

    const document = await PDFDocument.load(await files.readBase64(TARGET_URI));
    expect(document.getPage(0).getSize()).toEqual({ width: 594.5, height: 826 });
  });

  test('rejects an empty source instead of omitting its pages', async () => {
    const emptyUri = files.getCacheUri('1.pdf');
    await files.writeText(emptyUri, '');

    const merging = printer.mergePdfs([await writePdf('0.pdf', [100]), emptyUri], TARGET_URI);

    await expect(merging).rejects.toThrow('No PDF header found');
  });
});

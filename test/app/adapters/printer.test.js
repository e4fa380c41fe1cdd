import { printToFileAsync } from 'expo-print';
import { printer } from '../../../src/adapters/printer.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/1.pdf', numberOfPages: 13 })),
}));
jest.useFakeTimers();

const A4_SIZE = { width: 595, height: 842 };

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
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));

  const printing = printer.printToPdf('<p>Mira</p>', A4_SIZE);
  jest.runAllTimers();

  await expect(printing).rejects.toMatchObject({ code: 'timeout' });
});

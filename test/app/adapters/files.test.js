import './nativeMocks/install.js';
import { files } from '../../../src/adapters/files.js';
import fileSystem, { createDirectories, deleteDirectories } from './nativeMocks/fileSystem.js';

const SOURCE_URI = files.getCacheUri('source.txt');
const TARGET_URI = files.getDocumentUri('media/2025/target.txt');
const MEDIA_URL = 'https://api.example.test/media/1';

beforeEach(createDirectories);
afterEach(deleteDirectories);

test('getDocumentUri percent-encodes the relative path', () => {
  expect(files.getDocumentUri('media/år #1 100%.pdf')).toBe(
    `${fileSystem.documentDirectory}media/%C3%A5r%20%231%20100%25.pdf`,
  );
});

test('writeText creates the parent directories', async () => {
  await files.writeText(TARGET_URI, 'snö');

  expect(await files.readText(TARGET_URI)).toBe('snö');
});

test('appendText creates the file and then extends it', async () => {
  await files.appendText(TARGET_URI, 'snö');
  await files.appendText(TARGET_URI, 'gubbe ⛄');

  expect(await files.readText(TARGET_URI)).toBe('snögubbe ⛄');
});

test.each([
  ['getFileSize', 3],
  ['getFileHash', '900150983cd24fb0d6963f7d28e17f72'],
  ['readBase64', 'YWJj'],
])('%s of "abc" is %p', async (functionName, expected) => {
  await files.writeText(SOURCE_URI, 'abc');

  expect(await files[functionName](SOURCE_URI)).toBe(expected);
});

test.each([
  ['getFileSize', null],
  ['listDirectory', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('%s resolves to %p for a missing path', async (functionName, expected) => {
  await expect(files[functionName](TARGET_URI)).resolves.toEqual(expected);
});

describe.each([
  ['copyFile', 3],
  ['moveFile', null],
])('%s', (functionName, expectedSourceSize) => {
  beforeEach(() => files.writeText(SOURCE_URI, 'new'));

  test('creates the parent directories', async () => {
    await files[functionName](SOURCE_URI, TARGET_URI);

    expect(await files.readText(TARGET_URI)).toBe('new');
  });

  test('replaces an existing target', async () => {
    await files.writeText(TARGET_URI, 'old');

    await files[functionName](SOURCE_URI, TARGET_URI);

    expect(await files.readText(TARGET_URI)).toBe('new');
  });

  test(`leaves a source of size ${expectedSourceSize}`, async () => {
    await files[functionName](SOURCE_URI, TARGET_URI);

    expect(await files.getFileSize(SOURCE_URI)).toBe(expectedSourceSize);
  });
});

test('deleteDirectory deletes nested files', async () => {
  await files.writeText(TARGET_URI, 'abc');

  await files.deleteDirectory(files.getDocumentUri('media'));

  expect(await files.getFileSize(TARGET_URI)).toBeNull();
});

test('listDirectory returns decoded names and marks directories', async () => {
  await files.writeText(TARGET_URI, '');
  await files.writeText(files.getDocumentUri('media/a b.txt'), '');

  expect(await files.listDirectory(files.getDocumentUri('media'))).toEqual([
    { name: '2025', uri: files.getDocumentUri('media/2025/'), isDirectory: true },
    { name: 'a b.txt', uri: files.getDocumentUri('media/a b.txt'), isDirectory: false },
  ]);
});

test('readBytes returns fewer bytes at the end of the file', async () => {
  await files.writeText(SOURCE_URI, 'abc');

  expect(await files.readBytes(SOURCE_URI, 1, 10)).toEqual(Uint8Array.of(98, 99));
});

test('writeBytes changes only the given range', async () => {
  await files.writeText(SOURCE_URI, 'abc');

  await files.writeBytes(SOURCE_URI, 1, Uint8Array.of(88));

  expect(await files.readText(SOURCE_URI)).toBe('aXc');
});

test('getAvailableBytes includes the space that iOS can purge', async () => {
  expect(await files.getAvailableBytes()).toBe(8000);
});

describe('downloadFile', () => {
  test('stores a complete download at the target', async () => {
    fileSystem.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
      file.write('complete');
      return file.uri;
    });

    await files.downloadFile(MEDIA_URL, TARGET_URI);

    expect(await files.readText(TARGET_URI)).toBe('complete');
  });

  test('sends the headers', async () => {
    fileSystem.downloadFileAsync.mockImplementationOnce(async (_url, file, { headers }) => {
      file.write(headers.Range);
      return file.uri;
    });

    await files.downloadFile(MEDIA_URL, TARGET_URI, { headers: { Range: 'bytes=2-4' } });

    expect(await files.readText(TARGET_URI)).toBe('bytes=2-4');
  });

  test('leaves no file after a failed download', async () => {
    fileSystem.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
      file.write('partial');
      throw new Error('Connection reset');
    });

    await expect(files.downloadFile(MEDIA_URL, TARGET_URI)).rejects.toThrow('Connection reset');

    expect(await files.getFileSize(TARGET_URI)).toBeNull();
    expect(await files.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('rejects when the signal is aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const download = files.downloadFile(MEDIA_URL, TARGET_URI, { signal: controller.signal });

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });
});

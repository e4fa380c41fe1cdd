import './nativeMocks/install.js';
import { appendFileSync } from 'node:fs';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { archiver } from '../../../src/adapters/archiver.js';
import { files } from '../../../src/adapters/files.js';
import { createDirectories, deleteDirectories } from './nativeMocks/fileSystem.js';

const ARCHIVE_URI = files.getCacheUri('exports/Åsa 2025.zip');

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
}

beforeAll(() => {
  NativeModules.RNZipArchive = {
    // Like Android's, it takes decoded paths and appends to an existing archive.
    zipFiles: async ([sourcePath], archivePath) => appendFileSync(archivePath, sourcePath),
    unzip: jest.fn(async () => emitProgress(0.5)),
    getUncompressedSize: async (archivePath) => ({ '/my backup.zip': 1234 })[archivePath],
    cancel: jest.fn(async () => {}),
    addListener() {},
    removeListeners() {},
  };
});
beforeEach(createDirectories);
afterEach(deleteDirectories);

test('createArchive passes decoded paths', async () => {
  await archiver.createArchive('file:///my%20export', ARCHIVE_URI);

  expect(await files.readText(ARCHIVE_URI)).toBe('/my export');
});

test('createArchive replaces an existing archive', async () => {
  await archiver.createArchive('file:///first', ARCHIVE_URI);

  await archiver.createArchive('file:///second', ARCHIVE_URI);

  expect(await files.readText(ARCHIVE_URI)).toBe('/second');
});

test('extractArchive passes decoded paths', async () => {
  await archiver.extractArchive('file:///my%20backup.zip', 'file:///%C3%A5r');

  expect(NativeModules.RNZipArchive.unzip).toHaveBeenLastCalledWith(
    '/my backup.zip',
    '/år',
    'UTF-8',
    null,
  );
});

test('onProgress receives events only until the operation ends', async () => {
  const onProgress = jest.fn();

  await archiver.extractArchive(ARCHIVE_URI, 'file:///restore', { onProgress });
  emitProgress(0.9);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('getUncompressedBytes returns the size of the decoded path', async () => {
  expect(await archiver.getUncompressedBytes('file:///my%20backup.zip')).toBe(1234);
});

test('aborting the signal cancels the native operation', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const extraction = archiver.extractArchive(ARCHIVE_URI, 'file:///restore', options);

  await expect(extraction).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
  expect(NativeModules.RNZipArchive.cancel).toHaveBeenCalledTimes(1);
});

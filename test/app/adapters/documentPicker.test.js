import './nativeMocks/install.js';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { documentPicker } from '../../../src/adapters/documentPicker.js';
import { files } from '../../../src/adapters/files.js';
import fileSystem, { createDirectories, deleteDirectories } from './nativeMocks/fileSystem.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'file:///tmp/Inbox/1.zip', true],
  ['android', 'content://downloads/document/1', false],
])(
  'pickArchive on %s returns %s with isTemporaryCopy %s',
  async (platform, uri, isTemporaryCopy) => {
    jest.replaceProperty(Platform, 'OS', platform);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, size: 1234 }] });

    expect(await documentPicker.pickArchive()).toEqual({ uri, bytes: 1234, isTemporaryCopy });
  },
);

test('pickArchive returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await documentPicker.pickArchive()).toBeNull();
});

describe('saveToDirectory', () => {
  const SOURCE_URI = files.getCacheUri('export/Åsa 2026.zip');

  beforeEach(async () => {
    createDirectories();
    await files.writeText(SOURCE_URI, 'new');
    fileSystem.pickDirectoryAsync.mockResolvedValue({ uri: fileSystem.documentDirectory });
  });
  afterEach(deleteDirectories);

  function writeSavedFile(fileName, text) {
    return files.writeText(files.getDocumentUri(fileName), text);
  }

  async function readSavedFiles() {
    const entries = await files.listDirectory(fileSystem.documentDirectory);
    const readEntry = async ({ name, uri }) => [name, await files.readText(uri)];
    return Object.fromEntries(await Promise.all(entries.map(readEntry)));
  }

  test('copies the file to the picked directory and returns its name', async () => {
    expect(await documentPicker.saveToDirectory(SOURCE_URI)).toBe('Åsa 2026.zip');
    expect(await readSavedFiles()).toEqual({ 'Åsa 2026.zip': 'new' });
  });

  test('returns null on cancel', async () => {
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });

    expect(await documentPicker.saveToDirectory(SOURCE_URI)).toBeNull();
  });

  test('numbers the copy instead of replacing a file', async () => {
    await writeSavedFile('Åsa 2026.zip', 'first');
    await writeSavedFile('Åsa 2026-2.zip', 'second');

    await documentPicker.saveToDirectory(SOURCE_URI);

    expect(await readSavedFiles()).toEqual({
      'Åsa 2026.zip': 'first',
      'Åsa 2026-2.zip': 'second',
      'Åsa 2026-3.zip': 'new',
    });
  });

  test('numbers the copy when the listing does not show file names', async () => {
    await writeSavedFile('Åsa 2026.zip', 'first');
    jest.spyOn(Directory.prototype, 'list').mockReturnValue([{ name: 'msf:1042' }]);

    expect(await documentPicker.saveToDirectory(SOURCE_URI)).toBe('Åsa 2026-2.zip');
  });

  test('keeps the source at its URI after a numbered copy', async () => {
    await writeSavedFile('Åsa 2026.zip', 'first');

    await documentPicker.saveToDirectory(SOURCE_URI);

    expect(await files.readText(SOURCE_URI)).toBe('new');
  });

  test('deletes only the truncated copy when the disk fills up', async () => {
    await writeSavedFile('Åsa 2026.zip', 'first');
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      await writeSavedFile('Åsa 2026-2.zip', 'n');
      throw new Error('write failed: ENOSPC (No space left on device)');
    });

    await expect(documentPicker.saveToDirectory(SOURCE_URI)).rejects.toThrow('ENOSPC');
    expect(await readSavedFiles()).toEqual({ 'Åsa 2026.zip': 'first' });
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../../../src/adapters/documentPicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('pickArchive returns the temporary copy', async () => {
  const assets = [{ uri: 'file:///cache/1.zip', name: 'Minnebo.zip', size: 1234 }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });

  expect(await documentPicker.pickArchive()).toEqual({
    uri: 'file:///cache/1.zip',
    fileName: 'Minnebo.zip',
    bytes: 1234,
  });
});

test('pickArchive returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await documentPicker.pickArchive()).toBeNull();
});

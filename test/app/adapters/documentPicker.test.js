import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from '../../../src/adapters/documentPicker.js';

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

import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../../../src/adapters/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile opens the share sheet with the type and title', async () => {
  await sharing.shareFile('file:///a.pdf', { contentType: 'application/pdf', title: 'Yearbook' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Yearbook',
  });
});

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Join Mira’s journal');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join Mira’s journal' });
});

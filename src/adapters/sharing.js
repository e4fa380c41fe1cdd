import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

async function shareFile(uri, { contentType, title }) {
  await shareAsync(uri, { mimeType: contentType, dialogTitle: title });
}

async function shareText(text) {
  await Share.share({ message: text });
}

export const sharing = { shareFile, shareText };

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

// Android's document providers label a zip file with any of these types.
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickArchive() {
  // The module copies on the main thread, which would freeze the app for a file of gigabytes.
  const result = await getDocumentAsync({ type: ARCHIVE_TYPES, copyToCacheDirectory: false });
  if (result.canceled) return null;
  const [{ uri, size }] = result.assets;
  // iOS returns a copy in the app's temporary directory, and Android a content URI of the original.
  return { uri, bytes: size ?? 0, isTemporaryCopy: Platform.OS === 'ios' };
}

export const documentPicker = { pickArchive };

import { getDocumentAsync } from 'expo-document-picker';

// Android's document providers label a zip file with any of these types.
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickArchive() {
  const result = await getDocumentAsync({ type: ARCHIVE_TYPES, copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ uri, name, size }] = result.assets;
  return { uri, fileName: name, bytes: size };
}

export const documentPicker = { pickArchive };

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { runSystemPicker } from './systemPicker.js';

// Android's document providers label a zip file with any of these types.
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickArchive() {
  // The module copies on the main thread, which would freeze the app for a file of gigabytes.
  const result = await runSystemPicker(() =>
    getDocumentAsync({ type: ARCHIVE_TYPES, copyToCacheDirectory: false }),
  );
  if (result.canceled) return null;
  const [{ uri, size }] = result.assets;
  // iOS returns a copy in the app's temporary directory, and Android a content URI of the original.
  return { uri, bytes: size ?? 0, isTemporaryCopy: Platform.OS === 'ios' };
}

async function saveToDirectory(uri) {
  const directory = await pickDirectory();
  if (!directory) return null;
  const file = new File(uri);
  const { name, extension, parentDirectory } = file;
  const baseName = name.slice(0, -extension.length);
  try {
    // A copy in a picked directory always takes its source's name, so the source is renamed.
    for (let suffix = 2; !(await copyUnlessExists(file, directory)); suffix += 1) {
      await file.move(new File(parentDirectory, `${baseName}-${suffix}${extension}`));
    }
    return file.name;
  } finally {
    if (file.name !== name) await file.move(new File(uri));
  }
}

async function pickDirectory() {
  try {
    return await runSystemPicker(() => Directory.pickDirectoryAsync());
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

/** Returns false if `directory` already has a file of that name. */
async function copyUnlessExists(file, directory) {
  const findCopy = () => directory.list().find((entry) => entry.name === file.name);
  if (findCopy()) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    // `name` comes from the URI, so findCopy misses a file whose provider uses opaque IDs.
    if (error.code === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    // A truncated file could be mistaken for a backup.
    findCopy()?.delete();
    throw error;
  }
}

export const documentPicker = {
  pickArchive,
  // The share sheet on iOS always offers Save to Files. Android's lists only apps.
  canSaveToDirectory: Platform.OS === 'android',
  saveToDirectory,
};

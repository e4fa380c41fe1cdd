import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

export function createParentDirectory(uri) {
  new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
}

function getDocumentUri(relativePath) {
  return Paths.join(Paths.document, relativePath);
}

function getCacheUri(relativePath) {
  return Paths.join(Paths.cache, relativePath);
}

async function getFileSize(uri) {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

async function getFileHash(uri) {
  return new File(uri).md5;
}

async function copyFile(sourceUri, targetUri) {
  createParentDirectory(targetUri);
  await new File(sourceUri).copy(new File(targetUri), { overwrite: true });
}

async function moveFile(sourceUri, targetUri) {
  createParentDirectory(targetUri);
  await new File(sourceUri).move(new File(targetUri), { overwrite: true });
}

async function deleteFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function deleteDirectory(uri) {
  const directory = new Directory(uri);
  if (directory.exists) directory.delete();
}

async function listDirectory(uri) {
  const directory = new Directory(uri);
  if (!directory.exists) return [];
  return directory.list().map((entry) => ({
    name: entry.name,
    uri: entry.uri,
    isDirectory: entry instanceof Directory,
  }));
}

async function readText(uri) {
  return new File(uri).text();
}

async function readBase64(uri) {
  return new File(uri).base64();
}

async function writeText(uri, text) {
  createParentDirectory(uri);
  new File(uri).write(text);
}

// On iOS, the `append` option of File.write raises an Objective-C exception when the disk is full.
async function appendText(uri, text) {
  await writeBytes(uri, (await getFileSize(uri)) ?? 0, new TextEncoder().encode(text));
}

// File.slice reads the whole file, so ranges go through a handle.
async function readBytes(uri, offset, length) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function writeBytes(uri, offset, bytes) {
  const file = new File(uri);
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.ReadWrite);
  try {
    handle.offset = offset;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

async function downloadFile(url, targetUri, { headers, signal } = {}) {
  // Android leaves a partial file behind when a download fails.
  const temporaryUri = getCacheUri(`download-${randomUUID()}`);
  try {
    await File.downloadFileAsync(url, new File(temporaryUri), { headers, signal });
    await moveFile(temporaryUri, targetUri);
  } finally {
    await deleteFile(temporaryUri);
  }
}

// Paths.availableDiskSpace omits purgeable space on iOS, and counts reserved blocks on Android.
function getAvailableBytes() {
  return getFreeDiskStorageAsync();
}

export const files = {
  getDocumentUri,
  getCacheUri,
  getFileSize,
  getFileHash,
  copyFile,
  moveFile,
  deleteFile,
  deleteDirectory,
  listDirectory,
  readText,
  readBase64,
  writeText,
  appendText,
  readBytes,
  writeBytes,
  downloadFile,
  getAvailableBytes,
};

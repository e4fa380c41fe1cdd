import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';
import { createParentDirectory, files } from './files.js';

/** The library strips `file://` but does not percent-decode. */
function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function runWithProgress(operation, onProgress) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

async function createArchive(directoryUri, archiveUri, { onProgress } = {}) {
  // Android appends to an existing archive.
  await files.deleteFile(archiveUri);
  createParentDirectory(archiveUri);
  // Photos and videos are already compressed, so a higher level only costs time.
  await runWithProgress(
    () => zip(convertUriToPath(directoryUri), convertUriToPath(archiveUri), BEST_SPEED),
    onProgress,
  );
}

async function extractArchive(archiveUri, directoryUri, { onProgress } = {}) {
  await runWithProgress(
    () => unzip(convertUriToPath(archiveUri), convertUriToPath(directoryUri)),
    onProgress,
  );
}

async function getUncompressedBytes(archiveUri) {
  return getUncompressedSize(convertUriToPath(archiveUri));
}

export const archiver = { createArchive, extractArchive, getUncompressedBytes };

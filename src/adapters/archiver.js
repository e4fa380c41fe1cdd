import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';
import { createParentDirectory, files } from './files.js';

/** The library strips `file://` but does not percent-decode. */
function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

// Android reports all of media/ as one step, so the library's progress is of no use here.
async function createArchive(directoryUri, archiveUri, { signal } = {}) {
  // Android appends to an existing archive.
  await files.deleteFile(archiveUri);
  createParentDirectory(archiveUri);
  // Photos and videos are already compressed, so a higher level only costs time.
  const options = { compressionLevel: BEST_SPEED, signal };
  // With a list, iOS checks for a cancel after each file. With a single path, it never does.
  const sourcePaths = [convertUriToPath(directoryUri)];
  await zip(sourcePaths, convertUriToPath(archiveUri), options);
}

async function extractArchive(archiveUri, directoryUri, { signal, onProgress } = {}) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await unzip(convertUriToPath(archiveUri), convertUriToPath(directoryUri), { signal });
  } finally {
    subscription.remove();
  }
}

async function getUncompressedBytes(archiveUri) {
  return getUncompressedSize(convertUriToPath(archiveUri));
}

export const archiver = { createArchive, extractArchive, getUncompressedBytes };

import { cleanVideo, isVideoClean } from './cleanVideo.js';
import { haveSameSamples } from './compareSamples.js';
import { UNSUPPORTED_VIDEO_CODE } from './errors.js';

// `files` is the app's adapter of that name, or any object with these asynchronous functions:
// - getFileSize(path), which returns null for a missing file, and deleteFile(path), which ignores one
// - readBytes(path, offset, length) and writeBytes(path, offset, bytes)
// - copyFile(sourcePath, targetPath) and moveFile(sourcePath, targetPath), which overwrite

/** Returns the file handle that the other functions in this directory take. */
export async function openVideoFile(files, path) {
  return {
    size: await files.getFileSize(path),
    readBytes: (offset, length) => files.readBytes(path, offset, length),
    writeBytes: (offset, bytes) => files.writeBytes(path, offset, bytes),
  };
}

/**
 * Cleans the only copy of a video: cleans a copy at `temporaryPath`, compares its samples, and
 * renames it to `path`. `temporaryPath` must be on the same file system, and serve no other `path`.
 * Returns `cleaned`, or, without making a copy, `already_clean`, `unsupported` or `missing`.
 */
export async function cleanStoredVideo(files, { path, temporaryPath }) {
  const original = await openVideoFile(files, path);
  if (original.size !== null) {
    const status = await readVideoStatus(original);
    if (status !== 'unclean') return status;
    await writeCleanCopy(files, original, { path, temporaryPath });
  } else if ((await files.getFileSize(temporaryPath)) === null) {
    return 'missing';
  }
  // On a phone, moveFile deletes `path` first. If it fails after that, the next call retries the
  // move.
  await files.moveFile(temporaryPath, path);
  return 'cleaned';
}

/** Returns `already_clean`, `unclean` or `unsupported`. */
export async function readVideoStatus(file) {
  try {
    return (await isVideoClean(file)) ? 'already_clean' : 'unclean';
  } catch (error) {
    if (error.code === UNSUPPORTED_VIDEO_CODE) return 'unsupported';
    throw error;
  }
}

async function writeCleanCopy(files, original, { path, temporaryPath }) {
  try {
    await files.copyFile(path, temporaryPath);
    const copy = await openVideoFile(files, temporaryPath);
    await cleanVideo(copy);
    if (!(await haveSameSamples(original, copy))) {
      throw new Error(`samples of the cleaned copy differ from those of path ${path}`);
    }
  } catch (error) {
    await files.deleteFile(temporaryPath);
    throw error;
  }
}

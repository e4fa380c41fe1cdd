import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { flushPath } from './mediaFiles.js';

const CONCURRENT_FILE_COUNT = 16;
// A mount can hold other files, such as lost+found or snapshots, which must never be deleted.
const DIRECTORY_NAME_PATTERN = /^([\da-f-]{36}|shared|private|replaced-[\dTZ-]+)$/;
const FILE_NAME_PATTERN = /^[\da-f-]{36}(\.(part|restored|tmp))*$/;

/** Yields the relative path of each file in `rootDirectory` that has the name of a media file. */
export async function* walkMediaFiles(rootDirectory) {
  for await (const { directory, entries } of walkMediaDirectories(rootDirectory)) {
    const files = entries.filter((entry) => entry.isFile() && FILE_NAME_PATTERN.test(entry.name));
    yield* files.map(({ name }) => path.join(directory, name));
  }
}

/** Makes the directory entries of earlier copies durable. */
export async function flushMediaDirectories(rootDirectory) {
  for await (const { directory } of walkMediaDirectories(rootDirectory)) {
    await flushPath(path.join(rootDirectory, directory));
  }
}

/** `targetPath` never holds a partial copy. */
export async function copyFileAtomically(sourcePath, targetPath) {
  const temporaryPath = `${targetPath}.tmp`;
  await mkdir(path.dirname(targetPath), { recursive: true });
  await rm(temporaryPath, { force: true });
  await copyFile(sourcePath, temporaryPath);
  await flushPath(temporaryPath);
  await rename(temporaryPath, targetPath);
}

/** Calls `processFile` for several files of the iterator at a time, and stops at a failure. */
export async function processFiles(fileIterator, processFile) {
  const workers = Array.from({ length: CONCURRENT_FILE_COUNT }, async () => {
    for (const file of fileIterator) await processFile(file);
  });
  // No call may outlive this one, since the caller then releases its lock.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

async function* walkMediaDirectories(rootDirectory, directory = '') {
  const entries = await readdir(path.join(rootDirectory, directory), { withFileTypes: true });
  yield { directory, entries };
  for (const entry of entries) {
    if (!entry.isDirectory() || !DIRECTORY_NAME_PATTERN.test(entry.name)) continue;
    yield* walkMediaDirectories(rootDirectory, path.join(directory, entry.name));
  }
}

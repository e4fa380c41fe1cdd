import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanStoredVideo } from '@minnebo/domain/media/video/storedVideo.js';
import { buildMovie } from '../../fakes/media/mp4Boxes.js';
import { createMemoryFile, VIDEO_TRACK } from './videoFiles.js';

const PATHS = { path: 'video', temporaryPath: 'copy' };
const ORIGINAL_MOVIE = buildMovie('FRAMEGPS', VIDEO_TRACK);
const CLEAN_MOVIE = buildMovie('FRAME\0\0\0', VIDEO_TRACK);

function createMemoryFiles(content) {
  const filesByPath = new Map([[PATHS.path, createMemoryFile(content)]]);
  const writeFile = (path, bytes) => filesByPath.set(path, createMemoryFile(bytes));
  return {
    writeFile,
    listContents: () => Array.from(filesByPath, ([path, file]) => [path, file.bytes]),
    getFileSize: async (path) => filesByPath.get(path)?.size ?? null,
    readBytes: (path, offset, length) => filesByPath.get(path).readBytes(offset, length),
    writeBytes: (path, offset, bytes) => filesByPath.get(path).writeBytes(offset, bytes),
    copyFile: async (source, target) => writeFile(target, filesByPath.get(source).bytes),
    async moveFile(source, target) {
      filesByPath.set(target, filesByPath.get(source));
      filesByPath.delete(source);
    },
    deleteFile: async (path) => filesByPath.delete(path),
  };
}

async function throwDiskFull() {
  throw new Error('ENOSPC');
}

test('replaces the file with its cleaned copy', async () => {
  const files = createMemoryFiles(ORIGINAL_MOVIE);

  assert.equal(await cleanStoredVideo(files, PATHS), 'cleaned');

  assert.deepEqual(files.listContents(), [['video', CLEAN_MOVIE]]);
});

for (const [expected, content] of [
  ['already_clean', CLEAN_MOVIE],
  ['unsupported', Buffer.from('This is not a video.')],
]) {
  test(`keeps an ${expected} file without copying it`, async () => {
    const files = { ...createMemoryFiles(content), copyFile: throwDiskFull };

    assert.equal(await cleanStoredVideo(files, PATHS), expected);

    assert.deepEqual(files.listContents(), [['video', content]]);
  });
}

test('keeps only the original if a write fails', async () => {
  const files = { ...createMemoryFiles(ORIGINAL_MOVIE), writeBytes: throwDiskFull };

  await assert.rejects(cleanStoredVideo(files, PATHS), /ENOSPC/);

  assert.deepEqual(files.listContents(), [['video', ORIGINAL_MOVIE]]);
});

test('keeps only the original if the samples of the copy differ', async () => {
  const files = createMemoryFiles(ORIGINAL_MOVIE);
  files.copyFile = async (_source, target) =>
    files.writeFile(target, buildMovie('FRaMEGPS', VIDEO_TRACK));

  await assert.rejects(cleanStoredVideo(files, PATHS), /samples of the cleaned copy differ/);

  assert.deepEqual(files.listContents(), [['video', ORIGINAL_MOVIE]]);
});

test('finishes a move that failed after it deleted the original', async () => {
  const files = createMemoryFiles(ORIGINAL_MOVIE);
  const moveFile = (_source, target) => files.deleteFile(target).then(throwDiskFull);
  await assert.rejects(cleanStoredVideo({ ...files, moveFile }, PATHS), /ENOSPC/);

  await cleanStoredVideo(files, PATHS);

  assert.deepEqual(files.listContents(), [['video', CLEAN_MOVIE]]);
});

test('reports a missing file', async () => {
  const files = createMemoryFiles(ORIGINAL_MOVIE);
  await files.deleteFile(PATHS.path);

  assert.equal(await cleanStoredVideo(files, PATHS), 'missing');
});

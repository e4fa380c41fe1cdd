import { BlobReader, BlobWriter, configure, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { joinUri, listFilePaths, readBlob, writeBlob } from './files.js';

configure({ useWebWorkers: false });

async function createArchive(directoryUri, archiveUri) {
  const writer = new ZipWriter(new BlobWriter('application/zip'), { level: 0 });
  for (const filePath of await listFilePaths(directoryUri)) {
    await writer.add(filePath, new BlobReader(await readBlob(joinUri(directoryUri, filePath))));
  }
  await writeBlob(archiveUri, await writer.close());
}

async function listFileEntries(archiveUri) {
  const entries = await new ZipReader(new BlobReader(await readBlob(archiveUri))).getEntries();
  return entries.filter((entry) => !entry.directory);
}

async function extractArchive(archiveUri, directoryUri, { onProgress } = {}) {
  const entries = await listFileEntries(archiveUri);
  for (const [index, entry] of entries.entries()) {
    if (entry.filename.split('/').includes('..')) {
      const error = new Error(`entry ${entry.filename} is outside directoryUri`);
      throw Object.assign(error, { code: 'ERR_UNSAFE_PATH' });
    }
    await writeBlob(joinUri(directoryUri, entry.filename), await entry.getData(new BlobWriter()));
    onProgress?.((index + 1) / entries.length);
  }
}

async function getUncompressedBytes(archiveUri) {
  const entries = await listFileEntries(archiveUri);
  return entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
}

export const archiver = { createArchive, extractArchive, getUncompressedBytes };

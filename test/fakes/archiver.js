import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import yazl from 'yazl';

export function createFakeArchiver(disk) {
  return {
    // Like Android's within a directory, it reports no progress and ignores the signal.
    async createArchive(directoryUri, archiveUri) {
      const directory = fileURLToPath(directoryUri);
      const entries = fs
        .readdirSync(directory, { recursive: true })
        .map((name) => ({ name, stats: fs.statSync(path.join(directory, name)) }))
        .filter(({ stats }) => stats.isFile());
      const totalBytes = entries.reduce((sum, { stats }) => sum + stats.size, 0);
      const archivePath = disk.prepareWrite(archiveUri, totalBytes);

      const archive = new yazl.ZipFile();
      for (const { name } of entries) {
        archive.addFile(path.join(directory, name), name, { compress: false });
      }
      archive.end();
      await pipeline(archive.outputStream, fs.createWriteStream(archivePath));
    },

    extractArchive: (archiveUri, directoryUri, { onProgress } = {}) =>
      readArchive(archiveUri, async (entries, openEntry) => {
        for (const [index, entry] of entries.entries()) {
          const { href } = pathToFileURL(path.join(fileURLToPath(directoryUri), entry.fileName));
          const targetPath = disk.prepareWrite(href, entry.uncompressedSize);
          await pipeline(await openEntry(entry), fs.createWriteStream(targetPath));
          onProgress?.((index + 1) / entries.length);
        }
      }),

    getUncompressedBytes: (archiveUri) =>
      readArchive(archiveUri, (entries) =>
        entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0),
      ),
  };
}

/** Calls `callback(fileEntries, openEntry)`. yauzl rejects an absolute or traversing entry name. */
async function readArchive(archiveUri, callback) {
  const archive = await promisify(yauzl.open)(fileURLToPath(archiveUri), { autoClose: false });
  try {
    const entries = [];
    archive.on('entry', (entry) => entries.push(entry));
    await once(archive, 'end');
    const fileEntries = entries.filter((entry) => !entry.fileName.endsWith('/'));
    return await callback(fileEntries, promisify(archive.openReadStream.bind(archive)));
  } catch (error) {
    if (/^(absolute|invalid relative) path/.test(error.message)) error.code = 'ERR_UNSAFE_PATH';
    throw error;
  } finally {
    archive.close();
  }
}

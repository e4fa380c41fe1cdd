import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export function createFakeFiles(disk, network) {
  return {
    getDocumentUri: disk.getDocumentUri,
    getCacheUri: disk.getCacheUri,
    getAvailableBytes: async () => disk.getAvailableBytes(),
    async getFileSize(uri) {
      const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    async getFileHash(uri) {
      const hash = createHash('md5');
      for await (const chunk of fs.createReadStream(fileURLToPath(uri))) hash.update(chunk);
      return hash.digest('hex');
    },
    async copyFile(sourceUri, targetUri) {
      const sourcePath = fileURLToPath(sourceUri);
      fs.copyFileSync(sourcePath, disk.prepareWrite(targetUri, fs.statSync(sourcePath).size));
    },
    async moveFile(sourceUri, targetUri) {
      fs.renameSync(fileURLToPath(sourceUri), disk.prepareWrite(targetUri, 0));
    },
    async deleteFile(uri) {
      fs.rmSync(fileURLToPath(uri), { force: true });
    },
    async deleteDirectory(uri) {
      fs.rmSync(fileURLToPath(uri), { recursive: true, force: true });
    },
    async listDirectory(uri) {
      const directory = fileURLToPath(uri);
      if (!fs.existsSync(directory)) return [];
      return Array.from(fs.readdirSync(directory, { withFileTypes: true }), (entry) => ({
        name: entry.name,
        uri: pathToFileURL(path.join(directory, entry.name)).href,
        isDirectory: entry.isDirectory(),
      }));
    },
    readText: async (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8'),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
    async writeText(uri, text) {
      fs.writeFileSync(disk.prepareWrite(uri, Buffer.byteLength(text)), text);
    },
    async appendText(uri, text) {
      fs.appendFileSync(disk.prepareWrite(uri, Buffer.byteLength(text)), text);
    },
    async readBytes(uri, offset, length) {
      const bytes = new Uint8Array(length);
      const byteCount = withFileDescriptor(fileURLToPath(uri), 'r', (descriptor) =>
        fs.readSync(descriptor, bytes, 0, length, offset),
      );
      return bytes.slice(0, byteCount);
    },
    async writeBytes(uri, offset, bytes) {
      const flags = fs.constants.O_RDWR | fs.constants.O_CREAT;
      withFileDescriptor(disk.prepareWrite(uri, bytes.length), flags, (descriptor) =>
        fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
      );
    },
    async downloadFile(url, targetUri, { headers, signal } = {}) {
      const response = await network.sendDownloadRequest(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`Unable to download a file: response has status ${response.status}`);
      }
      const bytes = Buffer.from(await response.arrayBuffer());
      fs.writeFileSync(disk.prepareWrite(targetUri, bytes.length), bytes);
    },
  };
}

function withFileDescriptor(filePath, flags, callback) {
  const descriptor = fs.openSync(filePath, flags);
  try {
    return callback(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

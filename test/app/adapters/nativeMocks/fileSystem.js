import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The native half of expo-file-system, on real files. Like the Swift and Kotlin code, it creates no
// parent directory, and replaces nothing, unless an option asks for it.

const rootDirectory = path.join(tmpdir(), `minnebo native ${randomUUID()}`);
const documentDirectory = path.join(rootDirectory, 'Documents/');
const cacheDirectory = path.join(rootDirectory, 'Caches/');

export function createDirectories() {
  fs.mkdirSync(documentDirectory, { recursive: true });
  fs.mkdirSync(cacheDirectory);
}

export function deleteDirectories() {
  fs.rmSync(rootDirectory, { recursive: true });
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }

  validatePath() {}

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends FileSystemPath {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`${this.uri} already exists`);
  }

  listAsRecords() {
    return Array.from(fs.readdirSync(this.path, { withFileTypes: true }), (entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(path.join(this.path, entry.name, entry.isDirectory() ? '/' : '')).href,
    }));
  }
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return fs.statSync(this.path).size;
  }

  get md5() {
    return this.exists ? createHash('md5').update(fs.readFileSync(this.path)).digest('hex') : null;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  base64() {
    return fs.promises.readFile(this.path, 'base64');
  }

  copy(target, options) {
    return copyFile(this.path, target, options);
  }

  async move(target, options) {
    await copyFile(this.path, target, options);
    this.delete();
    Object.assign(this, { uri: target.uri, path: target.path });
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, { r: 'r', rw: 'r+' }[mode]);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

async function copyFile(sourcePath, target, { overwrite = false } = {}) {
  const isDirectory = target instanceof FileSystemDirectory;
  const targetPath = isDirectory ? path.join(target.path, path.basename(sourcePath)) : target.path;
  if (!overwrite && fs.existsSync(targetPath)) {
    const code = 'ERR_DESTINATION_ALREADY_EXISTS';
    throw Object.assign(new Error('Destination already exists'), { code });
  }
  await fs.promises.copyFile(sourcePath, targetPath);
}

export default {
  FileSystemDirectory,
  FileSystemFile,
  FileSystemDownloadTask: class {},
  FileSystemUploadTask: class {},
  documentDirectory: pathToFileURL(documentDirectory).href,
  cacheDirectory: pathToFileURL(cacheDirectory).href,
  // On iOS, only the second figure includes purgeable space.
  availableDiskSpace: 5000,
  getFreeDiskStorageAsync: async () => 8000,
  downloadFileAsync: jest.fn(),
  pickDirectoryAsync: jest.fn(),
};

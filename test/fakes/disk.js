import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The directories and free space that the fakes of one device share. */
export function createFakeDisk(rootDirectory) {
  // The spaces and accents expose code that confuses a percent-encoded URI with a path.
  const cacheDirectory = path.join(rootDirectory, 'cache å');
  let documentDirectory = path.join(rootDirectory, 'documents å');
  let availableBytes = 64 * 1024 ** 3;

  /** Takes `byteCount` from the free space, creates the parent directories and returns the path. */
  function prepareWrite(uri, byteCount) {
    if (byteCount > availableBytes) {
      throw Object.assign(new Error('ENOSPC (No space left on device)'), { code: 'ENOSPC' });
    }
    availableBytes -= byteCount;
    const filePath = fileURLToPath(uri);
    mkdirSync(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  function getCacheUri(relativePath) {
    return pathToFileURL(path.join(cacheDirectory, relativePath)).href;
  }

  return {
    prepareWrite,
    getCacheUri,
    getDocumentUri: (relativePath) =>
      pathToFileURL(path.join(documentDirectory, relativePath)).href,
    getAvailableBytes: () => availableBytes,
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
    writeTemporaryFile(extension, bytes) {
      const uri = getCacheUri(`native/${randomUUID()}.${extension}`);
      writeFileSync(prepareWrite(uri, bytes.length), bytes);
      return uri;
    },
    clearCache() {
      rmSync(cacheDirectory, { recursive: true, force: true });
    },
    /** iOS changes the container's path when it updates an app. */
    relocateDocumentDirectory() {
      const targetDirectory = path.join(rootDirectory, `documents ${randomUUID()}`);
      mkdirSync(documentDirectory, { recursive: true });
      renameSync(documentDirectory, targetDirectory);
      documentDirectory = targetDirectory;
    },
  };
}

import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Each pick returns the next queued file or directory. With none queued, the user cancels. */
export function createFakeDocumentPicker(files) {
  const queuedArchives = [];
  const queuedDirectoryUris = [];
  return {
    async pickArchive() {
      const archive = queuedArchives.shift();
      return archive ? { ...archive, bytes: await files.getFileSize(archive.uri) } : null;
    },
    canSaveToDirectory: true,
    async saveToDirectory(uri) {
      const directoryUri = queuedDirectoryUris.shift();
      if (!directoryUri) return null;
      await files.copyFile(uri, `${directoryUri}/${path.basename(uri)}`);
      return path.basename(fileURLToPath(uri));
    },

    queueDirectory(uri) {
      queuedDirectoryUris.push(uri);
    },
    queueArchive(uri, { isTemporaryCopy = false } = {}) {
      queuedArchives.push({ uri, isTemporaryCopy });
    },
  };
}

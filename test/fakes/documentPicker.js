import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Each pick copies the next queued file. With none queued, the user cancels. */
export function createFakeDocumentPicker(files) {
  const queuedUris = [];
  return {
    async pickArchive() {
      const sourceUri = queuedUris.shift();
      if (!sourceUri) return null;
      const uri = files.getCacheUri(`DocumentPicker/${randomUUID()}.zip`);
      await files.copyFile(sourceUri, uri);
      const fileName = path.basename(fileURLToPath(sourceUri));
      return { uri, fileName, bytes: await files.getFileSize(uri) };
    },

    queueArchive(uri) {
      queuedUris.push(uri);
    },
  };
}

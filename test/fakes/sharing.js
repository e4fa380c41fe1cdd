import { accessSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    async shareFile(uri, { contentType, title }) {
      accessSync(fileURLToPath(uri));
      sharedFiles.push({ uri, contentType, title });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },

    sharedFiles,
    sharedTexts,
  };
}

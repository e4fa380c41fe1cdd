/** Each pick returns the next queued file. With none queued, the user cancels. */
export function createFakeDocumentPicker(files) {
  const queuedArchives = [];
  return {
    async pickArchive() {
      const archive = queuedArchives.shift();
      return archive ? { ...archive, bytes: await files.getFileSize(archive.uri) } : null;
    },

    queueArchive(uri, { isTemporaryCopy = false } = {}) {
      queuedArchives.push({ uri, isTemporaryCopy });
    },
  };
}

import { useJournal } from './useJournal.js';

/** Returns the URI of a relative media path, or null for a null path. */
export function useMediaUri(relativePath) {
  const { files } = useJournal();
  return relativePath ? files.getDocumentUri(relativePath) : null;
}

/** Returns `{ uri, error, retryDownload }` for the full-size file of an item that the user opened. */
export function useOriginalFile(item) {
  return { uri: useMediaUri(item.localPath), error: null, retryDownload: null };
}

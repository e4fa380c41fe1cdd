import path from 'node:path';

/** For Node. The app loads the same files through Metro. */
export function getDemoMediaPath(fileName) {
  return path.join(import.meta.dirname, 'media', fileName);
}

import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withDatabase } from '../../repositories/database.js';
import { insertReleasedPath } from '../../repositories/media/releasedPaths.js';
import { assertMediaMounted, listUnreferencedPaths } from '../media/mediaStore.js';

const REPLACED_NAME_PATTERN = /^replaced-[\dTZ-]+$/;
const QUEUE_BATCH_SIZE = 5000;

export function createReplacedName() {
  return `replaced-${new Date().toISOString().replace(/[:.]/g, '-')}`;
}

/** Returns `{ listPath, unreferencedCount }`. */
export async function writeUnreferencedList(config, replacedDirectory) {
  const mediaPaths = await withDatabase(config.dataDirectory, (database) =>
    listUnreferencedPaths({ database, config }),
  );
  const listPath = path.join(replacedDirectory, 'unreferenced-media.txt');
  await writeFile(listPath, mediaPaths.map((mediaPath) => `${mediaPath}\n`).join(''));
  return { listPath, unreferencedCount: mediaPaths.length };
}

/** Deletes the replaced databases, queues each media file without a row, and returns their count. */
export async function deleteReplacedData(context) {
  const { database, config } = context;
  await assertMediaMounted(context);
  const mediaPaths = await listUnreferencedPaths(context);
  for (let index = 0; index < mediaPaths.length; index += QUEUE_BATCH_SIZE) {
    const batch = mediaPaths.slice(index, index + QUEUE_BATCH_SIZE);
    await database.runTransaction(() => {
      for (const mediaPath of batch) insertReleasedPath(database, 'private', mediaPath);
    });
  }
  for (const name of await readdir(config.dataDirectory)) {
    if (!REPLACED_NAME_PATTERN.test(name)) continue;
    await rm(path.join(config.dataDirectory, name), { recursive: true });
  }
  return mediaPaths.length;
}

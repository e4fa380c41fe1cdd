import { createId } from './ids.js';
import { getTimestamp } from './time.js';

/** Returns a new private memory with the text of `memory` and those of its files on the device. */
export function createConflictCopy(context, memory, authorId) {
  return {
    ...memory,
    id: createId(context),
    authorId,
    isPrivate: true,
    isConflictCopy: true,
    deletedAt: null,
    updatedAt: getTimestamp(context),
    // The copy shares its files with the original. A file is deleted with its last reference.
    media: memory.media
      .filter((item) => item.localPath)
      .map((item) => ({
        ...item,
        id: createId(context),
        remoteKey: createId(context),
        thumbnailKey: item.thumbnailPath ? createId(context) : null,
      })),
  };
}

import { rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  flushPath,
  getMediaPath,
  getPartitionDirectory,
  linkFile,
} from '../repositories/mediaFiles.js';
import { findMediaRow } from '../repositories/mediaRows.js';
import { hasPartition } from '../repositories/partitions.js';

// A file is in place before its row commits, and is deleted after its row is gone. A crash can
// therefore leave a file without a row, which the cleanup job deletes, but never the reverse.

/** Makes the partition's directory and its entries durable, once for all tasks of the commit. */
export function flushDirectoryBeforeCommit({ database, config }, partition) {
  const partitionDirectory = getPartitionDirectory(config.dataDirectory, partition);
  for (const directory of [partitionDirectory, path.dirname(partitionDirectory)]) {
    database.runBeforeCommit(directory, () => flushPath(directory));
  }
}

export function linkMediaFile(transaction, sourcePath, partition, remoteKey) {
  linkFile(sourcePath, getMediaPath(transaction.config.dataDirectory, partition, remoteKey));
  transaction.affectedFiles.push({ partition, remoteKey });
  flushDirectoryBeforeCommit(transaction, partition);
}

/** It is synchronous so that no transaction can link the same path between check and deletion. */
export function deleteOrphanedFile({ database, config }, partition, remoteKey) {
  if (findMediaRow(database, partition, remoteKey)?.isComplete) return;
  rmSync(getMediaPath(config.dataDirectory, partition, remoteKey), { force: true });
}

export async function deleteOrphanedDirectory({ database, config }, partition) {
  if (hasPartition(database, partition)) return;
  const directory = getPartitionDirectory(config.dataDirectory, partition);
  await rm(directory, { recursive: true, force: true });
}

/**
 * Runs `task(transaction)` atomically. `transaction` is the context plus two arrays in which the
 * task lists the files that it linked or released and the partitions that it deleted. After the
 * commit or rollback, those without a row are deleted from disk.
 */
export async function runMediaTransaction(context, task) {
  const transaction = { affectedFiles: [], deletedPartitions: [], ...context };
  try {
    return await context.database.runTransaction(() => task(transaction));
  } finally {
    for (const { partition, remoteKey } of transaction.affectedFiles) {
      deleteOrphanedFile(context, partition, remoteKey);
    }
    for (const partition of transaction.deletedPartitions) {
      await deleteOrphanedDirectory(context, partition);
    }
  }
}

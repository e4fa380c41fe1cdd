import { countRemainingDays, getExpiryCutoff } from '@minnebo/domain/retention.js';
import { memoryTable } from '../database/memories.js';
import {
  selectMemoriesDeletedAfter,
  selectMemoriesDeletedUntil,
} from '../database/recentlyDeleted.js';
import { purgeRecords } from '../database/records.js';
import { selectByIds } from '../database/table.js';
import { deleteReleasedFiles } from './media/files.js';

// A deleted memory syncs only to the account that deleted it. Every deleted row on this device is
// therefore the user's own to list and purge, whatever their role is now.

/** Returns the unexpired deleted memories of every child, each with `remainingDayCount`. */
export async function listDeletedMemories({ clock, database }) {
  const now = clock.getNow();
  const memories = await selectMemoriesDeletedAfter(database, getExpiryCutoff(now));
  return memories.map((memory) => ({
    ...memory,
    remainingDayCount: countRemainingDays(memory.deletedAt, now),
  }));
}

/** Deletes permanently. Skips a memory that another device restored after the user chose `ids`. */
export function purgeDeletedMemories(context, ids) {
  return purgeMemories(context, async (transaction) => {
    const memories = await selectByIds(transaction, memoryTable, ids);
    return memories.filter((memory) => memory.deletedAt !== null);
  });
}

export function purgeExpiredMemories(context) {
  const cutoff = getExpiryCutoff(context.clock.getNow());
  return purgeMemories(context, (transaction) => selectMemoriesDeletedUntil(transaction, cutoff));
}

async function purgeMemories(context, selectMemories) {
  await context.database.runTransaction(async (transaction) =>
    purgeRecords(transaction, 'memory', await selectMemories(transaction)),
  );
  await deleteReleasedFiles(context);
}

import {
  advanceDeletionTimer,
  countRemainingDays,
  countRemainingTimerDays,
  isDeletionTimerExpired,
} from '@minnebo/domain/retention.js';
import { purgeRecords } from '../database/common/records.js';
import { selectByIds } from '../database/common/table.js';
import { memoryTable } from '../database/memories/memories.js';
import { deletionTimerTable, selectDeletedMemories } from '../database/recentlyDeleted.js';
import { indexById } from '../utils/collections.js';
import { getTimestamp } from './common/time.js';
import { deleteReleasedFiles } from './media/files.js';
import { getSetting } from './settings.js';

// A deleted memory syncs only to the account that deleted it. Every deleted row on this device is
// therefore the user's own to list and purge, whatever their role is now.

/** Returns the deleted memories of every child, each with `remainingDayCount`. */
export async function listDeletedMemories(context) {
  const memories = await selectDeletedMemories(context.database);
  const dayCounts = await listRemainingDayCounts(context, memories);
  return memories.map((memory, index) => ({ ...memory, remainingDayCount: dayCounts[index] }));
}

/** Deletes permanently. Skips a memory that another device undeleted after the user chose `ids`. */
export function purgeDeletedMemories(context, ids) {
  return purgeMemories(context, async (transaction) => {
    const memories = await selectByIds(transaction, memoryTable, ids);
    return memories.filter((memory) => memory.deletedAt !== null);
  });
}

/** Does nothing while sync is on, because the server then counts the days. */
export async function purgeExpiredMemories(context) {
  if (await getSetting(context, 'isSyncEnabled')) return;
  await purgeMemories(context, (transaction) => advanceTimers(transaction, getTimestamp(context)));
}

async function listRemainingDayCounts(context, memories) {
  if (await getSetting(context, 'isSyncEnabled')) {
    return memories.map(({ deletedAt }) => countRemainingDays(deletedAt, context.clock.getNow()));
  }
  const timers = await calculateTimers(context.database, memories, getTimestamp(context));
  return timers.map(countRemainingTimerDays);
}

/** Returns the memories whose timers have expired. */
async function advanceTimers(transaction, now) {
  const memories = await selectDeletedMemories(transaction);
  const timers = await calculateTimers(transaction, memories, now);
  await deletionTimerTable.upsertRows(transaction, timers);
  return memories.filter((_, index) => isDeletionTimerExpired(timers[index]));
}

/** Returns each memory's timer at the timestamp `now`, without storing it. */
async function calculateTimers(database, memories, now) {
  const storedTimersById = indexById(await deletionTimerTable.selectRows(database));
  return memories.map(({ id, deletedAt }) => {
    const storedTimer = storedTimersById.get(id);
    const newTimer = { checkedAt: deletedAt, elapsedMs: 0, longestIntervalMs: 0 };
    const timer = storedTimer?.deletedAt === deletedAt ? storedTimer : newTimer;
    return { id, deletedAt, ...advanceDeletionTimer(timer, now) };
  });
}

async function purgeMemories(context, selectMemories) {
  await context.database.runTransaction(async (transaction) =>
    purgeRecords(transaction, 'memory', await selectMemories(transaction)),
  );
  await deleteReleasedFiles(context);
}

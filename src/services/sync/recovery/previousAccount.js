import { isAllowed } from '@minnebo/domain/permissions.js';
import { childTable, selectChildren } from '../../../database/children.js';
import { memberTable } from '../../../database/family/members.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { listIds } from '../../../utils/collections.js';
import { getSetting, updateSettings } from '../../settings.js';
import { assignJournalToAccount } from './recovery.js';

/**
 * Assigns the journal to `accountId`, with sync off, if it is empty or its account is deleted. Any
 * other journal changes account only after a confirmation. Runs in the context's transaction.
 */
export async function releasePreviousAccount(context, { accountId, isPreviousAccountDeleted }) {
  const previousAccountId = await getSetting(context, 'journalAccountId');
  if (!previousAccountId || previousAccountId === accountId) return;
  if (!isPreviousAccountDeleted && !(await isJournalEmpty(context))) return;
  await endMemberships(context, previousAccountId);
  await assignJournalToAccount(context, accountId);
  await updateSettings(context, { isSyncPaused: false });
}

async function isJournalEmpty({ database }) {
  const children = await selectChildren(database);
  const queuedChanges = await outboxTable.selectRows(database, 'LIMIT 1');
  return children.length === 0 && queuedChanges.length === 0;
}

async function endMemberships({ database }, previousAccountId) {
  const children = (await selectChildren(database)).map((child) =>
    isAllowed('child.own', child)
      ? { ...child, sharedCloud: false, owners: null, ownerPlan: 'free' }
      : { ...child, accessStatus: 'removed' },
  );
  await childTable.upsertRows(database, children);

  // Like an author from a backup, a removed member without an email keeps naming their memories.
  const members = await memberTable.selectRows(database);
  const authors = members
    .filter(({ userId }) => userId && userId !== previousAccountId)
    .map((member) => ({ ...member, status: 'removed', email: null }));
  await memberTable.deleteRows(database, listIds(members));
  await memberTable.upsertRows(database, authors);
}

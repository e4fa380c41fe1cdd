import { AppError } from '@minnebo/domain/errors.js';
import { parseInviteCode } from '@minnebo/domain/family/inviteCode.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { isAttachmentType } from '@minnebo/domain/records/index.js';
import { childTable, selectChildren } from '../../database/children.js';
import { selectById } from '../../database/common/table.js';
import { countMemoriesByAuthor, selectMemoriesByAuthor } from '../../database/family/family.js';
import { awaitWithTimeout } from '../../utils/cancellation.js';
import { parseDisplayName, updateDisplayName } from '../account/account.js';
import { previewDisconnection } from '../account/disconnection.js';
import { getChild, getUserId } from '../common/access.js';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { getAccount } from '../common/session.js';
import { deleteReleasedFiles } from '../media/files.js';
import { getSetting, updateSettings } from '../settings.js';
import { assertPrivacyChangesSent } from '../sync/hidings.js';
import { enableSync, pullRecords, runSync } from '../sync/index.js';
import { storeLocalRecords, loadRecordsOfChild } from '../sync/localRecords.js';
import { refreshMembers } from '../sync/pull/members.js';
import { endMembership } from '../sync/removal.js';
import { saveDigestFrequency } from './digest.js';
import { getFamily } from './members.js';

// The user's own membership of another owner's child.

const FIRST_SYNC_TIMEOUT_MS = 10_000;

/** Keeps the code until it is used, since the system can end the app while the user reads email. */
export function savePendingInviteCode(context, typedCode) {
  return updateSettings(context, { pendingInviteCode: parseInviteCode(typedCode) });
}

/**
 * Accepts an invite, turns sync on and selects the child. If sync would upload the user's own
 * journal, it rejects with `confirmation_required` unless `isConfirmed`.
 */
export async function acceptInvite(
  context,
  { code: typedCode, displayName: typedName, digestFrequency, isConfirmed = false },
) {
  const code = parseInviteCode(typedCode);
  const displayName = parseDisplayName(typedName);
  if (!isConfirmed) await assertNoJournalUpload(context);

  const { childId } = await requestJoin(context, code);
  await updateDisplayName(context, displayName);
  if (digestFrequency) await saveDigestFrequency(context, { childId, frequency: digestFrequency });
  await enableSync(context, { isConfirmed });
  await updateSettings(context, { selectedChildId: childId, pendingInviteCode: null });
  await pullJoinedChild(context, childId);
}

/** Refreshes the member list. Unlike sync, it also detects a removal while sync is off. */
export async function refreshFamily(context, childId) {
  const child = await getChild(context, childId);
  try {
    await refreshMembers(context, childId);
  } catch (error) {
    if (error.code !== 'access_removed' || isAllowed('child.own', child)) throw error;
    await endAccess(context, childId);
  }
}

/** The child stays on the device, as removed, only if it holds something that the user wrote. */
export async function leaveFamily(context, { childId, isConfirmed = false }) {
  await refreshFamily(context, childId);
  if (!isConfirmed) await assertPrivacyChangesSent(context, await getChild(context, childId));
  const { members } = await getFamily(context, childId);
  const membership = members.find((member) => member.isCurrentUser);
  if (membership) {
    await sendApiRequest(context, { method: 'DELETE', path: `/members/${membership.id}` });
  }
  await endAccess(context, childId);
  const [, ...ownRecords] = await loadRecordsOfChild(context, childId);
  if (ownRecords.length === 0) await deleteRemovedChild(context, childId);
}

/** Returns `{ memoryCount, deletedMemoryCount }`. */
export async function countOwnMemories(context, childId) {
  return countMemoriesByAuthor(context.database, childId, await getUserId(context));
}

export async function listOwnMemories(context, childId) {
  return selectMemoriesByAuthor(context.database, childId, await getUserId(context));
}

/** Deletes a child that the user has lost access to, and queues the purge of its private records. */
export async function deleteRemovedChild(context, childId) {
  await runInTransaction(context, async (transactionContext) => {
    const { accessStatus } = await getChild(transactionContext, childId);
    if (accessStatus !== 'removed') {
      throw new AppError('forbidden', `childId ${childId} has accessStatus ${accessStatus}`);
    }
    // The server purges an attachment with its parent.
    const updates = (await loadRecordsOfChild(transactionContext, childId)).map(
      ({ type, id, baseVersion }) =>
        baseVersion?.scope === 'private' && !isAttachmentType(type)
          ? { type, id, baseVersion, isPending: true }
          : { type, id },
    );
    await storeLocalRecords(transactionContext, updates);
  });
  await deleteReleasedFiles(context);
}

async function assertNoJournalUpload(context) {
  if (await getSetting(context, 'isSyncEnabled')) return;
  const { id, email } = await getAccount(context);
  const journalAccountId = (await getSetting(context, 'journalAccountId')) ?? id;
  const children = await selectChildren(context.database);
  if (journalAccountId === id && !children.some((child) => isAllowed('child.own', child))) return;
  throw new AppError('confirmation_required', `sync would upload the journal to account ${id}`, {
    reason: journalAccountId === id ? 'ownJournal' : 'otherAccount',
    email,
    ...(journalAccountId !== id && { disconnection: await previewDisconnection(context) }),
  });
}

async function requestJoin(context, code) {
  try {
    return await sendApiRequest(context, { method: 'POST', path: '/invites/join', body: { code } });
  } catch (error) {
    if (error.code !== 'invalid_invite') throw error;
    await updateSettings(context, { pendingInviteCode: null });
    throw new AppError(error.code, error.message, { ...error.details, field: 'code' });
  }
}

/** Waits at most FIRST_SYNC_TIMEOUT_MS and ignores a failure, provided that the child is stored. */
async function pullJoinedChild(context, childId) {
  const pull = pullRecords(context);
  await Promise.allSettled([awaitWithTimeout(pull, FIRST_SYNC_TIMEOUT_MS)]);
  const child = await selectById(context.database, childTable, childId);
  if (child?.accessStatus === 'active') return;
  await pull;
  // That pull can belong to a run that started before the join.
  await runSync(context);
}

async function endAccess(context, childId) {
  await runInTransaction(context, async (transactionContext) =>
    endMembership(transactionContext, await getChild(transactionContext, childId)),
  );
  await deleteReleasedFiles(context);
}

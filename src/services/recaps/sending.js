import { AppError } from '@minnebo/domain/errors.js';
import { selectSentDuplicateId } from '../../database/recaps/recaps.js';
import { sendApiRequest } from '../common/api.js';
import { getTimestamp } from '../common/time.js';
import { getSetting } from '../settings.js';
import { runSync } from '../sync/index.js';
import { updateRecap } from './editing.js';
import { getRecap } from './recaps.js';

/** Shows the recap to the family from the next sync on, so it also works offline. */
export function sendRecap(context, id) {
  return updateRecap(context, id, async (transactionContext, { recap, memories }) => {
    const sentDuplicateId = await selectSentDuplicateId(transactionContext.database, recap);
    const hiddenMemoryCount = recap.memoryIds.length - memories.length;
    if (sentDuplicateId) {
      throw new AppError('already_shared', `recapId ${sentDuplicateId} covers the same period`);
    }
    if (hiddenMemoryCount > 0) {
      throw new AppError(
        'recap_outdated',
        `recapId ${id} has hiddenMemoryCount ${hiddenMemoryCount}`,
      );
    }
    if (recap.isOutdated && recap.isStoryEdited) {
      throw new AppError('recap_needs_review', `recapId ${id} quotes removed words`);
    }
    await assertSyncEnabled(transactionContext);
    return recap.sentAt ? null : { sentAt: getTimestamp(context) };
  });
}

export function withdrawRecap(context, id) {
  return updateRecap(context, id, () => ({ sentAt: null }));
}

/**
 * Emails a sent recap to the members who lack this version. Returns their number, or rejects with
 * `recap_email_missed`, whose details are `{ recipientCount, missedNames }`.
 */
export async function emailRecap(context, id) {
  await runSync(context);
  const { childId, sentAt, isQueued } = await getRecap(context, id);
  // The server writes the email from its own copy, which would be an older story.
  if (isQueued || !sentAt) {
    throw new AppError('recap_not_synced', `recapId ${id} has not reached the shared scope`);
  }
  try {
    const { recipientCount } = await sendApiRequest(context, {
      method: 'POST',
      path: `/recaps/${id}/email`,
      body: { childId },
    });
    return recipientCount;
  } catch (error) {
    const { recipientCount, missedRecipients } = error.details ?? {};
    if (!missedRecipients) throw error;
    const missedNames = missedRecipients.map(({ displayName, email }) => displayName ?? email);
    throw new AppError('recap_email_missed', error.message, { recipientCount, missedNames });
  }
}

async function assertSyncEnabled(context) {
  if (await getSetting(context, 'isSyncEnabled')) return;
  throw new AppError('recap_needs_sync', 'isSyncEnabled is false');
}

import { clearQuotaErrors, hasQuotaErrors } from '../../../database/sync/outbox.js';
import { sendApiRequest } from '../../common/api.js';
import { runInTransaction } from '../../common/journal.js';
import { getSetting, updateSettings } from '../../settings.js';

/**
 * Queues the records that got `quota_exceeded` again if a quota has grown since the previous check,
 * and returns true if it did. Trying them in every run would send a chunk of each refused file.
 */
export async function resumeAfterQuotaErrors(context, { signal }) {
  const previousQuotas = await getSetting(context, 'remainingQuotas');
  if (!(await hasQuotaErrors(context.database))) {
    if (previousQuotas) await updateSettings(context, { remainingQuotas: null });
    return false;
  }
  const { partitions } = await sendApiRequest(context, { path: '/sync/quota', signal });
  const hasGrown = partitions.some(({ childId, remainingBytes }) => {
    const previousQuota = previousQuotas?.find((quota) => quota.childId === childId);
    return remainingBytes > (previousQuota?.remainingBytes ?? 0);
  });
  await runInTransaction(context, async (transactionContext) => {
    await updateSettings(transactionContext, { remainingQuotas: partitions });
    if (hasGrown) await clearQuotaErrors(transactionContext.database);
  });
  return hasGrown;
}

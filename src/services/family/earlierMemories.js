import { AppError } from '@minnebo/domain/errors.js';
import { selectByIds } from '../../database/common/table.js';
import { selectNonPrivateMemories } from '../../database/family/family.js';
import { memoryTable } from '../../database/memories/memories.js';
import { listIds } from '../../utils/collections.js';
import { authorizeChild } from '../common/access.js';
import { getSetting, updateSettings } from '../settings.js';
import { getMarkedIdsKey, saveVisibility } from '../sync/firstInvite.js';
import { keepYearbookContents } from '../yearbooks/privacy.js';

// The visibility of the memories that were saved before a child's first invite, and therefore
// without the private toggle.

export async function validateEarlierVisibility(context, childId, earlierVisibility) {
  const { sharedCloud } = await authorizeChild(context, childId, 'member.manage');
  if (sharedCloud || earlierVisibility) return;
  throw new AppError('earlierVisibility_required', 'earlierVisibility is not set', {
    field: 'earlierVisibility',
  });
}

/**
 * Runs in the context's transaction. `shared` changes only the memories that an unfinished attempt
 * marked private. Any other private memory, such as a conflict copy, stays private.
 */
export async function applyEarlierVisibility(context, childId, earlierVisibility) {
  await validateEarlierVisibility(context, childId, earlierVisibility);
  const { database } = context;
  const settingKey = getMarkedIdsKey(childId);
  const markedIds = await getSetting(context, settingKey);

  if (earlierVisibility === 'private') {
    const memories = await selectNonPrivateMemories(database, childId);
    await keepYearbookContents(context, childId, memories);
    await saveVisibility(context, memories, { isPrivate: true });
    await updateSettings(context, { [settingKey]: [...markedIds, ...listIds(memories)] });
  } else if (earlierVisibility === 'shared') {
    const memories = await selectByIds(database, memoryTable, markedIds);
    await saveVisibility(context, memories, { isPrivate: false });
    await updateSettings(context, { [settingKey]: null });
  }
}

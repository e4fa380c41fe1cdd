import { selectMemoriesByMediaPaths } from '../../database/media/videos.js';
import { isMemoryEditable } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getSetting, updateSettings } from '../settings.js';

export function addVideoWarning(context, path) {
  return updateWarnings(context, (warnings) => {
    warnings[path] ??= { isRead: false };
  });
}

export function markVideoWarningsRead(context, memory) {
  return updateWarnings(context, (warnings) => {
    for (const warning of listMemoryWarnings(warnings, memory)) warning.isRead = true;
  });
}

export async function hasVideoWarning(context, memory) {
  return listMemoryWarnings(await getSetting(context, 'videoWarnings'), memory).length > 0;
}

/** Returns the child's newest memory with an unread warning that the user can act on, or null. */
export async function findMemoryWithUnreadWarning(context, childId) {
  const warnings = await getSetting(context, 'videoWarnings');
  const paths = Object.keys(warnings).filter((path) => !warnings[path].isRead);
  if (paths.length === 0) return null;
  for (const memory of await selectMemoriesByMediaPaths(context.database, childId, paths)) {
    if (await isMemoryEditable(context, memory)) return memory;
  }
  return null;
}

function listMemoryWarnings(warnings, { media }) {
  return media.map((item) => warnings[item.localPath]).filter(Boolean);
}

function updateWarnings(context, mutateWarnings) {
  return runInTransaction(context, async (transactionContext) => {
    const videoWarnings = { ...(await getSetting(transactionContext, 'videoWarnings')) };
    mutateWarnings(videoWarnings);
    await updateSettings(transactionContext, { videoWarnings });
  });
}

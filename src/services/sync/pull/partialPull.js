import { AppError } from '@minnebo/domain/errors.js';
import { selectChildren } from '../../../database/children.js';
import { getSetting, updateSettings } from '../../settings.js';

// A partly pulled child can lack any of its records. The mark is stored, because the app can be
// terminated during the pull.
export const PARTIAL_PULL_SETTING = 'partlyPulledChildIds';

export async function isPartlyPulled(context, childId) {
  return (await listMarkedIds(context)).includes(childId);
}

export async function hasPartlyPulledChild(context) {
  const markedIds = await listMarkedIds(context);
  return (await selectChildren(context.database)).some(({ id }) => markedIds.includes(id));
}

export async function assertFullyPulled(context, childId) {
  if (!(await isPartlyPulled(context, childId))) return;
  throw new AppError('pull_incomplete', `childId ${childId} is partly pulled`);
}

export async function markPartlyPulled(context, childIds) {
  const markedIds = new Set([...(await listMarkedIds(context)), ...childIds]);
  await updateSettings(context, { [PARTIAL_PULL_SETTING]: [...markedIds] });
}

export async function markFullyPulled(context) {
  if ((await listMarkedIds(context)).length === 0) return;
  await updateSettings(context, { [PARTIAL_PULL_SETTING]: [] });
}

async function listMarkedIds(context) {
  return (await getSetting(context, PARTIAL_PULL_SETTING)) ?? [];
}

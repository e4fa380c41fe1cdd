import { AppError } from '@minnebo/domain/errors.js';
import { selectChildren } from '../../../database/children.js';
import { getSetting, updateSettings } from '../../settings.js';

// A child in the setting `partlyPulledChildIds` can lack any of its records until a pull completes.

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
  await updateSettings(context, { partlyPulledChildIds: [...markedIds] });
}

export async function markFullyPulled(context) {
  if ((await listMarkedIds(context)).length === 0) return;
  await updateSettings(context, { partlyPulledChildIds: [] });
}

function listMarkedIds(context) {
  return getSetting(context, 'partlyPulledChildIds');
}

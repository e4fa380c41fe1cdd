import { validateChild } from '@minnebo/domain/child.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { assertWithinLimit } from '@minnebo/domain/plans.js';
import { normalizeLine } from '@minnebo/domain/text.js';
import { saveRecords } from '../../database/common/records.js';
import { selectEarliestMemory } from '../../database/memories/memories.js';
import { selectUnmergedChildren } from '../../database/siblings.js';
import { authorizeChild, getCreatorFields, isChildActionAllowed } from '../common/access.js';
import { createId } from '../common/ids.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp, getToday } from '../common/time.js';
import { listMediaPaths, releaseMediaPaths } from '../media/files.js';
import { importAsset } from '../media/importing.js';
import { pickLibraryAssets, runCancellablePick } from '../media/picking.js';
import { getChildPlan, getEntitlement } from '../premium/plans.js';
import { getSetting, updateSettings } from '../settings.js';

/** Returns every child with its `plan`, the user's permissions, and whether it `isSelected`. */
export async function listChildren(context) {
  const children = await selectUnmergedChildren(context.database);
  const selectedChildId = await getSetting(context, 'selectedChildId');
  const selectedChild = children.find((child) => child.id === selectedChildId) ?? children[0];
  return Promise.all(
    children.map(async (child) => ({
      ...child,
      plan: await getChildPlan(context, child),
      canManage: isChildActionAllowed(child, 'child.write'),
      canManageOwners: isChildActionAllowed(child, 'owner.manage'),
      canDelete: isChildActionAllowed(child, 'child.delete'),
      canLeave: isChildActionAllowed(child, 'child.leave'),
      canAddMemory: isChildActionAllowed(child, 'child.contribute'),
      isSelected: child === selectedChild,
    })),
  );
}

/** Children that the user joined do not count toward the limit. */
export async function assertCanAddChild(context) {
  const { plan } = await getEntitlement(context);
  const children = await selectUnmergedChildren(context.database);
  const ownedChildCount = children.filter((child) => isAllowed('child.own', child)).length;
  assertWithinLimit(plan, 'children', ownedChildCount + 1);
}

/** Returns the picked photo, or null if the user cancels. */
export async function pickAvatarAsset(context, { signal }) {
  const [asset = null] = await runCancellablePick(context, signal, () =>
    pickLibraryAssets(context, { types: ['photo'], selectionLimit: 1 }),
  );
  return asset;
}

/**
 * Creates and selects a child, or updates the one with `id`. `avatarAsset` is a picked photo, null to
 * remove the avatar, or undefined to keep it.
 */
export async function saveChild(context, { id, name, birthDate, avatarAsset }) {
  const media = avatarAsset ? [await importAsset(context, avatarAsset)] : [];
  const changes = {
    name: normalizeLine(name),
    birthDate,
    ...(avatarAsset !== undefined && { media }),
  };
  try {
    return await runInTransaction(context, (transactionContext) =>
      writeChild(transactionContext, id, changes),
    );
  } finally {
    await releaseMediaPaths(context, listMediaPaths(media));
  }
}

async function writeChild(context, id, changes) {
  const storedChild = id
    ? await authorizeChild(context, id, 'child.write')
    : await createOwnedChild(context);
  const child = { ...storedChild, ...changes, updatedAt: getTimestamp(context) };
  validateChild(child, {
    today: getToday(context),
    earliestMemory: await selectEarliestMemory(context.database, child.id),
    savedBirthDate: storedChild.birthDate,
  });
  await saveRecords(context.database, 'child', [child]);
  if (!id) await updateSettings(context, { selectedChildId: child.id });
  return child;
}

async function createOwnedChild(context) {
  await assertCanAddChild(context);
  return {
    id: createId(context),
    createdAt: getTimestamp(context),
    media: [],
    ...(await getCreatorFields(context)),
  };
}

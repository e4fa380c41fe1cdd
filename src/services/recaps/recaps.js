import { getAgeInYears, getBirthday } from '@minnebo/domain/age.js';
import { AppError } from '@minnebo/domain/errors.js';
import { filterVisualMedia } from '@minnebo/domain/media.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { hasFamilyMembers } from '../../database/family.js';
import { memoryTable } from '../../database/memories.js';
import { countSharedMemories, selectRecapMemoryPage } from '../../database/recapMemories.js';
import { countMatchingRecaps, recapSummaryTable, selectRecapPage } from '../../database/recaps.js';
import { selectById, selectByIds } from '../../database/table.js';
import { indexById } from '../../utils/collections.js';
import { getActiveRole, getChild, getUserId, isRecordWritable } from '../access.js';
import { getToday } from '../time.js';

const PAGE_SIZE = 30;
const COLLAGE_ITEM_COUNT = 3;

// A page is `{ items, nextOffset }`, where `nextOffset` is null on the last page.

/** Returns a page of the recaps that the user may see. `period` is null for all of them. */
export async function getRecapPage(context, { childId, period = null }, offset = 0) {
  const query = await buildRecapQuery(context, childId, period);
  const recaps = await selectRecapPage(context.database, query, { offset, limit: PAGE_SIZE });
  return buildPage(await addCollages(context, recaps), offset);
}

export async function countRecaps(context, childId) {
  return countMatchingRecaps(context.database, await buildRecapQuery(context, childId, null));
}

/**
 * `hiddenMemoryCount` counts listed memories that are now private or deleted, and
 * `addedMemoryCount` the period's shared memories that the recap does not list.
 */
export async function getRecap(context, id) {
  const [recap] = await addCollages(context, [await getVisibleRecap(context, id)]);
  const { listedCount, unlistedCount } = await countSharedMemories(context.database, recap);
  const child = await getChild(context, recap.childId);
  return {
    ...recap,
    canEdit: isRecordWritable(child, { type: 'recap', row: recap }, await getUserId(context)),
    hiddenMemoryCount: recap.memoryCount - listedCount,
    addedMemoryCount: unlistedCount,
    hasFamily: await hasFamilyMembers(context.database, recap.childId),
  };
}

export async function getRecapMemoryPage(context, id, offset = 0) {
  await getVisibleRecap(context, id);
  const memories = await selectRecapMemoryPage(context.database, id, { offset, limit: PAGE_SIZE });
  return buildPage(memories, offset);
}

export function createRecapNotFoundError(id) {
  return new AppError('not_found', `recapId ${id} does not exist`, { reason: 'recap' });
}

/** Family members see only sent recaps. */
async function getVisibleRecap(context, id) {
  const recap = await selectById(context.database, recapSummaryTable, id);
  const role = recap && getActiveRole(await getChild(context, recap.childId));
  if (isAllowed('recap.write', { role }) || (role && recap.sentAt)) return recap;
  throw createRecapNotFoundError(id);
}

async function buildRecapQuery(context, childId, period) {
  const child = await getChild(context, childId);
  const role = getActiveRole(child);
  if (!role) throw new AppError('forbidden', `access to childId ${childId} was removed`);
  const birthdays = Array.from(
    { length: getAgeInYears(child.birthDate, getToday(context)) + 1 },
    (_, ageInYears) => getBirthday(child.birthDate, ageInYears),
  );
  return { childId, period, isSentOnly: !isAllowed('recap.write', { role }), birthdays };
}

function buildPage(items, offset) {
  return { items, nextOffset: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Adds `collageItems`: spread over the period, and from different memories where possible. */
async function addCollages({ database }, recaps) {
  const pickMemoryIds = (recap) => sampleEvenly(recap.visualMemoryIds, COLLAGE_ITEM_COUNT);
  const memories = await selectByIds(database, memoryTable, recaps.flatMap(pickMemoryIds));
  const memoriesById = indexById(memories);

  return recaps.map((recap) => {
    const { visualMemoryIds, ...summary } = recap;
    const mediaLists = pickMemoryIds(recap).map((id) =>
      filterVisualMedia(memoriesById.get(id)?.media ?? []),
    );
    const items = [
      ...mediaLists.flatMap((media) => media.slice(0, 1)),
      ...mediaLists.flatMap((media) => media.slice(1)),
    ];
    return { ...summary, collageItems: items.slice(0, COLLAGE_ITEM_COUNT) };
  });
}

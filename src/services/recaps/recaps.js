import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { isRecapAutomatic, MIN_RECAP_MEMORY_COUNT } from '@minnebo/domain/recaps/recap.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { uniq } from 'es-toolkit/array';
import { selectById, selectByIds } from '../../database/common/table.js';
import { hasFamilyMembers } from '../../database/family/family.js';
import { memoryTable } from '../../database/memories/memories.js';
import {
  countUnlistedMemories,
  selectRecapMemoryPage,
} from '../../database/recaps/recapMemories.js';
import { recapStateTable, selectSentDuplicateId } from '../../database/recaps/recaps.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getChild, getUserId, isRecordWritable } from '../common/access.js';
import { loadContent, loadRecap } from './content.js';
import { listRecapHeaders } from './periods.js';
import { findMostLovedMemory, hasVisualMedia, hasWords } from './story/inputs.js';

// Each recap of a page reads all the memories of its period.
const RECAP_PAGE_SIZE = 8;
const MEMORY_PAGE_SIZE = 30;
const COLLAGE_ITEM_COUNT = 3;

// A page is `{ items, nextOffset }`, where `nextOffset` is null on the last page.

/** Returns a page of the recaps that the user may see. `period` is null for all of them. */
export async function getRecapPage(context, { childId, period }, offset = 0) {
  const child = await getChild(context, childId);
  const range = { offset, limit: RECAP_PAGE_SIZE };
  const items = [];
  for (const header of await listRecapHeaders(context, child, { period, ...range })) {
    items.push(await describeRecap(context, await loadContent(context, child, header)));
  }
  return buildPage(items, range);
}

/**
 * `hiddenMemoryCount` counts listed memories that are now private or deleted, and
 * `addedMemoryCount` the period's shared memories that the recap does not list.
 */
export async function getRecap(context, id) {
  const { database } = context;
  const { child, recap, memories } = await loadRecap(context, id);
  const addedMemoryCount = await countUnlistedMemories(database, recap);
  const periodMemoryCount = await countUnlistedMemories(database, { ...recap, memoryIds: [] });
  return {
    ...(await describeRecap(context, { recap, memories })),
    canEdit: isRecordWritable(child, { type: 'recap', row: recap }, await getUserId(context)),
    canRegenerate: periodMemoryCount >= MIN_RECAP_MEMORY_COUNT,
    hasSharedMemories: memories.length + addedMemoryCount > 0,
    hiddenMemoryCount: recap.memoryIds.length - memories.length,
    addedMemoryCount,
    needsWords: isRecapAutomatic(recap) && recap.period === 'week' && !memories.some(hasWords),
    sentDuplicateId: recap.sentAt ? null : await selectSentDuplicateId(database, recap),
    hasFamily: await hasFamilyMembers(database, child.id),
  };
}

export async function getRecapMemoryPage(context, id, offset = 0) {
  const { recap } = await loadRecap(context, id);
  const range = { offset, limit: MEMORY_PAGE_SIZE };
  return buildPage(await selectRecapMemoryPage(context.database, recap, range), range);
}

function buildPage(items, { offset, limit }) {
  return { items, nextOffset: items.length === limit ? offset + limit : null };
}

async function describeRecap({ database }, { recap, memories }) {
  return {
    ...recap,
    isQueued: false,
    ...(await selectById(database, recapStateTable, recap.id)),
    memoryCount: recap.memoryIds.length,
    collageItems: await listCollageItems(database, memories.filter(hasVisualMedia)),
  };
}

/** The most loved memory first. The rest are spread over the period, from different memories. */
async function listCollageItems(database, summaries) {
  const pickedSummaries = [
    findMostLovedMemory(summaries),
    ...sampleEvenly(summaries, COLLAGE_ITEM_COUNT),
  ];
  const ids = uniq(listIds(pickedSummaries.filter(Boolean)));
  const memoriesById = indexById(await selectByIds(database, memoryTable, ids));
  const mediaLists = ids.map((id) => filterVisualMedia(memoriesById.get(id)?.media ?? []));
  return [
    ...mediaLists.flatMap((media) => media.slice(0, 1)),
    ...mediaLists.flatMap((media) => media.slice(1)),
  ].slice(0, COLLAGE_ITEM_COUNT);
}

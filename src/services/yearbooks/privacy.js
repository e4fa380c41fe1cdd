import { filterByDateRange } from '@minnebo/domain/calendarDate.js';
import { listPassages } from '@minnebo/domain/quotes.js';
import { filterQuotedPassages } from '@minnebo/domain/records/yearbook.js';
import { getYearbookRange, isYearbookCleared } from '@minnebo/domain/yearbook.js';
import { childTable } from '../../database/children.js';
import { saveRecords } from '../../database/common/records.js';
import { selectById, selectByIds } from '../../database/common/table.js';
import { memoryTable, selectMemoriesInRange } from '../../database/memories/memories.js';
import {
  selectHiddenMemoryTexts,
  selectYearbooks,
  selectYearbooksWithoutPassages,
} from '../../database/yearbooks.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getChild, getUserId, isAuthoredBy } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';

export function filterSuggestibleMemories({ privateMemories }, memories) {
  const excludedIds = new Set(privateMemories?.excludedIds);
  return memories.filter(
    ({ id, isPrivate }) => !isPrivate || (privateMemories?.isIncluded && !excludedIds.has(id)),
  );
}

/** Returns the passages of the year's hidden memories, and those quoted from any hidden one. */
export async function listPrivatePassages({ database }, record, child) {
  const quotedPassages = record.quotedPassages ?? [];
  const sourceIds = quotedPassages.map(({ memoryId }) => memoryId);
  const sourcesById = indexById(await selectByIds(database, memoryTable, sourceIds));
  return [
    ...listPassages(await selectHiddenMemoryTexts(database, getChildRange(record, child))),
    ...quotedPassages.filter((passage) => isPassageHidden(passage, sourcesById)),
  ];
}

/** Returns the `quotedPassages` to store with `record`. */
export async function listQuotedPassages(context, record, child) {
  const memories = await selectMemoriesInRange(context.database, getChildRange(record, child));
  const userId = await getUserId(context);
  const passages = memories.flatMap((memory) =>
    listPassages([memory]).map((passage) => ({ ...passage, isOwn: isAuthoredBy(memory, userId) })),
  );
  return filterQuotedPassages(record, [...(record.quotedPassages ?? []), ...passages]);
}

/** Stores the `quotedPassages` of the yearbooks that version 1.0.0 saved without them. */
export function backfillQuotedPassages(context) {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    for (const record of await selectYearbooksWithoutPassages(database)) {
      const child = await selectById(database, childTable, record.childId);
      const quotedPassages = await listQuotedPassages(transactionContext, record, child);
      if (quotedPassages.length === 0) continue;
      await saveRecords(database, 'yearbook', [{ ...record, quotedPassages }]);
    }
  });
}

/**
 * Call it, in a transaction, before an invite makes `memories` private. The child's yearbooks then
 * keep suggesting them, but still none that was hidden before.
 */
export async function keepYearbookContents(context, childId, memories) {
  const { database } = context;
  const child = await getChild(context, childId);
  for (const record of await selectYearbooks(database, childId)) {
    const range = getChildRange(record, child);
    const isAffected = !isYearbookCleared(record) && filterByDateRange(memories, range).length > 0;
    if (!isAffected || record.privateMemories?.isIncluded) continue;
    const excludedIds = listIds(await selectHiddenMemoryTexts(database, range));
    const privateMemories = { isIncluded: true, excludedIds };
    await saveRecords(database, 'yearbook', [
      { ...record, privateMemories, updatedAt: getTimestamp(context) },
    ]);
  }
}

/** A `memoryId` missing from `sourcesById` is purged if `isOwn`. Another author's may be private. */
function isPassageHidden({ memoryId, isOwn }, sourcesById) {
  const source = sourcesById.get(memoryId);
  return source ? source.isPrivate || Boolean(source.deletedAt) : !isOwn;
}

function getChildRange(record, child) {
  return { childId: child.id, ...getYearbookRange(record, child.birthDate) };
}

import { COLLECTION_KEYS } from '@minnebo/domain/backupFormat.js';
import { filterByDateRange } from '@minnebo/domain/calendarDate.js';
import { canManageChild } from '@minnebo/domain/permissions.js';
import { getYearbookRange } from '@minnebo/domain/yearbook.js';
import { selectSyncedRecordIds } from '../../database/backup.js';
import { selectChildren } from '../../database/children.js';
import { selectRecordsOfChild } from '../../database/records.js';
import { listIds } from '../../utils/collections.js';
import { getUserId, isAuthoredBy } from '../access.js';
import { runInTransaction } from '../journal.js';
import { listLetters } from '../letters/letters.js';
import { getSetting } from '../settings.js';

/**
 * Returns the rows to export, under the keys of `COLLECTION_KEYS`. `isComplete` is false if `options`
 * leave out a child or the private memories. `syncedIds` are the rows that `serverEpoch` has.
 */
export async function collectRecords(context, options) {
  // One transaction, so that a sync cannot change the journal between two queries.
  const { journals, ...syncState } = await runInTransaction(context, readSnapshot);
  const selectedJournals = journals
    .filter(({ children: [child] }) => !options.childId || child.id === options.childId)
    .map((journal) => omitHiddenContent(journal, options));
  const isComplete = options.includesPrivate && selectedJournals.length === journals.length;
  const records = { ...joinJournals(selectedJournals), ...syncState, isComplete };
  if (options.format === 'json') return records;
  const letters = options.includesLetters ? await listOpenLetters(context, records.children) : [];
  return { ...records, yearbooks: [], letters };
}

async function readSnapshot(context) {
  return {
    journals: await listExportableJournals(context),
    serverEpoch: await getSetting(context, 'serverEpoch'),
    syncedIds: new Set(await selectSyncedRecordIds(context.database)),
  };
}

/** Returns the unlocked letters that this device can decrypt, with their `title` and `body`. */
async function listOpenLetters(context, children) {
  const ownedChildren = children.filter((child) => canManageChild(child.role));
  const letterLists = await Promise.all(ownedChildren.map(({ id }) => listLetters(context, id)));
  return letterLists.flat().filter((letter) => letter.status === 'open');
}

/** Returns the records of each child. Of another owner's child, only the user's own memories. */
async function listExportableJournals(context) {
  const userId = await getUserId(context);
  const journals = [];
  for (const child of await selectChildren(context.database)) {
    const rowsByType = await selectRecordsOfChild(context.database, child.id);
    const journal = Object.fromEntries(
      rowsByType.map(([type, rows]) => [COLLECTION_KEYS[type], rows]),
    );
    const ownMemories = journal.memories.filter((memory) => isAuthoredBy(memory, userId));
    if (canManageChild(child.role)) {
      journals.push(journal);
    } else if (ownMemories.length > 0) {
      journals.push(joinJournals([{ children: [{ ...child, media: [] }], memories: ownMemories }]));
    }
  }
  return journals;
}

/** A recap or a yearbook can quote a memory, so it is omitted together with that memory. */
function omitHiddenContent(journal, { format, includesPrivate }) {
  if (format === 'json' && includesPrivate) return journal;

  const isIncluded = (memory) => !memory.deletedAt && (includesPrivate || !memory.isPrivate);
  const memories = journal.memories.filter(isIncluded);
  const omittedMemories = journal.memories.filter((memory) => !isIncluded(memory));
  const memoryIds = new Set(listIds(memories));
  const [{ birthDate }] = journal.children;
  const hasOmittedMemory = (yearbook) =>
    filterByDateRange(omittedMemories, getYearbookRange(yearbook, birthDate)).length > 0;
  return {
    ...journal,
    memories,
    recaps: journal.recaps.filter((recap) => recap.memoryIds.every((id) => memoryIds.has(id))),
    yearbooks: journal.yearbooks.filter((yearbook) => !hasOmittedMemory(yearbook)),
  };
}

function joinJournals(journals) {
  return Object.fromEntries(
    Object.values(COLLECTION_KEYS).map((key) => [
      key,
      journals.flatMap((journal) => journal[key] ?? []),
    ]),
  );
}

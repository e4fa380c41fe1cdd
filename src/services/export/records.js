import { COLLECTION_KEYS, omitOrphanedAttachments } from '@minnebo/domain/backupFormat.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { selectSyncedRecordIds } from '../../database/backup.js';
import { selectChildren } from '../../database/children.js';
import { selectRecordsOfChild } from '../../database/records.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getUserId, isOwnRecord } from '../access.js';
import { runInTransaction } from '../journal.js';
import { listLetters } from '../letters/letters.js';
import { getSetting, getTranslator } from '../settings.js';
import { hasPartlyPulledChild } from '../sync/partialPull.js';
import { listTitles } from '../yearbooks/headings.js';

/**
 * Returns the rows to export, under the keys of `COLLECTION_KEYS`. `isComplete` is false if `options`
 * leave out a child or the private memories, or if the journal `isPartlyPulled`. `syncedIds` are the
 * rows that `serverEpoch` has.
 */
export async function collectRecords(context, options) {
  // One transaction, so that a sync cannot change the journal between two queries.
  const { journals, ...syncState } = await runInTransaction(context, readSnapshot);
  const selectedJournals = journals
    .filter(({ children: [child] }) => !options.childId || child.id === options.childId)
    .map((journal) => omitHiddenContent(journal, options));
  const isAllSelected = options.includesPrivate && selectedJournals.length === journals.length;
  const isComplete = isAllSelected && !syncState.isPartlyPulled;
  const records = { ...joinJournals(selectedJournals), ...syncState, isComplete };
  if (options.format === 'json') {
    const omittedYearbookTitles = await listOmittedYearbookTitles(context, journals, records);
    return { ...records, omittedYearbookTitles };
  }
  const letters = options.includesLetters ? await listOpenLetters(context, records.children) : [];
  return { ...records, yearbooks: [], letters };
}

async function readSnapshot(context) {
  return {
    journals: await listExportableJournals(context),
    isPartlyPulled: await hasPartlyPulledChild(context),
    serverEpoch: await getSetting(context, 'serverEpoch'),
    syncedIds: new Set(await selectSyncedRecordIds(context.database)),
  };
}

async function listOmittedYearbookTitles(context, journals, records) {
  const t = await getTranslator(context);
  const childrenById = indexById(records.children);
  return journals
    .flatMap((journal) => journal.yearbooks)
    .filter(
      (yearbook) => childrenById.has(yearbook.childId) && !records.yearbooks.includes(yearbook),
    )
    .map((yearbook) => listTitles(t, yearbook, childrenById.get(yearbook.childId))[0]);
}

/** Returns the unlocked letters that this device can decrypt, with their `title` and `body`. */
async function listOpenLetters(context, children) {
  const letterLists = await Promise.all(children.map(({ id }) => listLetters(context, id)));
  return letterLists.flat().filter((letter) => letter.status === 'open');
}

/** Returns the records of each child. Unless the user is an owner, only their own. */
async function listExportableJournals(context) {
  const userId = await getUserId(context);
  const journals = [];
  for (const child of await selectChildren(context.database)) {
    const isWhole = isAllowed('child.export', child);
    const rowsByType = await selectRecordsOfChild(context.database, child.id);
    const collections = Object.fromEntries(
      rowsByType.map(([type, rows]) => [
        COLLECTION_KEYS[type],
        rows.filter((row) => isWhole || isOwnRecord(type, row, userId)),
      ]),
    );
    const journal = omitOrphanedAttachments(collections);
    if (isWhole) {
      journals.push(journal);
    } else if (Object.values(journal).some((rows) => rows.some((row) => row.childId))) {
      journals.push({ ...journal, children: [{ ...child, media: [] }] });
    }
  }
  return journals;
}

function omitHiddenContent(journal, { format, includesPrivate }) {
  if (format === 'json' && includesPrivate) return journal;

  const isIncluded = (memory) => !memory.deletedAt && (includesPrivate || !memory.isPrivate);
  const selection = {
    includesPrivate,
    memoryIds: new Set(listIds(journal.memories.filter(isIncluded))),
    omittedMemories: journal.memories.filter((memory) => !isIncluded(memory)),
  };
  return Object.fromEntries(
    Object.values(RECORD_TYPES).map(({ export: rules }) => [
      rules.key,
      journal[rules.key].filter((row) => rules.isIncluded(row, selection)),
    ]),
  );
}

function joinJournals(journals) {
  return Object.fromEntries(
    Object.values(COLLECTION_KEYS).map((key) => [
      key,
      journals.flatMap((journal) => journal[key] ?? []),
    ]),
  );
}

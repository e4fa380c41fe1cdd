import { COLLECTION_KEYS, omitOrphanedAttachments } from '@minnebo/domain/backupFormat.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { selectSyncedRecordIds } from '../../../database/backup.js';
import { selectChildren } from '../../../database/children.js';
import { selectRecordsOfChild } from '../../../database/common/records.js';
import { listIds } from '../../../utils/collections.js';
import { formatRecapTitle } from '../../../utils/recapFormatters.js';
import { getUserId, isAuthoredBy, isOwnRecord } from '../../common/access.js';
import { runInTransaction } from '../../common/journal.js';
import { listLetters } from '../../letters/letters.js';
import { listExportedRecaps } from '../../recaps/exportedRecaps.js';
import { getSetting, getTranslator } from '../../settings.js';
import { hasPartlyPulledChild } from '../../sync/pull/partialPull.js';
import { listTitles } from '../../yearbooks/headings.js';

/**
 * Returns the rows to export, under the keys of `COLLECTION_KEYS`. `isComplete` is false if `options`
 * leave out a child or the private memories, or if the journal `isPartlyPulled`. `syncedIds` are the
 * rows that `serverEpoch` has.
 */
export async function collectRecords(context, options) {
  // One transaction, so that a sync cannot change the journal between two queries.
  const { journals, ...syncState } = await runInTransaction(context, readSnapshot);
  const unfilteredJournals = [];
  for (const journal of journals) {
    if (options.childId && journal.children[0].id !== options.childId) continue;
    const recaps = await listExportedRecaps(context, journal, options.format);
    unfilteredJournals.push({ ...journal, recaps });
  }
  const selectedJournals = unfilteredJournals.map((journal) => omitHiddenContent(journal, options));
  const isAllSelected = options.includesPrivate && selectedJournals.length === journals.length;
  const isComplete = isAllSelected && !syncState.isPartlyPulled;
  const records = { ...joinJournals(selectedJournals), ...syncState, isComplete };
  const t = await getTranslator(context);
  const listOmittedTitles = (key, formatTitle) =>
    listOmittedRows(unfilteredJournals, records, key).map(({ child, row }) =>
      formatTitle(child, row),
    );
  records.omittedRecapTitles = listOmittedTitles('recaps', (child, recap) =>
    formatRecapTitle(t, child, recap),
  );
  if (options.format === 'json') {
    const omittedYearbookTitles = listOmittedTitles(
      'yearbooks',
      (child, yearbook) => listTitles(t, yearbook, child)[0],
    );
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

/** Returns `{ child, row }` for each row of the collection `key` that `records` lacks. */
function listOmittedRows(journals, records, key) {
  const includedRows = new Set(records[key]);
  return journals.flatMap(({ children: [child], [key]: rows }) =>
    rows.filter((row) => !includedRows.has(row)).map((row) => ({ child, row })),
  );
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
    const canExportAll = isAllowed('child.export', child);
    const rowsByType = await selectRecordsOfChild(context.database, child.id);
    const collections = Object.fromEntries(
      rowsByType.map(([type, rows]) => [
        COLLECTION_KEYS[type],
        rows.filter((row) => canExportAll || isExportableByMember(type, row, userId)),
      ]),
    );
    const journal = omitOrphanedAttachments(collections);
    if (canExportAll) {
      journals.push(journal);
    } else if (Object.values(journal).some((rows) => rows.some((row) => row.childId))) {
      journals.push({ ...journal, children: [{ ...child, media: [] }] });
    }
  }
  return journals;
}

/** While `hidingState` is set, the server still has `row` as shared, so only its author exports it. */
function isExportableByMember(type, row, userId) {
  return row.hidingState ? isAuthoredBy(row, userId) : isOwnRecord(type, row, userId);
}

function omitHiddenContent(journal, { format, includesPrivate }) {
  if (format === 'json' && includesPrivate) return journal;

  const isIncluded = (memory) => !memory.deletedAt && (includesPrivate || !memory.isPrivate);
  const includedMemories = journal.memories.filter(isIncluded);
  const selection = {
    includesPrivate,
    includedMemories,
    memoryIds: new Set(listIds(includedMemories)),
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

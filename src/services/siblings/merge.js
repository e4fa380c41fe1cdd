import { AppError } from '@minnebo/domain/errors.js';
import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { deriveIdForChild } from '@minnebo/domain/records/copiedIds.js';
import {
  ATTACHMENT_TYPES,
  extractRecordData,
  RECORD_TYPES,
} from '@minnebo/domain/records/index.js';
import { chunk } from 'es-toolkit/array';
import { RECORD_TABLES, saveRecords } from '../../database/common/records.js';
import { selectById, selectByIds } from '../../database/common/table.js';
import {
  countChildMemories,
  memoryTable,
  selectEarliestMemoryDate,
} from '../../database/memories/memories.js';
import {
  pendingMergeTable,
  selectItemsWithoutOriginal,
  selectMemoryIds,
  selectStandaloneRecords,
} from '../../database/siblings.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { listIds } from '../../utils/collections.js';
import { createSubtask, runSteps, yieldToEventLoop } from '../../utils/progress.js';
import { authorizeChild, getDerivationAccountId, getUserId } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { mapRow, moveDrafts } from '../common/recordCopies.js';
import { deleteReleasedFiles } from '../media/files.js';
import { updateSettings } from '../settings.js';
import { deleteMergedChild } from '../sync/pendingMerges.js';
import {
  assignMemoryToChild,
  downloadOriginals,
  listNewRows,
  moveRecords,
  planCopies,
  validateVisibility,
} from './destination.js';

// A `merge` is `{ sourceId, destinationId, visibility }`.

// A commit can rewrite most pages of the date indexes, so a fixed batch size would take quadratic time.
const BATCH_COUNT = 10;
const DOWNLOAD_PROGRESS_SHARE = 0.5;
// Standard milestones are not records. Every child uses the same IDs, so mapId keeps them.
const STANDARD_MILESTONE_IDS = new Set(listIds(STANDARD_MILESTONES));

/**
 * Moves everything of the source child to the destination, and deletes the source. No plan limit
 * applies. After an interruption each memory is in one of the two, and a second call resumes the
 * merge.
 */
export async function mergeChildren(context, merge, task) {
  const { database } = context;
  await validateMerge(context, merge);
  const items = await selectItemsWithoutOriginal(database, merge.sourceId);
  const downloadShare = items.length > 0 ? DOWNLOAD_PROGRESS_SHARE : 0;
  await downloadOriginals(context, items, createSubtask(task, 0, downloadShare));

  const memoryIds = await selectMemoryIds(database, merge.sourceId);
  const batches = chunk(memoryIds, Math.ceil(memoryIds.length / BATCH_COUNT) || 1);
  await runSteps(batches, createSubtask(task, downloadShare, 1), async (ids) => {
    await runInTransaction(context, (transactionContext) =>
      moveMemories(transactionContext, merge, ids),
    );
    await yieldToEventLoop();
  });
  throwIfAborted(task?.signal);
  await runInTransaction(context, (transactionContext) => moveRemainder(transactionContext, merge));
  await deleteReleasedFiles(context);
}

export async function countMemories({ database }, childId) {
  return (await countChildMemories(database, childId)).memoryCount;
}

async function validateMerge(context, merge) {
  const { destination } = await authorizeMerge(context, merge);
  const date = await selectEarliestMemoryDate(context.database, merge.sourceId);
  const { birthDate } = destination;
  if (date && date < birthDate) {
    const message = `date ${date} is before birthDate ${birthDate}`;
    throw new AppError('date_before_birth', message, { reason: 'merge', date, birthDate });
  }
  validateVisibility(destination, merge.visibility);
}

async function authorizeMerge(context, { sourceId, destinationId }) {
  const isMerged = await selectById(context.database, pendingMergeTable, destinationId);
  if (isMerged || sourceId === destinationId) {
    throw new AppError('not_found', `destinationId ${destinationId} is being merged itself`);
  }
  return {
    source: await authorizeChild(context, sourceId, 'child.delete'),
    destination: await authorizeChild(context, destinationId, 'child.write'),
  };
}

async function moveMemories(context, merge, memoryIds) {
  const { destination } = await authorizeMerge(context, merge);
  const sourceRows = await selectByIds(context.database, memoryTable, memoryIds);
  const rows = sourceRows.map((memory) =>
    assignMemoryToChild(mapReferences('memory', memory, merge), destination, merge.visibility),
  );
  const copies = await planCopies(context, 'memory', rows);
  for (const type of ATTACHMENT_TYPES) await copyAttachments(context, merge, { type, copies });
  await moveRecords(context, 'memory', { sourceRows, copies });
}

/** The attachments of a source are purged with it. */
async function copyAttachments(context, { sourceId, destinationId }, { type, copies }) {
  const { database } = context;
  const parentIds = new Map(copies.map((copy) => [copy.sourceId, copy.row.id]));
  const newIds = new Map([...parentIds, [sourceId, destinationId]]);
  const sourceRows = await RECORD_TABLES[type].selectRowsOfParents(database, [...parentIds.keys()]);
  const rows = sourceRows.map((row) => mapRow(type, row, (id) => newIds.get(id) ?? id));
  await saveRecords(database, type, listNewRows(await planCopies(context, type, rows)));
}

async function moveRemainder(context, merge) {
  const { database } = context;
  const { source, destination } = await authorizeMerge(context, merge);
  // Sync can have pulled more memories since the first batch.
  await moveMemories(context, merge, await selectMemoryIds(database, source.id));
  const [, ...rowsByType] = await selectStandaloneRecords(database, source.id);
  for (const [type, sourceRows] of rowsByType) {
    const rows = sourceRows.map((row) => mapReferences(type, row, merge));
    if (rows.some(RECORD_TYPES[type].deriveId)) {
      for (const row of rows) await mergeDerivedRecord(context, destination, { type, row });
    } else {
      await moveRecords(context, type, {
        sourceRows,
        copies: await planCopies(context, type, rows),
      });
    }
  }
  const mayShowAvatar = !destination.sharedCloud || merge.visibility === 'shared';
  if (mayShowAvatar && destination.media.length < source.media.length) {
    await saveRecords(database, 'child', [{ ...destination, media: source.media }]);
  }
  await moveDrafts(database, source.id, (id) => mapId(id, merge));
  await updateSettings(context, { selectedChildId: destination.id });
  await deleteMergedChild(context, merge);
}

/**
 * Both journals can have the yearbook or recap of one period, whose edited texts are then joined. The
 * family sees a changed one only after it is sent again. The source stays until its child is deleted,
 * because a purged ID cannot be derived again.
 */
async function mergeDerivedRecord(context, child, { type, row }) {
  const { database } = context;
  const { deriveId, merge, visibility } = RECORD_TYPES[type];
  const hideRecord = (record) => ({ ...record, ...visibility?.hiddenFields });
  const serializeContent = (record) => JSON.stringify(extractRecordData(type, hideRecord(record)));
  const accountId = await getDerivationAccountId(context, child);
  const local = { ...row, id: deriveId({ ...row, accountId }), authorId: await getUserId(context) };
  const remote = await selectById(database, RECORD_TABLES[type], local.id);
  const mergedRow = remote ? merge({ base: null, local, remote }).data : local;
  if (remote && serializeContent(mergedRow) === serializeContent(remote)) return;
  await saveRecords(database, type, [hideRecord(mergedRow)]);
}

/** Returns `row` with its own ID, and the destination's IDs in every other field. */
function mapReferences(type, row, merge) {
  return mapRow(type, row, (id) => (id === row.id ? id : mapId(id, merge)));
}

function mapId(id, { sourceId, destinationId }) {
  if (id === sourceId) return destinationId;
  return id && !STANDARD_MILESTONE_IDS.has(id) ? deriveIdForChild(id, destinationId) : id;
}

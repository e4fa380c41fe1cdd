import { getRecordScope } from '@minnebo/domain/scopes.js';
import { outboxTable } from '../../database/outbox.js';
import { saveRecords } from '../../database/records.js';
import { selectRecapsToWithdraw } from '../../database/sync.js';
import {
  deleteChildSyncRows,
  selectSentChanges,
  sentChangeTable,
} from '../../database/syncState.js';
import { getUserId, isAuthoredBy } from '../access.js';
import { createId } from '../ids.js';
import { rejectEntry } from './failures.js';
import { extractRecordData, loadLocalRecords } from './localRecords.js';

/**
 * A story describes its memories, so the family must not get it once one of them is private or
 * deleted. The server checks this too, but only for the memories that it has received.
 */
export async function withdrawRecaps({ database }) {
  const recaps = await selectRecapsToWithdraw(database);
  if (recaps.length === 0) return;
  await saveRecords(
    database,
    'recap',
    recaps.map((recap) => ({ ...recap, sentAt: null })),
  );
}

/** Stores a change for each queued record before it is sent, so that a repeat is identical. */
export async function stageChanges(context, localRecords) {
  const userId = await getUserId(context);
  const sentChanges = [];
  for (const localRecord of localRecords) {
    const { type, row, base, entry } = localRecord;
    const data = row && extractRecordData(type, row);
    if (data) sentChanges.push(buildWrite(context, localRecord, data, userId));
    else if (row) await rejectEntry(context, entry, 'invalid_record');
    else if (base) sentChanges.push(buildDeletion(context, localRecord));
    else await discardUnsyncedPurge(context, entry);
  }
  await sentChangeTable.upsertRows(context.database, sentChanges);
  return sentChanges;
}

/**
 * Returns the changes without a result. One that `isWithheld` would give the family a record that
 * the user has since made private or deleted, so only its result may be asked for.
 */
export async function listUnacknowledgedChanges(context) {
  const sentChanges = await selectSentChanges(context.database);
  if (sentChanges.length === 0) return [];
  await withdrawRecaps(context);
  const localRecords = await loadLocalRecords(
    context,
    sentChanges.map(({ change }) => change),
  );
  return sentChanges.map((sentChange, index) => {
    const { type, row } = localRecords[index];
    const wasShared = sentChange.scope === 'shared' && sentChange.change.operation !== 'delete';
    const isShared = row && getRecordScope(type, row) === 'shared';
    return { ...sentChange, isWithheld: wasShared && !isShared && type !== 'child' };
  });
}

/** The server accepts uploads only for a child that it has, so the avatar follows separately. */
export function isChildCreation({ type, base }) {
  return type === 'child' && !base;
}

function buildWrite(context, localRecord, data, userId) {
  const { type, row, base } = localRecord;
  const scope = getRecordScope(type, data);
  const isAvatarDeferred = isChildCreation(localRecord) && data.media.length > 0;
  const sentChange = buildSentChange(context, localRecord, scope, {
    operation: base && base.scope !== scope ? 'move' : 'put',
    authorId: row.authorId && !isAuthoredBy(row, userId) ? row.authorId : userId,
    data: isAvatarDeferred ? { ...data, media: [] } : data,
  });
  // Without a version, the acknowledgement leaves the outbox entry in place.
  return isAvatarDeferred ? { ...sentChange, version: null } : sentChange;
}

function buildDeletion(context, localRecord) {
  return buildSentChange(context, localRecord, localRecord.base.scope, { operation: 'delete' });
}

function buildSentChange(context, { type, id, base, entry }, scope, fields) {
  return {
    id,
    childId: entry.childId,
    scope,
    version: entry.version,
    change: { changeId: createId(context), type, id, baseRevision: base?.revision ?? 0, ...fields },
  };
}

function discardUnsyncedPurge({ database }, { type, id }) {
  return type === 'child'
    ? deleteChildSyncRows(database, id)
    : outboxTable.deleteRows(database, [id]);
}

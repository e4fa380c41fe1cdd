import { cursorTable } from '../../../database/sync/syncState.js';
import { getSetting, updateSettings } from '../../settings.js';

// An account change deletes every base version. `formerSyncStates` keeps each previous account's
// cursors, which tell after a change back which of its revisions this journal had already pulled.

/** Call it before the sync state of `previousAccountId` is deleted. */
export async function recordAccountChange(context, previousAccountId, accountId) {
  const storedStates = await getSetting(context, 'formerSyncStates');
  const { [accountId]: formerState, ...formerSyncStates } = storedStates;
  formerSyncStates[previousAccountId] = {
    serverEpoch: await getSetting(context, 'serverEpoch'),
    cursors: await cursorTable.selectRows(context.database),
  };
  await updateSettings(context, { formerSyncStates, accountChange: { ...formerState } });
}

/** Call it after a complete pull. */
export async function finishAccountChange(context) {
  if (!(await getSetting(context, 'accountChange'))) return;
  await updateSettings(context, { accountChange: null });
}

/** Call it after restoring an export, whose rows can be older than the stored cursors imply. */
export function discardFormerSyncStates(context) {
  return updateSettings(context, { formerSyncStates: null, accountChange: null });
}

/**
 * In the first pull after an account change, uses a `record` up to the former cursor as the base
 * version, so local edits win. A record in another scope is not used, so a hiding still wins.
 */
export async function applyAccountChange(context, { partitionId, status }, matches) {
  const accountChange = await getSetting(context, 'accountChange');
  if (!accountChange) return matches;
  const cursors = accountChange.serverEpoch === status.serverEpoch ? accountChange.cursors : [];
  const formerRevision = cursors.find(({ id }) => id === partitionId)?.revision ?? 0;
  return matches.map((match) => {
    const { record, localRecord } = match;
    const { localRow, baseVersion, outboxEntry } = localRecord;
    const isAncestor =
      localRow && record.revision <= formerRevision && outboxEntry?.scope === record.scope;
    const fields = { hasChangedAccount: true };
    if (isAncestor && !baseVersion) fields.baseVersion = record;
    return { ...match, localRecord: { ...localRecord, ...fields } };
  });
}

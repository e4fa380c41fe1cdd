import { cursorTable } from '../../../database/sync/syncState.js';
import { getSetting, updateSettings } from '../../settings.js';

// A change of account deletes every base. The cursors that the journal had when it left an account
// show, on its return, which of that account's versions its rows descend from.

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

/** For a journal that has got rows which can be older than the versions that it has pulled. */
export function discardFormerSyncStates(context) {
  return updateSettings(context, { formerSyncStates: null, accountChange: null });
}

/**
 * In the first pull after a change of account, makes a record that this journal has pulled before the
 * base of its row, so the row's edits apply. A row in another scope gets none, so hidden still wins.
 */
export async function applyAccountChange(context, { partitionId, status }, matches) {
  const accountChange = await getSetting(context, 'accountChange');
  if (!accountChange) return matches;
  const cursors = accountChange.serverEpoch === status.serverEpoch ? accountChange.cursors : [];
  const formerRevision = cursors.find(({ id }) => id === partitionId)?.revision ?? 0;
  return matches.map((match) => {
    const { record, localRecord } = match;
    const { row, base, entry } = localRecord;
    const isAncestor = row && record.revision <= formerRevision && entry?.scope === record.scope;
    const formerBase = isAncestor ? record : undefined;
    return {
      ...match,
      localRecord: { ...localRecord, base: base ?? formerBase, hasChangedAccount: true },
    };
  });
}

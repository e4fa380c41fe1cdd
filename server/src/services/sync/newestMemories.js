import { findRecord, listNewestMemories } from '../../repositories/sync/records.js';
import { authorizeAction } from '../access.js';
import { listMembers } from '../family/members.js';

// A page of the Timeline, so that the page is complete however it is divided between the scopes.
const MEMORY_COUNT_PER_SCOPE = 30;

/** Returns what a device needs to show the top of the child's Timeline before its pull. */
export function getNewestMemories(context, accountId, { childId }) {
  const { database } = context;
  return database.readSnapshot(() => {
    const { partition } = authorizeAction(database, accountId, childId, 'child.read');
    const query = { accountId, childId, limit: MEMORY_COUNT_PER_SCOPE };
    return {
      child: findRecord(database, partition, childId),
      members: listMembers(context, accountId, childId),
      sharedRecords: listNewestMemories(database, 'shared', query),
      privateRecords: listNewestMemories(database, 'private', query),
    };
  });
}

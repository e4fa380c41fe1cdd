import { v5 as createUuidV5 } from 'uuid';

/**
 * Every device of an account derives the same ID, so sync merges their records into one.
 * `accountId` is absent for the author of the child's record, and gives any other owner their own.
 */
export function deriveRecordId(name, { childId, accountId }) {
  return createUuidV5(accountId ? `${name}/${accountId}` : name, childId);
}

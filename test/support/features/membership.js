import { childTable } from '../../../src/database/children.js';

/** Stores membership fields of `child`, such as `role` or `sharedCloud`, as a sync would. */
export function setMembership(device, child, fields) {
  return device.context.database.runTransaction((transaction) =>
    childTable.upsertRows(transaction, [{ ...child, ...fields }]),
  );
}

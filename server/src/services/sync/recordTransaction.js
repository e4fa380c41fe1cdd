import {
  getPartitionRevision,
  SCOPES,
  setPartitionRevision,
} from '../../repositories/partitions.js';

/** Runs `task(transaction)` atomically. `transaction` is the context plus a `revisionCounter`. */
export function runRecordTransaction(context, task) {
  return context.database.runTransaction(() => {
    const revisionCounter = createRevisionCounter(context.database);
    const result = task({ revisionCounter, ...context });
    revisionCounter.saveRevisions();
    return result;
  });
}

/** Counts a transaction's revisions in memory, so that each partition's row is written once. */
function createRevisionCounter(database) {
  const revisionsByScope = { shared: new Map(), private: new Map() };

  /** Returns the partition's new revision. */
  function incrementRevision(partition) {
    const revisions = revisionsByScope[partition.scope];
    const revision = (revisions.get(partition.id) ?? getPartitionRevision(database, partition)) + 1;
    revisions.set(partition.id, revision);
    return revision;
  }

  function saveRevisions() {
    for (const scope of SCOPES) {
      for (const [id, revision] of revisionsByScope[scope]) {
        setPartitionRevision(database, { scope, id }, revision);
      }
    }
  }

  return { incrementRevision, saveRevisions };
}

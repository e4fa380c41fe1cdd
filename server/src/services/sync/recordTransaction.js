import {
  getPartitionRevision,
  SCOPES,
  updatePartitionCounters,
} from '../../repositories/sync/partitions.js';

/** Runs `task(transaction)` atomically. `transaction` is the context plus `partitionCounters`. */
export function runRecordTransaction(context, task) {
  return context.database.runTransaction(() => {
    const partitionCounters = createPartitionCounters(context.database);
    const result = task({ partitionCounters, ...context });
    partitionCounters.saveCounters();
    return result;
  });
}

/** Counts a transaction's revisions and bytes in memory, so that a partition's row is written once. */
function createPartitionCounters(database) {
  const countersByScope = { shared: new Map(), private: new Map() };

  function getCounters(partition) {
    const countersById = countersByScope[partition.scope];
    if (!countersById.has(partition.id)) {
      const revision = getPartitionRevision(database, partition);
      countersById.set(partition.id, { revision, addedBytes: 0 });
    }
    return countersById.get(partition.id);
  }

  /** Returns the partition's new revision. */
  function incrementRevision(partition) {
    const counters = getCounters(partition);
    counters.revision += 1;
    return counters.revision;
  }

  function addRecordBytes(partition, byteCount) {
    getCounters(partition).addedBytes += byteCount;
  }

  function saveCounters() {
    for (const scope of SCOPES) {
      for (const [id, counters] of countersByScope[scope]) {
        updatePartitionCounters(database, { scope, id }, counters);
      }
      countersByScope[scope].clear();
    }
  }

  return { incrementRevision, addRecordBytes, saveCounters };
}

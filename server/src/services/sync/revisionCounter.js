import {
  getPartitionRevision,
  SCOPES,
  setPartitionRevision,
} from '../../repositories/partitions.js';

/** Counts the revisions of one push in memory, so that each partition's row is written once. */
export function createRevisionCounter(database) {
  const revisionsByScope = { shared: new Map(), private: new Map() };

  /** Returns the partition's new revision. */
  function incrementRevision(partition) {
    const revisions = revisionsByScope[partition.scope];
    const revision = (revisions.get(partition.id) ?? getPartitionRevision(database, partition)) + 1;
    revisions.set(partition.id, revision);
    return revision;
  }

  /** Must run in the transaction that stored the records. */
  function saveRevisions() {
    for (const scope of SCOPES) {
      for (const [id, revision] of revisionsByScope[scope]) {
        setPartitionRevision(database, { scope, id }, revision);
      }
    }
  }

  return { incrementRevision, saveRevisions };
}

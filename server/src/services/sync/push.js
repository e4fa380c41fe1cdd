import { AppError } from '@minnebo/domain/errors.js';
import { findAppliedRevision, insertAppliedChange } from '../../repositories/appliedChanges.js';
import { findChild } from '../../repositories/children.js';
import { hasPartition } from '../../repositories/partitions.js';
import { authorizeChildCreation, authorizeWrite } from '../access.js';
import { runMediaTransaction } from '../mediaTransaction.js';
import { OPERATIONS } from './operations.js';
import { createRevisionCounter } from './revisionCounter.js';
import { getMemoryDateRange, parseChange } from './validation.js';

/** Without `childId`, the changes go to the caller's private scope. */
export function pushChanges(context, accountId, { childId, changes }) {
  const { database } = context;
  const revisionCounter = createRevisionCounter(database);
  return runMediaTransaction({ revisionCounter, ...context }, (transaction) => {
    const access =
      childId && isChildCreation(changes[0])
        ? authorizeChildCreation(database, accountId, childId)
        : authorizeWrite(database, accountId, childId);
    const results = processChanges(transaction, access, changes);
    revisionCounter.saveRevisions();
    return { results };
  });
}

function isChildCreation(change) {
  return change?.operation === 'put' && change.type === 'child' && change.baseRevision === 0;
}

function processChanges(transaction, access, changes) {
  let target = loadTarget(transaction, access);
  return changes.map((change) => {
    const result = processChange(transaction, target, change);
    if (change.type === 'child') target = loadTarget(transaction, access);
    return result;
  });
}

/** Returns the access, with what every change needs to know about the partition. */
function loadTarget(transaction, { accountId, partition, role }) {
  const isStored = hasPartition(transaction.database, partition);
  const dateRange = getMemoryDateRange(transaction, partition);
  return { accountId, partition, role, isStored, dateRange };
}

function processChange(transaction, target, input) {
  const { changeId } = input;
  try {
    return { changeId, status: 'applied', revision: applyChange(transaction, target, input) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'conflict') return { changeId, status: 'conflict' };
    return { changeId, status: 'rejected', error: { code: error.code, message: error.message } };
  }
}

/** Returns the revision that the change got, now or in an earlier push. */
function applyChange(transaction, target, input) {
  const { database } = transaction;
  const { accountId, partition } = target;
  const { changeId } = input;
  const appliedRevision = findAppliedRevision(database, partition.scope, accountId, changeId);
  if (appliedRevision) return appliedRevision;

  const change = parseChange(input, partition);
  assertPartitionWritable(database, target, change);
  const revision = OPERATIONS[change.operation](transaction, target, change);
  insertAppliedChange(database, partition.scope, { accountId, changeId, revision });
  return revision;
}

// An earlier change of the same push can have deleted the child, or failed to create it.
function assertPartitionWritable(database, { partition, isStored }, change) {
  if (isStored || (isChildCreation(change) && !findChild(database, partition.id))) return;
  throw new AppError('invalid_record', `child ${partition.id} does not exist`);
}

import { AppError } from '@minnebo/domain/errors.js';
import { isAttachmentType } from '@minnebo/domain/records/index.js';
import {
  createAppliedChangeWriter,
  findAppliedRevision,
} from '../../repositories/sync/appliedChanges.js';
import { hasPartition, SCOPES } from '../../repositories/sync/partitions.js';
import { authorizeAction, authorizeChildCreation, getAccess } from '../access.js';
import { createPushQuota } from '../quota.js';
import { ATTACHMENT_OPERATIONS } from './attachmentOperations.js';
import { OPERATIONS } from './operations.js';
import { runRecordTransaction } from './recordTransaction.js';
import { loadSharedLimits, parseChange } from './validation.js';

// Stored in place of a revision, which is never 0.
const CANCELLED_REVISION = 0;

/** Without `childId`, the changes go to the caller's private scope. */
export function pushChanges(context, accountId, { childId, sharedCloud, changes }) {
  const { database } = context;
  return runRecordTransaction(context, (transaction) => {
    const access =
      childId && isChildCreation(changes[0])
        ? authorizeChildCreation(database, accountId, childId)
        : authorizeAction(database, accountId, childId, 'child.contribute');
    let target = loadTarget(transaction, access, sharedCloud);
    const results = changes.map((change) => {
      const result = processChange(transaction, target, change);
      if (change.id === childId) target = loadTarget(transaction, access, sharedCloud);
      return { changeId: change.changeId, ...result };
    });
    return { results };
  });
}

function isChildCreation(change) {
  return change?.operation === 'put' && change.type === 'child' && change.baseRevision === 0;
}

/** Returns the access, with what every change needs to know about the partition. */
function loadTarget(transaction, { accountId, partition, role, isPrimary }, sharedCloud) {
  const { database } = transaction;
  return {
    accountId,
    partition,
    role,
    isPrimary,
    isStored: hasPartition(database, partition),
    isActive: getAccess(database, accountId, partition).role !== null,
    sharedLimits: loadSharedLimits(transaction, partition, sharedCloud),
    quota: createPushQuota(transaction, { accountId, partition, isPrimary }),
    insertAppliedChange: createAppliedChangeWriter(database, accountId, transaction.getNowMs()),
  };
}

function processChange(transaction, target, input) {
  try {
    const resolveChange = input.operation === 'cancel' ? cancelChange : applyChange;
    const revision = resolveChange(transaction, target, input);
    return revision === CANCELLED_REVISION
      ? { status: 'cancelled' }
      : { status: 'applied', revision };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'conflict') return { status: 'conflict' };
    return { status: 'rejected', error: { code: error.code, message: error.message } };
  }
}

/** Returns the revision that the change got, now or in an earlier push. */
function applyChange(transaction, target, input) {
  const { database } = transaction;
  const { accountId, partition } = target;
  const { changeId } = input;
  const appliedRevision = findAppliedRevision(database, partition.scope, accountId, changeId);
  if (appliedRevision !== undefined) return appliedRevision;

  const change = parseChange(input, partition);
  assertPartitionWritable(target, change);
  const operations = isAttachmentType(change.type) ? ATTACHMENT_OPERATIONS : OPERATIONS;
  const revision = operations[change.operation](transaction, target, change);
  target.insertAppliedChange(partition.scope, changeId, revision);
  return revision;
}

/** Returns the revision that the change got in either scope. If it got none, it never will. */
function cancelChange({ database }, { accountId, insertAppliedChange }, { changeId }) {
  const appliedRevision = SCOPES.map((scope) =>
    findAppliedRevision(database, scope, accountId, changeId),
  ).find((revision) => revision !== undefined);
  if (appliedRevision !== undefined) return appliedRevision;
  for (const scope of SCOPES) insertAppliedChange(scope, changeId, CANCELLED_REVISION);
  return CANCELLED_REVISION;
}

// An earlier change of the same push can have deleted the child, or failed to create it.
function assertPartitionWritable({ partition, isStored, isActive }, change) {
  if (isActive || (!isStored && isChildCreation(change))) return;
  throw new AppError('invalid_record', `child ${partition.id} does not exist`);
}

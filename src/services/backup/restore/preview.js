import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { mapValues, pickBy } from 'es-toolkit/object';
import { selectMemoriesBeforeBirth } from '../../../database/backup.js';
import { selectChildren } from '../../../database/children.js';
import { indexById } from '../../../utils/collections.js';
import { runSteps } from '../../../utils/progress.js';
import { listNeededFiles } from './files.js';
import { listStepRows, planRestore } from './plan.js';

/** Describes what restoring `manifest` would change. */
export async function previewChanges(context, manifest, task) {
  const { steps, skippedChildren } = await planRestore(context, manifest);
  const keptSteps = steps.filter((step) => step.action === 'keep');
  const repairCount = await countRepairs(context, keptSteps, task);
  const memorySteps = steps.filter((step) => step.type === 'memory');
  const undeletedSteps = memorySteps.filter((step) => !step.restored.deletedAt);

  return {
    hasChanges: keptSteps.length < steps.length || repairCount > 0,
    skippedChildNames: skippedChildren.map((child) => child.name),
    duplicateChildNames: await listDuplicateChildNames(context, steps),
    earlyMemoryCounts: await countEarlyMemories(context, steps, memorySteps),
    typeCounts: { added: countRowsByType(steps, 'add'), updated: countRowsByType(steps, 'update') },
    counts: {
      madePrivate: undeletedSteps.filter((step) => step.isMadePrivate).length,
      addedAsDeleted: listStepRows(memorySteps, 'add').filter((memory) => memory.deletedAt).length,
      repaired: repairCount,
      kept: listStepRows(undeletedSteps, 'keep').filter((memory) => !memory.deletedAt).length,
      stillDeleted: undeletedSteps.filter((step) => step.row.deletedAt).length,
    },
  };
}

/** Counts the undeleted rows of `action`, for each type that has any. */
function countRowsByType(steps, action) {
  const rowCounts = mapValues(RECORD_TYPES, (definition, type) => {
    const typeSteps = steps.filter((step) => step.type === type);
    const rows = listStepRows(typeSteps, action);
    return rows.filter((row) => !definition.export.isDeleted(row)).length;
  });
  return pickBy(rowCounts, (rowCount) => rowCount > 0);
}

/**
 * Returns `{ name, birthDate, count }` for each child that will have memories before its birth
 * date. The backup can bring either the memories or the birth date.
 */
async function countEarlyMemories({ database }, steps, memorySteps) {
  const counts = [];
  for (const { row: child } of steps.filter((step) => step.type === 'child')) {
    const { id, name, birthDate } = child;
    const memoriesById = indexById([
      ...(await selectMemoriesBeforeBirth(database, child)),
      ...memorySteps.map((step) => step.row).filter((memory) => memory.childId === id),
    ]);
    const count = [...memoriesById.values()].filter(
      (memory) => !memory.deletedAt && memory.date < birthDate,
    ).length;
    if (count > 0) counts.push({ name, birthDate, count });
  }
  return counts;
}

async function countRepairs(context, keptSteps, task) {
  let repairCount = 0;
  await runSteps(keptSteps, task, async (step) => {
    if ((await listNeededFiles(context, step)).length > 0) repairCount += 1;
  });
  return repairCount;
}

/** A child that the user added again on a new phone has another ID, and stays a separate child. */
async function listDuplicateChildNames({ database }, steps) {
  const storedNames = (await selectChildren(database)).map((child) => child.name);
  const childSteps = steps.filter((step) => step.type === 'child');
  return listStepRows(childSteps, 'add')
    .map((child) => child.name)
    .filter((name) => storedNames.includes(name));
}

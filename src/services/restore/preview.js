import { selectChildren } from '../../database/children.js';
import { runSteps } from '../../utils/progress.js';
import { listNeededFiles } from './files.js';
import { listStepRows, planRestore } from './plan.js';

/** Describes what restoring `manifest` would change. The counts leave out Recently deleted. */
export async function previewChanges(context, manifest, task) {
  const { steps, skippedChildren } = await planRestore(context, manifest);
  const keptSteps = steps.filter((step) => step.action === 'keep');
  const repairCount = await countRepairs(context, keptSteps, task);
  const memorySteps = steps.filter((step) => step.type === 'memory' && !step.restored.deletedAt);

  return {
    hasChanges: keptSteps.length < steps.length || repairCount > 0,
    skippedChildNames: skippedChildren.map((child) => child.name),
    duplicateChildNames: await listDuplicateChildNames(context, steps),
    counts: {
      added: listStepRows(memorySteps, 'add').length,
      madePrivate: memorySteps.filter((step) => step.isMadePrivate).length,
      updated: listStepRows(memorySteps, 'update').length,
      repaired: repairCount,
      kept: listStepRows(memorySteps, 'keep').filter((memory) => !memory.deletedAt).length,
      stillDeleted: memorySteps.filter((step) => step.row.deletedAt).length,
    },
  };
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

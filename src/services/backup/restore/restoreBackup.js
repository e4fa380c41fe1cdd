import { selectChildren } from '../../../database/children.js';
import { throwIfAborted } from '../../../utils/cancellation.js';
import { createSubtask, runSteps } from '../../../utils/progress.js';
import { runInTransaction } from '../../common/journal.js';
import { enqueueOperation } from '../../common/operationQueue.js';
import { releaseMediaPaths, reserveMediaPaths } from '../../media/files.js';
import { updateSettings } from '../../settings.js';
import { confirmBackupSaved } from '../backupStatus.js';
import { summarizeRecords } from '../export/contents.js';
import { unpackArchive } from './archive.js';
import { createTargetPaths, deleteExtractedBackup, moveNeededFiles } from './files.js';
import { planRestore } from './plan.js';
import { previewChanges } from './preview.js';
import { storeRows } from './rows.js';

/**
 * Lets the user pick a JSON export, and reads it without changing the journal. Returns null if the
 * user cancels, or the backup, whose `contents` and `changes` describe it and what it would restore.
 */
export async function openBackup(context, task) {
  const archive = await context.documentPicker.pickArchive();
  return archive && enqueueOperation(context, () => inspectArchive(context, archive, task));
}

/**
 * Merges an opened backup into the journal in one transaction, whatever the plan. Its files are
 * moved, so another attempt must open it again.
 */
export function restoreBackup(context, backup, task) {
  return enqueueOperation(context, async () => {
    const targetPaths = createTargetPaths(context, backup.manifest);
    try {
      await reserveMediaPaths(context, [...targetPaths.values()]);
      await runInTransaction(context, (transactionContext) =>
        mergeBackup(transactionContext, { ...backup, targetPaths }, task),
      );
    } finally {
      await releaseMediaPaths(context, [...targetPaths.values()]);
      await deleteExtractedBackup(context);
    }
  });
}

/** Deletes the files of a backup that this process or the previous one opened. */
export function discardBackup(context) {
  return enqueueOperation(context, () => deleteExtractedBackup(context));
}

async function inspectArchive(context, archive, task) {
  try {
    await deleteExtractedBackup(context);
    const backup = await unpackArchive(context, archive, createSubtask(task, 0, 0.95));
    const changes = await previewChanges(context, backup.manifest, createSubtask(task, 0.95, 1));
    return { ...backup, contents: summarizeRecords(backup.manifest), changes };
  } catch (error) {
    await deleteExtractedBackup(context);
    throw error;
  }
}

async function mergeBackup(context, backup, task) {
  const { manifest } = backup;
  const wasEmpty = (await selectChildren(context.database)).length === 0;
  // The journal can have changed since the preview, so the plan is made again.
  const plan = await planRestore(context, manifest);
  const steps = [];
  await runSteps(plan.steps, createSubtask(task, 0, 0.8), async (step) => {
    steps.push(await moveNeededFiles(context, step, backup));
  });
  await storeRows(context, steps, manifest);

  const childStep = steps.find((step) => step.type === 'child' && step.action === 'add');
  if (childStep) await updateSettings(context, { selectedChildId: childStep.row.id });
  if (wasEmpty) await confirmBackupSaved(context, manifest);
  throwIfAborted(task?.signal);
}

import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'sync';
// The shortest interval that Android accepts. Both systems can delay the task further.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unscheduleTask: () => unregisterTaskAsync(TASK_NAME),
};

export function createFakeBackgroundTask() {
  let definedTask = null;
  let isScheduled = false;

  return {
    defineTask(runTask) {
      definedTask = runTask;
    },
    async scheduleTask() {
      isScheduled = true;
    },
    async unscheduleTask() {
      isScheduled = false;
    },

    isScheduled: () => isScheduled,
    /** Resolves to the task's result, or to null if it is not scheduled. */
    runScheduledTask: async () => (isScheduled ? definedTask() : null),
  };
}

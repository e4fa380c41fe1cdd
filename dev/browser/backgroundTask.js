// A closed tab runs nothing.
export const backgroundTask = {
  defineTask() {},
  async scheduleTask() {},
  async unscheduleTask() {},
};

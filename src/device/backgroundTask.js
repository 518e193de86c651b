import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "offramp-sync";
/** The shortest interval that Android allows. The OS may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Must be called while the bundle loads: a background launch mounts no component. */
  defineTask(handler) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },
  registerTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    }),
  unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};

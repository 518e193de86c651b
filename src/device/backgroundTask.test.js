import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { backgroundTask } from "./backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTask(handler) {
  backgroundTask.defineTask(handler);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { taskName, runTask };
}

test("reports success to the OS when the handler resolves", async () => {
  const { runTask } = defineTask(jest.fn());

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test("reports failure to the OS when the handler rejects", async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error("Offline")));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test("registers the defined task at a 15-minute interval", async () => {
  const { taskName } = defineTask(jest.fn());

  await backgroundTask.registerTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  });
});

test("unregisters the defined task", async () => {
  const { taskName } = defineTask(jest.fn());

  await backgroundTask.unregisterTask();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

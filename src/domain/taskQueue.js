import { ignoreError } from "./ignoreError";

/** Returns a function that runs async tasks one at a time, in call order. A rejected task does not block the next. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    lastTask = result.catch(ignoreError);
    return result;
  };
}

import { createStore } from "zustand/vanilla";

/** Holds the storage problems that the user has not dismissed yet, oldest first. */
export function createStorageProblemStore() {
  const store = createStore(() => ({ problems: [] }));
  const reportedSubjects = new Set();

  return {
    ...store,

    /**
     * Sync retries a failing read or write on every pass, so each `subject` is reported once per launch.
     *
     * @param {"key_missing" | "record_unreadable" | "storage_write_failed"} problem
     */
    reportProblem(problem, subject = problem) {
      if (reportedSubjects.has(subject)) return;
      reportedSubjects.add(subject);
      store.setState(({ problems }) => ({
        problems: [...new Set([...problems, problem])],
      }));
    },

    dismissProblem: () =>
      store.setState(({ problems }) => ({ problems: problems.slice(1) })),
  };
}

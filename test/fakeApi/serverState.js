import { buildNotification, PROFILES } from "../factories";

/** Creates the fake API's data, with methods that change it as another user would. */
export function createServerState({
  cases = [],
  services = [],
  notifications = [],
}) {
  const state = {
    users: new Map(
      Object.values(PROFILES).map((profile) => [profile.id, profile]),
    ),
    sessions: new Map(),
    cases: new Map(),
    changeLog: [],
    appliedItems: [],
    services,
    servicesRevision: 1,
    notifications: [...notifications],

    /** Replace it to answer an outbox item with `{ status, error }` instead of applying it. */
    getForcedResult: () => null,

    saveCase(caseRecord) {
      state.cases.set(caseRecord.id, caseRecord);
      state.changeLog.push(caseRecord.id);
    },

    updateCase(caseId, changes) {
      const caseRecord = state.cases.get(caseId);
      state.saveCase({
        ...caseRecord,
        ...changes,
        version: caseRecord.version + 1,
      });
      if (changes.status) {
        state.notifications.unshift(
          buildNotification({ caseId, status: changes.status }),
        );
      }
    },

    setServices(newServices) {
      state.services = newServices;
      state.servicesRevision += 1;
    },

    updateUser: (userId, changes) =>
      state.users.set(userId, { ...state.users.get(userId), ...changes }),

    /** Makes every existing token answer 401 with the code `endReason`. */
    endSessions(endReason) {
      for (const session of state.sessions.values()) {
        session.endReason = endReason;
      }
    },
  };
  cases.forEach(state.saveCase);
  return state;
}

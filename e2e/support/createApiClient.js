import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { waitForSmsCode } from "./messages";
import { SERVICES, buildCasePayload } from "./sampleData";
import { sendRequest } from "./sendRequest";

const PREVIOUS_STATUSES = {
  under_review: "submitted",
  referred: "under_review",
  in_progress: "referred",
  resolved: "in_progress",
  closed_no_contact: "under_review",
};

/** Creates a client that arranges data as `login`. It signs in at its first request. */
export function createApiClient(login, discipline) {
  let sessionHeaders;

  async function sendAsUser(method, path, body) {
    sessionHeaders ??= createSession(login);
    return sendRequest(method, path, { body, headers: await sessionHeaders });
  }

  /** Applies one outbox item and returns the case that it changed. */
  async function sendOutboxItem(entity, payload) {
    const { results, cases } = await sendAsUser("POST", "/outbox", {
      items: [{ id: randomUUID(), entity, payload }],
    });
    expect(results[0].error, `Outbox error: entity=${entity}`).toBeUndefined();
    return cases[0];
  }

  /** Moves `caseRecord` from its `status` to `status`, through each status between. */
  async function changeStatus(caseRecord, status) {
    const isClosable =
      status === "closed_no_contact" && caseRecord.status !== "submitted";
    const from = isClosable ? caseRecord.status : PREVIOUS_STATUSES[status];
    expect(from, `Unreachable from status=${caseRecord.status}`).toBeDefined();
    if (from !== caseRecord.status) await changeStatus(caseRecord, from);
    return sendOutboxItem("status_event", {
      caseId: caseRecord.id,
      from,
      to: status,
    });
  }

  return {
    get: (path) => sendAsUser("GET", path),
    post: (path, body) => sendAsUser("POST", path, body),
    patch: (path, body) => sendAsUser("PATCH", path, body),
    delete: (path) => sendAsUser("DELETE", path),
    sendOutboxItem,
    changeStatus,
    submitCase: (fields) =>
      sendOutboxItem("case", buildCasePayload({ discipline, ...fields })),
    addReferral: (caseRecord, service, note) =>
      sendOutboxItem("referral", {
        id: randomUUID(),
        caseId: caseRecord.id,
        serviceId: service.id,
        note,
      }),
    addAddendum: (caseRecord, text) =>
      sendOutboxItem("addendum", {
        id: randomUUID(),
        caseId: caseRecord.id,
        text,
        at: new Date(),
      }),
    addServices: (services = SERVICES) =>
      Promise.all(
        services.map((service) => sendAsUser("POST", "/services", service)),
      ),
  };
}

/** Signs in on a new device and returns the session's request headers. */
async function createSession({ email, password, phone }) {
  const headers = { "X-Device-Id": randomUUID() };
  let challenge;
  const code = await waitForSmsCode(phone, async () => {
    challenge = await sendRequest("POST", "/auth/login", {
      headers,
      body: { email, password },
    });
  });
  const { token } = await sendRequest("POST", "/auth/verify", {
    headers,
    body: { challengeId: challenge.challengeId, code },
  });
  return { ...headers, Authorization: `Bearer ${token}` };
}

import { randomUUID } from "node:crypto";

import { PASSWORD, VERIFICATION_CODE } from "../factories";
import { applyOutbox } from "./outboxRoute";
import { buildErrorResponse } from "./responses";

const SESSION_DURATION_SECONDS = 12 * 60 * 60;

function getSyncPage(state, { query, user }) {
  const since = Number(query.since ?? 0);
  const changedIds = state.changeLog.slice(since, since + Number(query.limit));
  const changedCases = [...new Set(changedIds)].map((caseId) =>
    state.cases.get(caseId),
  );
  const cursor = since + changedIds.length;
  return {
    cases: changedCases.filter(
      (caseRecord) =>
        user.role === "responder" && caseRecord?.createdBy === user.id,
    ),
    expiredCaseIds: [],
    cursor: String(cursor),
    hasMore: cursor < state.changeLog.length,
    profileRevision: JSON.stringify(user),
    servicesRevision: String(state.servicesRevision),
  };
}

function getNotificationPage({ notifications }, { query }) {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit);
  return {
    items: notifications.slice(start, end),
    nextCursor: end < notifications.length ? String(end) : null,
    unreadCount: notifications.filter(({ readAt }) => readAt === null).length,
  };
}

export function createDefaultRoutes(state) {
  const findUser = (predicate) => [...state.users.values()].find(predicate);

  return {
    "GET /healthz": () => undefined,
    "POST /auth/login"({ body }) {
      const user = findUser(
        ({ email }) => email === body.email.trim().toLowerCase(),
      );
      if (!user || body.password !== PASSWORD) {
        return buildErrorResponse("invalid_credentials", 401);
      }
      return {
        challengeId: user.id,
        mfaMethod: "sms",
        phoneSuffix: user.phone.slice(-4),
      };
    },
    // A challenge's ID is the ID of its user.
    "POST /auth/verify"({ body }) {
      if (body.code !== VERIFICATION_CODE) {
        return buildErrorResponse("invalid_code", 401);
      }
      const token = randomUUID();
      state.sessions.set(token, { userId: body.challengeId, endReason: null });
      return {
        token,
        expiresInSeconds: SESSION_DURATION_SECONDS,
        user: state.users.get(body.challengeId),
      };
    },
    "POST /auth/resend": () => undefined,
    "POST /auth/logout"({ token }) {
      state.sessions.get(token).endReason = "session_revoked";
    },
    "GET /me": ({ user }) => user,
    "PUT /devices": () => undefined,
    "DELETE /devices": () => undefined,
    "POST /outbox": (request) => applyOutbox(state, request),
    "GET /sync": (request) => getSyncPage(state, request),
    "GET /cases/{id}": ({ params }) =>
      state.cases.get(params.id) ?? buildErrorResponse("not_found", 404),
    "GET /services": () => ({ items: state.services, nextCursor: null }),
    "GET /notifications": (request) => getNotificationPage(state, request),
    "POST /notifications/read"({ body }) {
      const readAt = new Date().toISOString();
      state.notifications = state.notifications.map((entry) =>
        body.ids.includes(entry.id) ? { ...entry, readAt } : entry,
      );
    },
  };
}

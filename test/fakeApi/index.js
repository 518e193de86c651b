import { createDefaultRoutes } from "./defaultRoutes";
import {
  buildErrorResponse,
  buildJsonResponse,
  throwNetworkError,
} from "./responses";
import { createServerState } from "./serverState";

/** Returns the name and path parameters of the route that matches `target`, such as "GET /cases/1". */
function matchRoute(routeNames, target) {
  if (routeNames.includes(target)) return { name: target, params: {} };
  for (const name of routeNames) {
    const match = new RegExp(
      `^${name.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`,
    ).exec(target);
    if (match) return { name, params: { ...match.groups } };
  }
  return { name: target, params: {} };
}

function parseQuery(searchParams) {
  return Object.fromEntries(
    [...searchParams.keys()].map((key) => {
      const values = searchParams.getAll(key);
      return [key, values.length > 1 ? values : values[0]];
    }),
  );
}

async function parseBody(request) {
  const text = await request.text();
  return request.headers.get("Content-Type") === "application/json"
    ? JSON.parse(text)
    : text;
}

/**
 * Creates an in-memory API for `device.http`. A route handler takes `{ body, query, params, user }`
 * and returns a JSON body, a Response, or undefined for 204.
 */
export function createFakeApi({ routes: routeOverrides, ...initialData } = {}) {
  const state = createServerState(initialData);
  const defaultRoutes = createDefaultRoutes(state);
  const routes = { ...defaultRoutes, ...routeOverrides };
  const requests = [];
  const sockets = [];
  let isReachable = true;

  async function fetch(fetchRequest) {
    if (!isReachable) throwNetworkError();
    const url = new URL(fetchRequest.url);
    const token = fetchRequest.headers
      .get("Authorization")
      ?.replace("Bearer ", "");
    const session = state.sessions.get(token);
    const request = {
      ...matchRoute(
        Object.keys(routes),
        `${fetchRequest.method} ${url.pathname}`,
      ),
      query: parseQuery(url.searchParams),
      body: await parseBody(fetchRequest),
      headers: fetchRequest.headers,
      token,
      user: state.users.get(session?.userId),
    };
    requests.push(request);

    if (session?.endReason) return buildErrorResponse(session.endReason, 401);
    if (!routes[request.name]) return buildErrorResponse("not_found", 404);
    const result = await routes[request.name](request);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204 })
      : buildJsonResponse(result);
  }

  class FakeWebSocket {
    isClosed = false;

    constructor(url, protocols) {
      Object.assign(this, { url, protocols });
      sockets.push(this);
    }

    close() {
      this.isClosed = true;
    }
  }

  return {
    http: { fetch, WebSocket: FakeWebSocket },
    state,
    defaultRoutes,
    sockets,

    /** Without `handler`, restores the default one. */
    setRoute(name, handler = defaultRoutes[name]) {
      routes[name] = handler;
    },

    setReachable(value) {
      isReachable = value;
    },

    /** Returns the requests that reached the route `name`, or all of them, oldest first. */
    getRequests: (name) =>
      requests.filter((request) => !name || request.name === name),
  };
}

import { ReadableStream } from "node:stream/web";

import { createFakeDevice } from "../../test/createFakeDevice";
import {
  buildCaptivePortalResponse,
  buildErrorResponse,
  buildJsonResponse,
  throwNetworkError,
  withholdResponse,
} from "../../test/fakeApi/responses";
import { createApiClient } from "./apiClient";

function createClient(respond) {
  const fetch = jest.fn(async () => respond());
  const onTokenRefused = jest.fn();
  const api = createApiClient({
    device: createFakeDevice({ http: { fetch } }),
    getDeviceId: () => "device-1",
    getToken: () => "token-1",
    onReachability: () => {},
    onTokenRefused,
  });
  return { api, onTokenRefused, getRequest: () => fetch.mock.calls[0][0] };
}

function createStreamingClient(contentType) {
  let controller;
  const stream = new ReadableStream({
    start: (streamController) => (controller = streamController),
  });
  const headers = { "Content-Type": contentType, "X-Row-Count": "3" };
  return {
    ...createClient(() => new Response(stream, { headers })),
    controller,
  };
}

const captureErrorCode = (request) => request.catch((error) => error.code);

test("sends the token and the device ID", async () => {
  const { api, getRequest } = createClient(() => buildJsonResponse({}));

  await api.GET("/me");

  expect(Object.fromEntries(getRequest().headers)).toEqual({
    authorization: "Bearer token-1",
    "x-device-id": "device-1",
  });
});

test("rejects with the details of the API's error body", async () => {
  const details = {
    fieldErrors: [{ field: "name", code: "required" }],
    line: 7,
    retryAfterSeconds: 60,
  };
  const { api } = createClient(() =>
    buildErrorResponse("rate_limited", 429, details),
  );

  await expect(api.GET("/me")).rejects.toMatchObject({
    code: "rate_limited",
    ...details,
  });
});

test.each([
  ["a network failure", throwNetworkError, "offline"],
  ["an HTML page", () => buildCaptivePortalResponse(), "unexpected_response"],
  [
    "a proxy's error page",
    () => buildCaptivePortalResponse(502),
    "unexpected_response",
  ],
  [
    "truncated JSON",
    () =>
      new Response('{"narrative":', {
        headers: { "Content-Type": "application/json" },
      }),
    "unexpected_response",
  ],
])("maps %s to its code", async (_, respond, code) => {
  await expect(createClient(respond).api.GET("/me")).rejects.toMatchObject({
    code,
  });
});

test("does not report a wrong password as a refused token", async () => {
  const { api, onTokenRefused } = createClient(() =>
    buildErrorResponse("invalid_credentials", 401),
  );

  await captureErrorCode(api.POST("/auth/password"));

  expect(onTokenRefused).not.toHaveBeenCalled();
});

test("aborts a request after 15 s", async () => {
  const { api, getRequest } = createClient(withholdResponse);
  const errorCode = captureErrorCode(api.GET("/me"));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(getRequest().signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(getRequest().signal.aborted).toBe(true);
  expect(await errorCode).toBe("timeout");
});

test("times out while the body stalls", async () => {
  const errorCode = captureErrorCode(
    createStreamingClient("application/json").api.GET("/me"),
  );

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorCode).toBe("timeout");
});

test("uploads a CSV file's bytes unchanged, with a longer timeout", async () => {
  const { api, getRequest } = createClient(withholdResponse);
  const bytes = Uint8Array.of(0xff, 0xfe, 0x41);

  api.uploadCsv("/services/import", { bytes });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getRequest().signal.aborted).toBe(false);
  expect(getRequest().headers.get("Content-Type")).toBe("text/csv");
  expect(new Uint8Array(await getRequest().arrayBuffer())).toEqual(bytes);
});

describe("a CSV download", () => {
  test("outlasts the timeout while chunks keep arriving", async () => {
    const { api, controller } = createStreamingClient("text/csv");
    const [onStart, onChunk] = [jest.fn(), jest.fn()];
    const download = api.downloadCsv("/audit/export", { onStart, onChunk });

    for (let index = 0; index < 3; index++) {
      await jest.advanceTimersByTimeAsync(10_000);
      controller.enqueue(Buffer.from("row\n"));
    }
    controller.close();
    await download;

    expect(onStart).toHaveBeenCalledWith({ rowCount: 3 });
    expect(onChunk).toHaveBeenCalledTimes(3);
  });

  test.each([
    ["stalls", () => jest.advanceTimersByTimeAsync(15_000), "timeout"],
    [
      "breaks",
      ({ controller }) => controller.error(new TypeError("terminated")),
      "offline",
    ],
    ["is cancelled", ({ cancellation }) => cancellation.abort(), "cancelled"],
  ])("rejects when it %s", async (_, interruptDownload, expectedCode) => {
    const { api, controller } = createStreamingClient("text/csv");
    const cancellation = new AbortController();
    const errorCode = captureErrorCode(
      api.downloadCsv("/audit/export", {
        signal: cancellation.signal,
        onChunk: () => {},
      }),
    );
    await jest.advanceTimersByTimeAsync(0);

    await interruptDownload({ controller, cancellation });

    expect(await errorCode).toBe(expectedCode);
  });
});

import { act } from "@testing-library/react-native";

import { buildCase } from "../../test/factories";
import { buildErrorResponse } from "../../test/fakeApi/responses";
import { submitCase } from "../../test/phoneActions";
import { renderDataHook } from "../../test/render";
import { useCases } from "./useCases";
import { useSessionHold } from "./useSessionHold";

test("lists queued and downloaded cases, the latest encounter first", async () => {
  const cases = [
    buildCase({ encounterAt: "2026-01-01T00:00:00Z" }),
    buildCase({ encounterAt: "2026-01-03T00:00:00Z", status: "referred" }),
  ];
  const { phone, result } = await renderDataHook(useCases, {
    cases,
    isOnline: false,
  });

  await act(() => submitCase(phone, { encounterAt: "2026-01-02T00:00:00Z" }));

  expect(result.current.cases.map(({ status }) => status)).toEqual([
    "referred",
    "queued",
    "submitted",
  ]);
});

test("lists nothing while a form is being finished after expiry", async () => {
  function useCasesBehindForm() {
    useSessionHold();
    return useCases();
  }
  const { api, phone, result, syncNow } = await renderDataHook(
    useCasesBehindForm,
    { cases: [buildCase()] },
  );

  api.state.endSessions("session_expired");
  await syncNow();

  expect(phone.getSession().status).toBe("finishing");
  expect(result.current.cases).toEqual([]);
});

test("stops loading when the first download fails", async () => {
  const { result } = await renderDataHook(useCases, {
    routes: { "GET /sync": () => buildErrorResponse("internal_error", 500) },
  });

  expect(result.current).toEqual({ cases: [], isLoading: false });
});

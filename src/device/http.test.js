import { fetch } from "expo/fetch";

import { http } from "./http";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

test("sends requests through Expo's streaming fetch", async () => {
  await http.fetch("https://offramp.test/healthz", { method: "HEAD" });

  expect(fetch).toHaveBeenCalledWith("https://offramp.test/healthz", {
    method: "HEAD",
  });
});

import createAppConfig from "../app.config";

function createConfig(environment) {
  jest.replaceProperty(process, "env", environment);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, "", "offramp.test", "http://offramp.test"])(
  "refuses a release with OFFRAMP_API_URL=%s",
  (apiUrl) => {
    const environment = { NODE_ENV: "production", OFFRAMP_API_URL: apiUrl };

    expect(() => createConfig(environment)).toThrow("OFFRAMP_API_URL");
  },
);

test("passes a release's HTTPS address to the app without a trailing slash", () => {
  const { extra } = createConfig({
    NODE_ENV: "production",
    OFFRAMP_API_URL: "https://offramp.test/",
  });

  expect(extra.apiUrl).toBe("https://offramp.test");
});

test("passes only the dev server's port to the app in development", () => {
  const { extra } = createConfig({ NODE_ENV: "development", PORT: "9090" });

  expect(extra).toEqual({ devServerPort: "9090" });
});

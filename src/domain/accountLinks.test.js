import { parseAccountLink } from "./accountLinks";

test.each([
  ["offramp://invitation?code=7KQM-X2PD", "invitation", "7KQM-X2PD"],
  [
    "offramp://reset-password/?a=1&code=7KQM%2DX2PD#b",
    "reset-password",
    "7KQM-X2PD",
  ],
  ["offramp://invitation", "invitation", ""],
])("parses %s", (url, type, code) => {
  expect(parseAccountLink(url)).toEqual({ type, code });
});

test.each([
  null,
  "offramp://",
  "offramp://invitations?code=7KQM",
  "https://example.org/invitation?code=7KQM",
])("returns null for %s", (url) => {
  expect(parseAccountLink(url)).toBeNull();
});

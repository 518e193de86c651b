import { introspectAppConfig } from "./introspectAppConfig";

const { infoPlist } = introspectAppConfig().ios;

test("explains only the permissions in use", () => {
  const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining("unlock"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("encounter"),
    // expo-dev-client removes this one from a release build.
    NSLocalNetworkUsageDescription: expect.stringContaining("Dev Launcher"),
  });
});

test("allows plain HTTP on the local network only", () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test("opens offramp:// links", () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("offramp");
});

test("allows the background task", () => {
  expect(infoPlist.UIBackgroundModes).toContain("processing");
});

test("follows the system's dark mode", () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
});

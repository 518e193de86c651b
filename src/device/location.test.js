import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location");

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 44.05, longitude: -123.08, accuracy: 6 },
  });
});

test("returns the coordinates and their accuracy", async () => {
  expect(await location.getCurrentPosition()).toEqual({
    status: "located",
    lat: 44.05,
    lng: -123.08,
    accuracyMeters: 6,
  });
});

test("reports denied when the user refuses the permission", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect(await location.getCurrentPosition()).toEqual({ status: "denied" });
});

test("reports disabled, not denied, when location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect(await location.getCurrentPosition()).toEqual({ status: "disabled" });
});

test("reports timeout after 15 seconds without a fix", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: "timeout" });
});

test("does not count the permission dialog toward the timeout", async () => {
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    return { granted: true };
  });

  expect(await location.getCurrentPosition()).toMatchObject({
    status: "located",
  });
});

test("reports timeout when the OS cannot get a fix", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error("Current location is unavailable"),
  );

  expect(await location.getCurrentPosition()).toEqual({ status: "timeout" });
});

import * as Location from "expo-location";

import { rejectAfterTimeout } from "./rejectAfterTimeout";

const POSITION_TIMEOUT_MS = 15_000;

export const location = {
  /**
   * Asks for permission, then returns `{ status: "located", lat, lng,
   * accuracyMeters }` or `{ status: "denied" | "disabled" | "timeout" }`.
   */
  getCurrentPosition: () =>
    // The OS also rejects by itself when it cannot get a fix.
    requestPosition().catch(() => ({ status: "timeout" })),
};

async function requestPosition() {
  // Checked first, because iOS reports disabled services as a denied permission.
  if (!(await Location.hasServicesEnabledAsync())) {
    return { status: "disabled" };
  }
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: "denied" };

  const { coords } = await rejectAfterTimeout(
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Declining Android's network location dialog would fail a GPS request.
      mayShowUserSettingsDialog: false,
    }),
    POSITION_TIMEOUT_MS,
  );
  return {
    status: "located",
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
}

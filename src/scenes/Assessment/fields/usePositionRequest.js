import { useCallback, useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";

import { useDevice } from "~/hooks/useDevice";

const IDLE = { status: "idle" };
const LOCATING = { status: "locating" };

/**
 * Fills the form's `lat` and `lng` from GPS. `status` is idle, locating, or that of the last result
 * of `device.location.getCurrentPosition`.
 */
export function usePositionRequest(shouldLocateOnMount) {
  const { appState, links, location } = useDevice();
  const { getFieldState, setValue, trigger } = useFormContext();
  const [request, setRequest] = useState(shouldLocateOnMount ? LOCATING : IDLE);
  const { status, accuracyMeters, wereSettingsOpened } = request;

  const setPosition = useCallback(
    ({ lat, lng }) => {
      setValue("lat", lat);
      setValue("lng", lng);
      if (getFieldState("locationNote").invalid) {
        trigger("locationNote");
      }
    },
    [getFieldState, setValue, trigger],
  );

  useEffect(() => {
    if (status !== "locating") {
      return undefined;
    }
    let isCurrent = true;
    location.getCurrentPosition().then((result) => {
      if (!isCurrent) {
        return;
      }
      setRequest(result);
      if (result.status === "located") {
        setPosition(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [location, setPosition, status]);

  // Not on every return to the foreground, because Android's permission dialog also causes one.
  useEffect(() => {
    if (!wereSettingsOpened) {
      return undefined;
    }
    return appState.subscribe((state) => {
      if (state === "active") {
        setRequest(LOCATING);
      }
    });
  }, [appState, wereSettingsOpened]);

  return {
    status,
    accuracyMeters,
    requestPosition: () => setRequest(LOCATING),
    clearPosition() {
      setRequest(IDLE);
      setPosition({ lat: null, lng: null });
    },
    openSettings() {
      setRequest({ status, wereSettingsOpened: true });
      links.openSettings();
    },
  };
}

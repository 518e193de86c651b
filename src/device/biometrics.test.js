import * as LocalAuthentication from "expo-local-authentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication");

const { FACIAL_RECOGNITION, FINGERPRINT } =
  LocalAuthentication.AuthenticationType;

test.each([
  [true, [FACIAL_RECOGNITION], "face"],
  [true, [FINGERPRINT], "fingerprint"],
  [true, [FACIAL_RECOGNITION, FINGERPRINT], "fingerprint"],
  [false, [FINGERPRINT], null],
])(
  "maps isEnrolled=%s and sensors=%j to %s",
  async (isEnrolled, sensors, expectedType) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(
      sensors,
    );

    expect(await biometrics.getBiometricType()).toBe(expectedType);
  },
);

test.each([
  [{ success: true }, "success"],
  [{ success: false, error: "authentication_failed" }, "failed"],
  [{ success: false, error: "lockout" }, "lockout"],
  [{ success: false, error: "user_cancel" }, "cancelled"],
  [{ success: false, error: "system_cancel" }, "cancelled"],
  [{ success: false, error: "not_enrolled" }, "unavailable"],
  [{ success: false, error: "unknown: -1004" }, "unavailable"],
])("maps the response %j to %s", async (response, expectedResult) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(response);

  expect(await biometrics.authenticateUser("Unlock")).toBe(expectedResult);
});

test("reports a native exception as unavailable", async () => {
  LocalAuthentication.authenticateAsync.mockRejectedValue(
    new Error("MissingActivity"),
  );

  expect(await biometrics.authenticateUser("Unlock")).toBe("unavailable");
});

test("does not accept the phone's passcode", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticateUser("Unlock");

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Unlock",
    disableDeviceFallback: true,
  });
});

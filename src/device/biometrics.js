import * as LocalAuthentication from "expo-local-authentication";

/** Any other error means that biometrics are unavailable. */
const RESULTS_BY_ERROR = {
  authentication_failed: "failed",
  unable_to_process: "failed",
  lockout: "lockout",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  timeout: "cancelled",
  user_cancel: "cancelled",
  user_fallback: "cancelled",
};

export const biometrics = {
  /** Returns "face", "fingerprint", or null when the user has enrolled neither. */
  async getBiometricType() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    // Android lists its sensors, not the one enrolled. An iPhone has one sensor.
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? "fingerprint"
      : "face";
  },

  /** Returns "success", "failed", "cancelled", "lockout" or "unavailable". */
  async authenticateUser(promptMessage) {
    const { success, error } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      // Colleagues who share a phone know its passcode.
      disableDeviceFallback: true,
    }).catch(() => ({ success: false }));
    return success ? "success" : (RESULTS_BY_ERROR[error] ?? "unavailable");
  },
};

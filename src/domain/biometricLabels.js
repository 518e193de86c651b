const BIOMETRIC_TYPES = {
  face: {
    icon: "face-recognition",
    name: "face recognition",
    iosName: "Face ID",
  },
  fingerprint: {
    icon: "fingerprint",
    name: "fingerprint",
    iosName: "Touch ID",
  },
};

const UNKNOWN_BIOMETRIC_TYPE = {
  icon: "fingerprint",
  name: "fingerprint or face recognition",
  iosName: "Face ID or Touch ID",
};

/** Returns the `icon` and the mid-sentence `name` of `biometricType`, which can be null. */
export function getBiometricLabels(biometricType, platform) {
  const { icon, name, iosName } =
    BIOMETRIC_TYPES[biometricType] ?? UNKNOWN_BIOMETRIC_TYPE;
  return { icon, name: platform === "ios" ? iosName : name };
}

/** Returns why a prompt with `result` did not turn on biometric unlock, or undefined if it needs no explanation. */
export function getBiometricSetupMessage(result, name) {
  return {
    failed: "You were not recognized. Try again.",
    lockout:
      "Too many attempts. Lock this phone, unlock it with its passcode and try again.",
    unavailable: `Offramp cannot use ${name}. Check that it is set up and allowed in this phone's settings.`,
  }[result];
}

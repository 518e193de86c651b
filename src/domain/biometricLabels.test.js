import { getBiometricLabels } from "./biometricLabels";

test.each([
  ["face", "ios", "Face ID"],
  ["fingerprint", "ios", "Touch ID"],
  ["face", "android", "face recognition"],
  ["fingerprint", "android", "fingerprint"],
  [null, "ios", "Face ID or Touch ID"],
])("names biometricType=%s on %s", (biometricType, platform, expected) => {
  expect(getBiometricLabels(biometricType, platform).name).toBe(expected);
});

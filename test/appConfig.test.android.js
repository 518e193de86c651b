import { introspectAppConfig } from "./introspectAppConfig";

const { android } = introspectAppConfig();
const { manifest } = android.manifest;
const [application] = manifest.application;

function listPermissions(mergeRule) {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === mergeRule)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

test("declares only the permissions in use", () => {
  expect(listPermissions()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

test("removes the storage, media and overlay permissions that libraries add", () => {
  expect(listPermissions("remove")).toEqual([
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("turns backup off", () => {
  expect(application.$["android:allowBackup"]).toBe("false");
});

test("opens offramp:// links", () => {
  const intentFilters = application.activity[0]["intent-filter"];

  expect(intentFilters.flatMap(({ data }) => data)).toContainEqual({
    $: { "android:scheme": "offramp" },
  });
});

test("raises AsyncStorage's size limit", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "256",
  });
});

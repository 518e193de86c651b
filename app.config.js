const { version } = require("./package.json");
const tokens = require("./src/theme/tokens.json");

const IMAGE_DIRECTORY = "./src/assets/images";
const BRAND_COLOR = tokens.light.colors.header;

/** Added by Expo's template and by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** Expo sets NODE_ENV to "production" when it bundles a release. */
function getApiUrl() {
  const apiUrl = process.env.OFFRAMP_API_URL;
  const isHttps = URL.parse(apiUrl)?.protocol === "https:";
  if (process.env.NODE_ENV === "production" && !isHttps) {
    throw new Error(
      `A release build requires an HTTPS address: OFFRAMP_API_URL=${apiUrl ?? ""}`,
    );
  }
  return apiUrl?.replace(/\/+$/, "");
}

module.exports = function createAppConfig() {
  const applicationId = process.env.OFFRAMP_APP_ID ?? "org.offramp.app";
  const buildNumber = process.env.OFFRAMP_BUILD_NUMBER ?? "1";

  return {
    name: "Offramp",
    slug: "offramp",
    scheme: "offramp",
    version,
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: `${IMAGE_DIRECTORY}/icon.png`,
    extra: { apiUrl: getApiUrl(), devServerPort: process.env.PORT ?? "8080" },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      infoPlist: {
        // Plain HTTP reaches only the local network, where the dev server runs.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: true,
        },
      },
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
        monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      "expo-background-task",
      [
        "expo-local-authentication",
        {
          faceIDPermission:
            "Offramp uses Face ID so that you can unlock it without typing your password.",
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Offramp records where an encounter took place when you start an assessment.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-notifications",
        {
          icon: `${IMAGE_DIRECTORY}/notification-icon.png`,
          color: BRAND_COLOR,
          defaultChannel: "case-updates",
        },
      ],
      "expo-secure-store",
      [
        "expo-splash-screen",
        {
          image: `${IMAGE_DIRECTORY}/splash.png`,
          imageWidth: 120,
          backgroundColor: BRAND_COLOR,
        },
      ],
      ["./plugins/withAsyncStorageSize", { megabytes: 256 }],
    ],
  };
};

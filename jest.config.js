/** Prefixes of the packages that are published without a CommonJS build. */
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@noble",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.js", `**/*.test.${platform}.js`],
    modulePathIgnorePatterns: ["<rootDir>/build/"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    clearMocks: true,
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: "100%",
  // With an empty cache, a file's first render also transpiles React Native.
  testTimeout: 60_000,
};

// The simulation needs Node's own fetch, which the React Native presets replace.
module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/test/simulation"],
  testMatch: ["**/*.simulation.js"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: ["/node_modules/(?!@noble)"],
  maxWorkers: 1,
  testTimeout: 300_000,
};

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jest = require("eslint-plugin-jest");
const jsxA11y = require("eslint-plugin-jsx-a11y");
const playwright = require("eslint-plugin-playwright");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js", "**/*.test.{ios,android}.js"];
const COLOR_PATTERN = "/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|white$|black$)/i";

/** The layers of src/, highest first. A layer never imports one above it. */
const LAYERS = [
  ["scenes"],
  ["containers"],
  ["stores"],
  ["sync"],
  ["network", "storage"],
  ["domain"],
];

function getSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: "A layer imports only the layers below it.",
}));

module.exports = defineConfig([
  globalIgnores([
    ".expo/",
    "android/",
    "build/",
    "coverage/",
    "ios/",
    "server/",
    "test-results/",
    "**/*.d.ts",
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: {
      "import/resolver": { typescript: { project: "./jsconfig.json" } },
      // Parsing the exports of every dependency would triple the run time.
      "import/ignore": ["node_modules"],
    },
    rules: {
      curly: ["error", "multi-line"],
      "max-lines": ["error", 300],
      "prefer-const": "error",
    },
  },
  {
    files: ["*.config.js", "{bench,e2e,plugins,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{src,dev}/**"],
    plugins: { "jsx-a11y": jsxA11y },
    rules: {
      "no-console": "error",
      "jsx-a11y/aria-props": "error",
      "jsx-a11y/aria-proptypes": "error",
      "jsx-a11y/aria-role": "error",
      "jsx-a11y/role-supports-aria-props": "error",
      "jsx-a11y/tabindex-no-positive": "error",
    },
  },
  {
    files: ["index.js", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: "./src/components",
              from: getSourcePaths(LAYERS.slice(0, -1).flat()),
              message: "A component that reads app state is a container.",
            },
            {
              target: "./src/!(device)/**",
              from: "./src/device",
              message: "Use the device object that the entry point passes in.",
            },
            {
              target: ["./index.js", "./src"],
              from: ["./dev", "./e2e", "./test"],
              message: "The app must build without development and test code.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/theme/**", ...TEST_FILES],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: "Take colors from the theme.",
        },
        {
          selector: "Property[key.name='fontFamily'] > Literal",
          message: "Take fonts from the theme.",
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "test/**"],
    extends: [jest.configs["flat/recommended"], jest.configs["flat/style"]],
    languageOptions: { globals: globals.node },
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*"] }],
    },
  },
  {
    files: ["e2e/**"],
    extends: [playwright.configs["flat/recommended"]],
    rules: {
      "playwright/expect-expect": [
        "error",
        { assertFunctionPatterns: ["^expect", "^checkScreen$"] },
      ],
      // A fixture's `use` parameter is not React's hook.
      "react-hooks/rules-of-hooks": "off",
      // A fixture with no dependencies must still destructure its parameter.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
]);

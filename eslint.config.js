const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Top to bottom. A folder may import only from the rows under it, and from its own row. */
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["state"],
  ["theme", "i18n", "services", "storage"],
  ["time"],
  ["lib"],
  ["types"],
];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);
const zones = [
  ...LAYERS.slice(1).map((row, i) => ({ target: inSrc(row), from: inSrc(LAYERS.slice(0, i + 1).flat()) })),
  { target: "./relay", from: "./src", except: ["./lib", "./types"] },
  { target: "./src", from: "./relay" },
];

const TESTS = ["**/*.test.*", "**/*.spec.*", "**/testing/**", "e2e/**"];

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy"].map((property) => ({ property, message: "Hermes lacks it." })),
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...TESTS, "src/time/**"],
    rules: {
      "no-restricted-globals": ["error", { name: "Intl", message: "Dates and zones belong in src/time." }],
      "no-restricted-imports": ["error", { patterns: ["date-fns*"] }],
    },
  },
  {
    files: ["src/lib/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^[^.]", message: "The core imports no package." }] }],
      "no-restricted-syntax": [
        "error",
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: "The core reads no clock." },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: "The core reads no clock." },
      ],
    },
  },
  // The rule guards inlining into the bundle, and this file runs in Node.
  { files: ["app.config.ts"], rules: { "expo/no-env-var-destructuring": "off" } },
  // Jest hoists its mocks above imports, so their factories must require.
  {
    files: ["**/*.test.{ts,tsx}", "**/testing/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);

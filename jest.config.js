// These ship only as ES modules.
const ES_MODULES = "p-queue|p-timeout|flatbush|flatqueue|geodesy|nanoid|@rapideditor|react-error-boundary";
const REACT_NATIVE = "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation";

const ALIAS = { "^@/(.*)$": "<rootDir>/src/$1" };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{App,src/**/*}.test.tsx", "<rootDir>/src/{storage,state}/**/*.test.ts"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/phoneMocks.tsx"],
  moduleNameMapper: {
    ...ALIAS,
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [`/node_modules/(?!${REACT_NATIVE}|${ES_MODULES})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/*.test.ts",
        "<rootDir>/{relay,src/lib,src/time,src/i18n,src/services,src/screens,src/theme}/**/*.test.ts",
      ],
      moduleNameMapper: ALIAS,
      transform: { "\\.(ts|m?js)$": "babel-jest" },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES}|expo/virtual)`],
    },
    phone("ios"),
    phone("android"),
  ],
};

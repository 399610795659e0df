const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["<rootDir>/test/native/index.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/console.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation|nativewind|sonner-native)",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

/** Tests of phone-only modules and of components. Everything else runs under vitest. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    project("ios", ["<rootDir>/src/**/*.phone.test.{ts,tsx}"]),
    // Only what reaches a native module can differ.
    project("android", [
      "<rootDir>/src/*.phone.test.tsx",
      "<rootDir>/src/services/device/**/*.phone.test.{ts,tsx}",
    ]),
  ],
};

/** Tests of phone-only modules and of components. Everything else runs under vitest. */
module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/src/**/*.phone.test.{ts,tsx}"],
  setupFiles: ["<rootDir>/jest.setup.js"],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    "/node_modules/(?!@?react-native|@?expo|@react-navigation|nativewind|sonner-native)",
    "/node_modules/react-native-reanimated/plugin/",
  ],
};

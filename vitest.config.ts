import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: [
            "{packages,apps}/*/src/**/*.test.ts",
            "{bench,scripts}/**/*.test.ts",
          ],
          // Phone-only modules need jest-expo.
          exclude: ["**/*.phone.test.ts", "**/node_modules/**"],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: "server",
          include: ["apps/server/test/**/*.test.ts", "simulation/*.test.ts"],
          exclude: ["apps/server/test/cluster/**"],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000, interval: 10 } },
        },
      },
      {
        test: {
          // These need the PostgreSQL and S3 servers that `npm run test:cluster` starts.
          name: "cluster",
          include: ["apps/server/test/cluster/**/*.test.ts"],
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000, interval: 20 } },
        },
      },
      {
        test: {
          name: "e2e",
          include: ["e2e/**/*.test.ts"],
          exclude: ["e2e/engines/**"],
          globalSetup: "e2e/support/globalSetup.ts",
          // Each file has a Chromium of its own, so they run after the rest and few at a time.
          sequence: { groupOrder: 1 },
          maxWorkers: 4,
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000, interval: 50 } },
        },
      },
      {
        test: {
          // These need the display and the network namespace that `npm run test:browsers` sets up.
          name: "engines",
          include: ["e2e/engines/*.test.ts"],
          testTimeout: 300_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000, interval: 100 } },
        },
      },
    ],
  },
});

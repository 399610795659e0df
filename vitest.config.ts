import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

/** A worker loads the server once, where that would take each file three seconds. */
const SHARED_MODULES = { isolate: false, restoreMocks: true };

export default defineConfig({
  test: {
    // Tests often wait for a countdown, so each core takes one. A browser's worker needs about 1 GB.
    maxWorkers: Math.min(availableParallelism(), 8),
    projects: [
      {
        test: {
          name: "unit",
          ...SHARED_MODULES,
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
          ...SHARED_MODULES,
          include: ["apps/server/test/**/*.test.ts"],
          exclude: ["apps/server/test/cluster/**"],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000, interval: 10 } },
        },
      },
      { test: { name: "simulation", include: ["simulation/*.test.ts"] } },
      {
        test: {
          // These need the PostgreSQL and S3 servers that `npm run test:cluster` starts.
          name: "cluster",
          include: ["{apps/server/test,e2e}/cluster/**/*.test.ts"],
          globalSetup: "e2e/support/globalSetup.ts",
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000, interval: 20 } },
        },
      },
      {
        test: {
          name: "e2e",
          ...SHARED_MODULES,
          include: ["e2e/**/*.test.ts"],
          exclude: ["e2e/{cluster,engines}/**"],
          globalSetup: "e2e/support/globalSetup.ts",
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

import { defineConfig } from 'vitest/config';

const timeouts = {
  testTimeout: 30_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    // Each worker holds its own pools, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...timeouts,
          name: 'server',
          include: ['{contract,server,dev/server}/**/*.test.ts', 'test/servers/**/*.test.ts'],
        },
      },
      { test: { ...timeouts, name: 'fixtures', include: ['test/fixtures/**/*.test.ts'] } },
      // A store that has only just started can hold its first write for a long while.
      { test: { ...timeouts, testTimeout: 120_000, name: 's3', include: ['test/s3/*.test.ts'] } },
      {
        test: {
          name: 'build',
          include: ['test/build/*.test.ts'],
          testTimeout: 300_000,
          // Metro, from a cold cache on two cores.
          hookTimeout: 1_800_000,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: 'test/e2e/setup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});

import { defineConfig } from 'vitest/config';

const testFilesByProject = {
  server: '{apps/server/src,dev,test/api,test/contract}/**/*.test.{ts,tsx}',
  conformance: 'test/conformance/**/*.test.ts',
  deploy: 'test/deploy/**/*.test.ts',
  faults: 'test/faults/**/*.test.ts',
};

export default defineConfig({
  test: {
    // Each file builds its own server and database, so files can share loaded modules.
    isolate: false,
    // A worker opens up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    experimental: { fsModuleCache: true },
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 25 } },
    projects: Object.entries(testFilesByProject).map(([name, pattern]) => ({
      extends: true,
      test: { name, include: [pattern] },
    })),
  },
});

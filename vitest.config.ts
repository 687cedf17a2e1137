import { defineConfig } from 'vitest/config';

function defineProject(name, include, options = {}) {
  return { extends: true, test: { name, include, ...options } };
}

const databaseSetup = { globalSetup: ['test/support/global-setup.ts'] };

export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 25 } },
    projects: [
      defineProject(
        'server',
        ['{apps/server,dev,test/api,test/contract}/**/*.test.{ts,tsx}'],
        databaseSetup,
      ),
      defineProject('conformance', ['test/conformance/**/*.test.ts']),
      defineProject('deploy', ['test/deploy/**/*.test.ts'], databaseSetup),
    ],
  },
});

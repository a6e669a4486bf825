import { defineConfig } from 'vitest/config';

const databaseTestOptions = {
  globalSetup: 'server/test/global-setup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  plugins: [
    {
      // Resolves @kerbside/core to its source, in the global setup's environment as well.
      name: 'source-condition',
      configEnvironment: () => ({ resolve: { conditions: ['source', 'node'] } }),
    },
  ],
  test: {
    // Each server test file holds up to a dozen of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: [
            'server/{src,test}/**/*.test.ts',
            'test/contract/*.test.ts',
            'dev/*.test.ts',
            'dev/demo/*.test.ts',
          ],
          ...databaseTestOptions,
        },
      },
      {
        extends: true,
        test: {
          name: 'reliability',
          include: ['test/reliability/*.test.ts'],
          ...databaseTestOptions,
          // Importing the server takes longer than most of these files do, so they share it.
          isolate: false,
          // Each server process compiles the server before it listens.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'crash',
          include: ['test/reliability/crash/*.test.ts'],
          ...databaseTestOptions,
        },
      },
    ],
  },
});

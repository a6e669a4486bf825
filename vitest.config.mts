import { defineConfig } from 'vitest/config';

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
          globalSetup: 'server/test/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});

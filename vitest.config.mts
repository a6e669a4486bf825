import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['source', 'node'] } },
  test: {
    projects: [{ extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } }],
  },
});

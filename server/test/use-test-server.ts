import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTestDatabase, type TestDatabase } from './postgres.ts';
import {
  getStartInstant,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './test-server.ts';

/** Gives a test file its own server and database. The result is populated in `beforeAll`. */
export function useTestServer(options: TestServerOptions = {}): TestServer {
  const { now = getStartInstant(process.env.SERVER_START_DATE) } = options;
  const server: Partial<TestServer> = {};
  let database: TestDatabase | undefined;

  beforeAll(async () => {
    database = await createTestDatabase(inject('templateDatabase'));
    Object.assign(server, await startTestServer({ ...options, now, databaseUrl: database.url }));
  });
  beforeEach(() => server.clock?.setTime(now));
  afterAll(async () => {
    try {
      await server.close?.();
    } finally {
      await database?.drop();
    }
  });
  return server as TestServer;
}

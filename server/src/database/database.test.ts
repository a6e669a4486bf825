import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { Database, defineStatement } from './database.ts';

const server = useTestServer();
const echoStatement = defineStatement<{ instant: number }>(
  'echo_instants',
  'SELECT unnest($1::timestamptz[]) AS instant',
);
const DATES = ['2030-01-07T09:00:00Z', '2030-07-01T23:59:59.5Z', '2030-10-27T01:00:00.012Z'].map(
  (text) => new Date(text),
);

test.each(['UTC', 'Europe/London', 'Asia/Kathmandu', 'America/St_Johns'])(
  'a statement returns timestamps as instants when the database time zone is %s',
  async (timeZone) => {
    const database = server.app.get(Database);

    const rows = await database.runTransaction(async (manager) => {
      await manager.query(`SET LOCAL TIME ZONE '${timeZone}'`);
      return database.runStatement(echoStatement, [DATES], manager);
    });

    expect(rows).toEqual(DATES.map((date) => ({ instant: date.getTime() })));
  },
);

import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { createBookingScenario } from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

test('the migrated schema matches the entities', async () => {
  const changes = await server.app.get(DataSource).driver.createSchemaBuilder().log();

  expect(changes.upQueries.map(({ query }) => query)).toEqual([]);
});

test('every table has an entity', async () => {
  const tables = await server.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const expected = server.app.get(DataSource).entityMetadatas.map(({ tableName }) => tableName);

  expect(tables.map(({ tablename }) => tablename).sort()).toEqual(expected.sort());
});

test('a booking is unchanged after the latest migration is reverted and applied again', async () => {
  const { learner, requestLesson } = await createBookingScenario(server);
  const booking = await requestLesson();
  const dataSource = server.app.get(DataSource);

  await dataSource.undoLastMigration();
  await dataSource.runMigrations();

  expect(await learner.api.callRoute('getBooking', { params: { id: booking.id } })).toEqual(
    booking,
  );
});

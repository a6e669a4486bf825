import { DAY_MS, type Instant } from '@kerbside/core';
import {
  DataSource,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  type QueryDeepPartialEntity,
} from 'typeorm';
import { hashPassword } from '../../server/src/auth/passwords.ts';
import { toBookingRow } from '../../server/src/bookings/booking-row.ts';
import { BookingEntity } from '../../server/src/bookings/booking.entity.ts';
import { createDataSourceOptions } from '../../server/src/database/data-source.ts';
import { PackageEntity } from '../../server/src/packages/package.entity.ts';
import { PlaceEntity } from '../../server/src/places/place.entity.ts';
import { ProgressEntryEntity } from '../../server/src/progress/progress-entry.entity.ts';
import { ReviewEntity } from '../../server/src/reviews/review.entity.ts';
import { UserEntity } from '../../server/src/users/user.entity.ts';
import { renderBadgeImage } from './badge-image.ts';
import { buildDemo, type Demo } from './build-demo.ts';
import { insertInstructor } from './insert-instructor.ts';
import { DEMO_PASSWORD } from './logins.ts';
import type { People } from './people.ts';

/** Keeps each statement under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 250;

async function insertRows<Entity extends ObjectLiteral>(
  manager: EntityManager,
  target: EntityTarget<Entity>,
  rows: QueryDeepPartialEntity<Entity>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    await manager.insert(target, rows.slice(index, index + ROWS_PER_INSERT));
  }
}

async function insertPeople(manager: EntityManager, people: People, now: Instant): Promise<void> {
  const createdAt = now - 365 * DAY_MS;
  const account = {
    passwordHash: await hashPassword(DEMO_PASSWORD),
    emailConfirmedAt: createdAt,
    createdAt,
  };
  await insertRows(manager, UserEntity, [
    ...people.instructors.map((person) => ({ ...person, ...account, role: 'instructor' as const })),
    ...people.learners.map((person) => ({ ...person, ...account, role: 'learner' as const })),
  ]);

  const defaultPlaces = new Set(people.learners.map(({ defaultPlace }) => defaultPlace));
  const places = people.places.map((place) => ({
    ...place,
    isDefault: defaultPlaces.has(place),
    createdAt,
  }));
  await insertRows(manager, PlaceEntity, places);

  const badgeImage = await renderBadgeImage();
  for (const instructor of people.instructors) {
    await insertInstructor(manager, instructor, { badgeImage, now });
  }
}

async function insertLessons(manager: EntityManager, demo: Demo, now: Instant): Promise<void> {
  await insertRows(manager, PackageEntity, demo.packages);
  const bookings = demo.bookings.map((booking) => toBookingRow(booking, now));
  await insertRows(manager, BookingEntity, bookings);
  await insertRows(manager, ProgressEntryEntity, demo.progressEntries);
  await insertRows(manager, ReviewEntity, demo.reviews);
}

/** Inserts the demo in one transaction, unless the database already has a user. */
export async function insertDemoOnce(databaseUrl: string, now: Instant): Promise<void> {
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  try {
    if (await dataSource.manager.exists(UserEntity)) return;
    const demo = buildDemo(now);
    await dataSource.transaction(async (manager) => {
      await insertPeople(manager, demo.people, now);
      await insertLessons(manager, demo, now);
    });
  } finally {
    await dataSource.destroy();
  }
}

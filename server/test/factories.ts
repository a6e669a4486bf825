import { randomInt, randomUUID } from 'node:crypto';
import {
  addDays,
  toLondonDate,
  toPublicCoordinates,
  WEEKDAYS,
  type AvailabilityRule,
  type Clock,
  type Gearbox,
  type InstructorType,
  type Role,
  type VerifyStatus,
} from '@kerbside/core';
import type pg from 'pg';
import { hashPassword } from '../src/auth/passwords.ts';
import { toEarthPoint } from '../src/instructors/earth-point.ts';
import { generateToken, hashToken } from '../src/sessions/tokens.ts';
import { ApiClient } from './api-client.ts';

/** Factories write rows directly, so they are fast and count towards no rate limit. */
interface FactoryContext {
  pool: pg.Pool;
  clock: Clock;
  /** The base URL of the API. */
  url: string;
}

export interface TestUser {
  id: string;
  email: string;
  name: string;
  token: string;
  api: ApiClient;
}

export type TestLearner = TestUser & { placeId: string };

interface UserOptions {
  name?: string;
  email?: string;
  phone?: string;
  /** The account has no password by default. */
  password?: string;
  emailConfirmed?: boolean;
  postcode?: string;
  town?: string;
  lat?: number;
  lng?: number;
}

export interface LearnerOptions extends UserOptions {
  hasProvisionalLicence?: boolean;
  address?: string;
}

export interface InstructorOptions extends UserOptions {
  verifyStatus?: VerifyStatus;
  type?: InstructorType;
  sponsorSchool?: string;
  gearbox?: Gearbox;
  badgeExpiry?: string;
  radiusKm?: number;
  pricePerHourPence?: number;
  packagePrices?: { 5: number; 10: number; 20: number };
  rules?: AvailabilityRule[];
}

const SUBMISSION_STATUSES: Record<VerifyStatus, string> = {
  incomplete: 'superseded',
  pending_review: 'pending',
  verified: 'approved',
  rejected: 'rejected',
  expired: 'approved',
};

/** Inserts `row`, whose keys are column names, and returns the stored row. */
export async function insertRow(pool: pg.Pool, table: string, row: object): Promise<any> {
  const columns = Object.keys(row);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const result = await pool.query(
    `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) RETURNING *`,
    Object.values(row),
  );
  return result.rows[0];
}

async function createUser(
  { pool, clock, url }: FactoryContext,
  role: Role,
  options: LearnerOptions,
): Promise<TestUser> {
  const now = new Date(clock.now());
  const { id, email, name } = await insertRow(pool, 'users', {
    role,
    email: options.email ?? `${role}-${randomUUID()}@example.com`,
    name: options.name,
    phone: options.phone,
    has_provisional_licence: options.hasProvisionalLicence,
    password_hash: options.password && (await hashPassword(options.password)),
    email_confirmed_at: options.emailConfirmed === false ? null : now,
    created_at: now,
  });
  const token = generateToken();
  await insertRow(pool, 'sessions', {
    user_id: id,
    token_hash: hashToken(token),
    last_used_at: now,
  });
  return { id, email, name, token, api: new ApiClient(url, token) };
}

/** Creates a signed-in learner with a confirmed email and a default place in Leeds. */
export async function createLearner(
  context: FactoryContext,
  options: LearnerOptions = {},
): Promise<TestLearner> {
  const defaults = { name: 'Maya Patel', phone: '+447700900123', hasProvisionalLicence: true };
  const user = await createUser(context, 'learner', { ...defaults, ...options });
  const place = await insertRow(context.pool, 'places', {
    learner_id: user.id,
    label: 'Home',
    address: options.address ?? '12 Ash Road',
    postcode: options.postcode ?? 'LS6 3HN',
    town: options.town ?? 'Leeds',
    lat: options.lat ?? 53.8195,
    lng: options.lng ?? -1.5826,
    approximate: false,
    is_default: true,
    created_at: new Date(context.clock.now()),
  });
  return { ...user, placeId: place.id };
}

/** Creates a signed-in, bookable instructor in Leeds: £40 an hour, 08:00 to 20:00 every day. */
export async function createInstructor(
  context: FactoryContext,
  options: InstructorOptions = {},
): Promise<TestUser> {
  const { pool, clock } = context;
  const {
    verifyStatus = 'verified',
    type = 'ADI',
    sponsorSchool = type === 'PDI' ? 'Northern Driving School' : null,
    badgeExpiry = addDays(toLondonDate(clock.now()), 730),
    lat = 53.8067,
    lng = -1.555,
    rules = WEEKDAYS.map(({ weekday }) => ({ weekday, start: '08:00', end: '20:00' })),
  } = options;
  const now = new Date(clock.now());
  const badgeNumber = String(randomInt(1_000_000, 10_000_000));
  const publicCoordinates = toPublicCoordinates({ lat, lng });
  const user = await createUser(context, 'instructor', {
    name: 'Sam Okafor',
    phone: '+447700900456',
    ...options,
  });
  const badgeUpload = await insertRow(pool, 'uploads', {
    owner_id: user.id,
    kind: 'badge',
    content: Buffer.alloc(0),
    created_at: now,
  });
  await insertRow(pool, 'instructor_profiles', {
    user_id: user.id,
    verify_status: verifyStatus,
    gearbox: options.gearbox ?? 'manual',
    car: 'Ford Fiesta',
    bio: 'Calm, patient lessons for new and nervous drivers.',
    radius_km: options.radiusKm ?? 10,
    price_per_hour_pence: options.pricePerHourPence ?? 4000,
    package_prices: options.packagePrices ?? { 5: 19_000, 10: 37_000, 20: 72_000 },
    rules: JSON.stringify(rules),
    base_postcode: options.postcode ?? 'LS2 9JT',
    base_lat: lat,
    base_lng: lng,
    town: options.town ?? 'Leeds',
    public_lat: publicCoordinates.lat,
    public_lng: publicCoordinates.lng,
    position: `(${toEarthPoint(publicCoordinates)})`,
    draft_type: type,
    draft_sponsor_school: sponsorSchool,
    draft_badge_number: badgeNumber,
    draft_badge_expiry: badgeExpiry,
    draft_badge_upload_id: badgeUpload.id,
    ...(SUBMISSION_STATUSES[verifyStatus] === 'approved' && {
      approved_name: user.name,
      approved_type: type,
      approved_sponsor_school: sponsorSchool,
      approved_badge_number: badgeNumber,
      approved_badge_expiry: badgeExpiry,
    }),
  });
  const reviewToken = generateToken();
  await insertRow(pool, 'badge_submissions', {
    instructor_id: user.id,
    status: SUBMISSION_STATUSES[verifyStatus],
    name: user.name,
    type,
    sponsor_school: sponsorSchool,
    badge_number: badgeNumber,
    badge_expiry: badgeExpiry,
    badge_upload_id: badgeUpload.id,
    review_token: reviewToken,
    review_url: `${context.url}/review/badges/${reviewToken}`,
    submitted_at: now,
  });
  return user;
}

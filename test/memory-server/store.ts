import {
  createNotFoundRefusal,
  type BlockRecord,
  type BookingRecord,
  type Instant,
  type InstructorProfile,
  type PackageRecord,
  type Place,
  type ProgressEntry,
  type ReviewedFields,
  type ReviewRecord,
  type SubmissionSource,
  type UploadKind,
  type User,
} from '@kerbside/core';

export interface StoredUser extends Omit<User, 'hasPassword'> {
  password: string | null;
}

export interface StoredSession {
  /** The bearer token. */
  id: string;
  userId: string;
  codeVerifiedAt: Instant | null;
}

export interface StoredProfile
  extends
    Omit<
      InstructorProfile,
      'userId' | 'name' | 'renewalStatus' | 'hasUnsubmittedChanges' | 'ratingAvg' | 'reviewCount'
    >,
    Pick<SubmissionSource, 'latestSubmission'> {
  /** The instructor's user id. */
  id: string;
  approvedSubmission: ReviewedFields | null;
}

interface StoredUpload {
  id: string;
  ownerId: string;
  kind: UploadKind;
  content: Uint8Array;
}

/** Records by id, in insertion order. */
class Table<Row extends { id: string }> {
  private readonly rows = new Map<string, Row>();
  private readonly recordName: string;

  constructor(recordName: string) {
    this.recordName = recordName;
  }

  saveRow(row: Row): Row {
    this.rows.set(row.id, row);
    return row;
  }

  /** Returns the rows that equal `where` in each of its fields. */
  listRows(where: Partial<Row> = {}): Row[] {
    const conditions = Object.entries(where) as [keyof Row, unknown][];
    return [...this.rows.values()].filter((row) =>
      conditions.every(([key, value]) => row[key] === value),
    );
  }

  findRow(where: Partial<Row>): Row | null {
    return this.listRows(where)[0] ?? null;
  }

  /** Throws the API's 404 refusal if no row matches. */
  getRow(where: Partial<Row>, field?: string): Row {
    const row = this.findRow(where);
    if (!row) throw createNotFoundRefusal(this.recordName, field);
    return row;
  }

  updateRows(where: Partial<Row>, changes: Partial<Row>): void {
    for (const row of this.listRows(where)) Object.assign(row, changes);
  }

  deleteRows(where: Partial<Row>): void {
    for (const { id } of this.listRows(where)) this.rows.delete(id);
  }
}

export class Store {
  readonly users = new Table<StoredUser>('account');
  readonly sessions = new Table<StoredSession>('session');
  readonly profiles = new Table<StoredProfile>('instructor');
  readonly uploads = new Table<StoredUpload>('photo');
  readonly places = new Table<Place>('place');
  readonly bookings = new Table<BookingRecord>('lesson');
  readonly packages = new Table<PackageRecord>('package');
  readonly blocks = new Table<BlockRecord>('block');
  readonly reviews = new Table<ReviewRecord>('review');
  readonly progressEntries = new Table<ProgressEntry>('entry');
  readonly codesByEmail = new Map<
    string,
    { code: string; createdAt: Instant; isUsed: boolean; attemptCount: number }
  >();
  /** Keyed by learner id and idempotency key. */
  readonly bookingRequests = new Map<string, { bookingId: string; bodyJson: string }>();
}

/** Returns the `where` fields that select the records in which `user` is a party. */
export function toPartyFilter({
  id,
  role,
}: StoredUser): { learnerId: string } | { instructorId: string } {
  return role === 'learner' ? { learnerId: id } : { instructorId: id };
}

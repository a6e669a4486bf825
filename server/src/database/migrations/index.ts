import { Accounts1799000000001 } from './01-accounts.ts';
import { Instructors1799000000002 } from './02-instructors.ts';
import { Verification1799000000003 } from './03-verification.ts';
import { Places1799000000004 } from './04-places.ts';
import { Bookings1799000000005 } from './05-bookings.ts';
import { Reviews1799000000006 } from './06-reviews.ts';
import { Progress1799000000007 } from './07-progress.ts';
import { Search1799000000008 } from './08-search.ts';
import { CoveringIndexes1799000000009 } from './09-covering-indexes.ts';

export const migrations = [
  Accounts1799000000001,
  Instructors1799000000002,
  Verification1799000000003,
  Places1799000000004,
  Bookings1799000000005,
  Reviews1799000000006,
  Progress1799000000007,
  Search1799000000008,
  CoveringIndexes1799000000009,
];

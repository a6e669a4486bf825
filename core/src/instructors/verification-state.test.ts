import { expect, test } from 'vitest';
import { listVerificationIssues, needsSubmission } from './verification-state.ts';

type Profile = Parameters<typeof listVerificationIssues>[0];

const NOW = Date.parse('2030-01-07T09:00:00Z');
const VERIFIED: Profile = {
  verifyStatus: 'verified',
  renewalStatus: null,
  approvedBadgeExpiry: '2031-01-01',
  hasUnsubmittedChanges: false,
  rules: [{ weekday: 1, start: '09:00', end: '17:00' }],
};

test.each<[Partial<Profile>, string[]]>([
  [{}, []],
  [{ verifyStatus: 'incomplete', rules: [], hasUnsubmittedChanges: true }, ['incomplete']],
  [{ verifyStatus: 'pending_review' }, ['pending_review']],
  [
    { verifyStatus: 'pending_review', hasUnsubmittedChanges: true },
    ['pending_review', 'unsubmitted_changes'],
  ],
  [{ approvedBadgeExpiry: '2030-02-07' }, []],
  [{ approvedBadgeExpiry: '2030-02-06' }, ['badge_expiring']],
  [{ approvedBadgeExpiry: '2030-01-07', rules: [] }, ['no_hours', 'badge_expiring']],
  [{ approvedBadgeExpiry: '2030-01-06' }, ['expired']],
  [{ approvedBadgeExpiry: '2030-01-06', renewalStatus: 'rejected' }, ['expired']],
  [{ approvedBadgeExpiry: '2030-01-06', renewalStatus: 'pending_review' }, ['pending_review']],
  [{ approvedBadgeExpiry: '2030-01-20', renewalStatus: 'pending_review' }, ['renewal_pending']],
  [{ renewalStatus: 'rejected' }, ['renewal_rejected']],
  [{ hasUnsubmittedChanges: true }, ['unsubmitted_changes']],
])('a profile with %j has the issues %j', (changes, expected) => {
  expect(listVerificationIssues({ ...VERIFIED, ...changes }, NOW)).toEqual(expected);
});

test.each<[Partial<Profile>, boolean]>([
  [{}, false],
  [{ verifyStatus: 'pending_review' }, false],
  [{ renewalStatus: 'pending_review' }, false],
  [{ verifyStatus: 'incomplete' }, true],
  [{ verifyStatus: 'rejected' }, true],
  [{ approvedBadgeExpiry: '2030-01-06' }, true],
  [{ renewalStatus: 'rejected' }, true],
  [{ hasUnsubmittedChanges: true }, true],
])('a profile with %j needs a submission: %j', (changes, expected) => {
  expect(needsSubmission({ ...VERIFIED, ...changes }, NOW)).toBe(expected);
});

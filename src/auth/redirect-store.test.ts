import { createMemoryStorage } from '../../test/screens/support/memory-storage';
import { RedirectStore } from './redirect-store';

const learner = { role: 'learner', name: 'Jamie Okoro' } as const;

let storage: ReturnType<typeof createMemoryStorage>;
let redirects: RedirectStore;

beforeEach(() => {
  storage = createMemoryStorage();
  redirects = new RedirectStore(storage);
});

test('leads to Welcome while signed out', () => {
  expect(redirects.takeNextHref(null)).toBe('/welcome');
});

test('leads to Sign in after the session expired', () => {
  redirects.handleExpiry();
  expect(redirects.takeNextHref(null)).toBe('/sign-in');
});

test.each([
  'kerbside://bookings/b1',
  'kerbside:///bookings/b1',
  'exp://192.0.2.1:8081/--/bookings/b1',
  'http://localhost:8081/bookings/b1',
])('opens %s after sign-in', (url) => {
  redirects.captureDeepLink(url);
  redirects.handleSignIn(learner);
  expect(redirects.takeNextHref(learner)).toBe('/bookings/b1');
});

test('keeps a deep link across a restart', async () => {
  redirects.captureDeepLink('kerbside://bookings/b1');
  const restoredRedirects = new RedirectStore(storage);
  await restoredRedirects.restoreDeepLink();
  restoredRedirects.handleSignIn(learner);
  expect(restoredRedirects.takeNextHref(learner)).toBe('/bookings/b1');
});

test('ignores a deep link to a screen of the other role', () => {
  redirects.captureDeepLink('kerbside://instructor/diary');
  redirects.handleSignIn(learner);
  expect(redirects.takeNextHref(learner)).toBe('/learner/search');
});

test('opens firstHref, then the deep link, then home', () => {
  redirects.captureDeepLink('kerbside://bookings/b1');
  redirects.handleSignIn(learner, '/set-password');
  const hrefs = Array.from({ length: 3 }, () => redirects.takeNextHref(learner));
  expect(hrefs).toEqual(['/set-password', '/bookings/b1', '/learner/search']);
});

test('sends a new instructor to setup once', () => {
  const instructor = { role: 'instructor', name: null } as const;
  redirects.handleSignIn(instructor);
  const hrefs = Array.from({ length: 2 }, () => redirects.takeNextHref(instructor));
  expect(hrefs).toEqual(['/instructor/setup/profile', '/instructor/dashboard']);
});

test('does not reopen a settings screen for whoever signs in after an expiry', () => {
  redirects.setCurrentUrl('/settings/delete-account');
  redirects.handleExpiry();
  redirects.handleSignIn(learner);
  expect(redirects.takeNextHref(learner)).toBe('/learner/search');
});

test('leads a learner with no name to onboarding on every launch', () => {
  expect(redirects.takeNextHref({ role: 'learner', name: null })).toBe('/learner/onboarding');
});

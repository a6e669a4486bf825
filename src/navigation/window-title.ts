const APP_NAME = 'Kerbside';

/** Keyed by the route's path, without groups and with `[param]` segments as they are. */
const TITLES_BY_ROUTE: Record<string, string> = {
  'sign-up': 'Sign up',
  'sign-in': 'Sign in',
  code: 'Enter your code',
  'set-password': 'Set a password',
  about: 'About',
  'bookings/[id]': 'Lesson',
  'learner/onboarding': 'About you',
  'learner/search': 'Find an instructor',
  'learner/lessons': 'My lessons',
  'learner/progress': 'Progress',
  'learner/settings': 'Settings',
  'learner/places': 'Pickup places',
  'learner/instructors/[id]': 'Instructor',
  'learner/instructors/[id]/reviews': 'Reviews',
  'learner/book/[instructorId]': 'Book a lesson',
  'instructor/dashboard': 'Dashboard',
  'instructor/diary': 'Diary',
  'instructor/students': 'Students',
  'instructor/students/[id]': 'Student',
  'instructor/settings': 'Settings',
  'instructor/reviews': 'Your reviews',
  'instructor/hours': 'Weekly hours',
  'instructor/rate/[bookingId]': 'Rate skills',
  'instructor/setup/profile': 'Your profile',
  'instructor/setup/documents': 'Your badge',
  'instructor/setup/area': 'Your area',
  'instructor/setup/hours': 'Hours and prices',
  'instructor/setup/preview': 'Preview',
  'settings/profile': 'Profile',
  'settings/notifications': 'Notifications',
  'settings/password': 'Password',
  'settings/delete-account': 'Delete account',
  '+not-found': 'Page not found',
};

export function getWindowTitle(segments: string[]): string {
  const route = segments.filter((segment) => !segment.startsWith('(')).join('/');
  const title = TITLES_BY_ROUTE[route];
  return title ? `${title} · ${APP_NAME}` : APP_NAME;
}

import type { User } from '@kerbside/core';

const APP_NAME = 'Kerbside';

interface ScreenGroup {
  canOpen: (user: User | null) => boolean;
  /** Window titles by route name: the path of the route's file under `app/`. */
  screens: Record<string, string | null>;
}

/** Every screen of the root stack, grouped by who may open it. */
export const SCREEN_GROUPS: Record<string, ScreenGroup> = {
  public: {
    canOpen: () => true,
    // `index` is listed first, which makes it the fallback when a guard removes a screen.
    screens: { index: null, about: 'About', '+not-found': 'Page not found' },
  },
  signedOut: {
    canOpen: (user) => user === null,
    screens: { welcome: null, 'sign-up': 'Sign up', 'sign-in': 'Sign in', code: 'Enter your code' },
  },
  signedIn: {
    canOpen: (user) => user !== null,
    screens: {
      'set-password': 'Set a password',
      'bookings/[id]': 'Lesson',
      'settings/profile': 'Profile',
      'settings/notifications': 'Notifications',
      'settings/password': 'Password',
      'settings/delete-account': 'Delete account',
    },
  },
  newLearner: {
    canOpen: (user) => user?.role === 'learner' && user.name === null,
    screens: { 'learner/onboarding': 'About you' },
  },
  learner: {
    canOpen: (user) => user?.role === 'learner' && user.name !== null,
    screens: {
      'learner/(tabs)': null,
      'learner/places': 'Pickup places',
      'learner/instructors/[id]/index': 'Instructor',
      'learner/instructors/[id]/reviews': 'Reviews',
      'learner/book/[instructorId]': 'Book a lesson',
    },
  },
  instructor: {
    canOpen: (user) => user?.role === 'instructor',
    screens: {
      'instructor/(tabs)': null,
      'instructor/students/[id]': 'Student',
      'instructor/reviews': 'Your reviews',
      'instructor/hours': 'Weekly hours',
      'instructor/rate/[bookingId]': 'Rate skills',
      'instructor/setup/profile': 'Your profile',
      'instructor/setup/documents': 'Your badge',
      'instructor/setup/area': 'Your area',
      'instructor/setup/hours': 'Hours and prices',
      'instructor/setup/preview': 'Preview',
    },
  },
};

const TAB_TITLES = {
  'learner/(tabs)/search': 'Find an instructor',
  'learner/(tabs)/lessons': 'My lessons',
  'learner/(tabs)/progress': 'Progress',
  'learner/(tabs)/settings': 'Settings',
  'instructor/(tabs)/dashboard': 'Dashboard',
  'instructor/(tabs)/diary': 'Diary',
  'instructor/(tabs)/students': 'Students',
  'instructor/(tabs)/settings': 'Settings',
};

const titlesByRoute = new Map([
  ...Object.values(SCREEN_GROUPS).flatMap(({ screens }) => Object.entries(screens)),
  ...Object.entries(TAB_TITLES),
]);

export function getWindowTitle(segments: string[]): string {
  const route = segments.join('/');
  const title = titlesByRoute.get(route) ?? titlesByRoute.get(`${route}/index`);
  return title ? `${title} · ${APP_NAME}` : APP_NAME;
}

import { defineScenes, fillField, openSheet, tapButton } from '../scene.ts';

export const accountScenes = [
  defineScenes({ name: 'welcome', route: '/welcome' }),
  defineScenes(
    { name: 'sign-up', route: '/sign-up', query: { role: 'learner' } },
    {
      invalid: { query: { role: 'instructor' }, steps: [tapButton('Create account')] },
    },
  ),
  defineScenes({ name: 'sign-in', route: '/sign-in' }, { offline: { network: 'offline' } }),
  defineScenes({ name: 'code', route: '/code', query: { email: 'jamie@example.com' } }),
  defineScenes({ name: 'set-password', route: '/set-password', account: 'learner' }),
  defineScenes({ name: 'about', route: '/about' }),
  defineScenes({ name: 'not-found', route: '/+not-found' }),
  defineScenes(
    { name: 'onboarding', route: '/learner/onboarding', account: 'signedUpLearner' },
    {
      invalid: { steps: [tapButton('Find instructors')] },
    },
  ),
  defineScenes(
    { name: 'places', route: '/learner/places', account: 'learner', loadsData: true },
    {
      empty: { account: 'learnerWithoutPlace' },
      add: openSheet('Add a place', 'Add a place'),
      edit: openSheet('Edit place', 'Edit Uni'),
      delete: openSheet('Delete Uni', 'Delete Uni'),
      town: {
        sheet: 'Nearest town',
        steps: [
          tapButton('Add a place'),
          fillField('Postcode', 'BT1 5GS'),
          tapButton(/^Nearest town/),
        ],
      },
    },
  ),
  defineScenes(
    { name: 'settings-learner', route: '/learner/settings', account: 'learner' },
    {
      'long-name': { account: 'longNameLearner' },
      offline: { network: 'offline' },
      appearance: openSheet('Appearance', /^Appearance/),
      'sign-out': openSheet('Sign out?', 'Sign out'),
      'confirm-email': {
        account: 'emptyLearner',
        ...openSheet('Confirm your email', /^Confirm your email/),
      },
    },
  ),
  defineScenes({
    name: 'settings-instructor',
    route: '/instructor/settings',
    account: 'instructor',
  }),
  defineScenes({ name: 'settings-profile', route: '/settings/profile', account: 'learner' }),
  defineScenes({ name: 'settings-password', route: '/settings/password', account: 'learner' }),
  defineScenes(
    { name: 'settings-notifications', route: '/settings/notifications', account: 'instructor' },
    {
      off: { account: 'emptyLearner', notificationPermission: 'denied' },
    },
  ),
  defineScenes(
    {
      name: 'delete-account',
      route: '/settings/delete-account',
      account: 'learner',
      loadsData: true,
    },
    {
      confirm: openSheet('Delete your account?', 'Delete my account'),
    },
  ),
];

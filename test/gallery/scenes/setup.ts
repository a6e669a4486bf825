import { defineScenes, fillField, openSheet, tapButton } from '../scene.ts';

const EMPTY = { account: 'signedUpInstructor' } as const;

export const setupScenes = [
  defineScenes(
    {
      name: 'setup-profile',
      route: '/instructor/setup/profile',
      account: 'applicant',
      loadsData: true,
    },
    {
      empty: EMPTY,
      'submit-changes': {
        account: 'renamedInstructor',
        query: { from: 'settings' },
        steps: [fillField('Full name', 'Samuel Okafor'), tapButton('Save changes')],
        sheet: 'Submit your changes?',
      },
    },
  ),
  defineScenes(
    { name: 'setup-badge', route: '/instructor/setup/documents', account: 'applicant' },
    {
      invalid: { ...EMPTY, steps: [tapButton('Continue')] },
      expiry: openSheet('Badge expiry', /^Badge expiry/),
    },
  ),
  defineScenes(
    { name: 'setup-area', route: '/instructor/setup/area', account: 'applicant' },
    { empty: EMPTY },
  ),
  defineScenes(
    { name: 'setup-hours', route: '/instructor/setup/hours', account: 'applicant' },
    { empty: EMPTY },
  ),
  defineScenes(
    { name: 'setup-preview', route: '/instructor/setup/preview', account: 'unsubmittedInstructor' },
    {
      empty: EMPTY,
      submitted: {
        account: 'submittingInstructor',
        steps: [
          tapButton('Submit for review'),
          (page) => page.getByText('One last thing').waitFor(),
        ],
      },
      'long-name': { account: 'longNameInstructor' },
    },
  ),
  defineScenes(
    { name: 'hours', route: '/instructor/hours', account: 'instructor', loadsData: true },
    {
      day: openSheet('Monday', /^Monday/),
      time: openSheet('From', /^Monday/, /^From/),
    },
  ),
];

import { defineScenes, openSheet, tapButton, tapControl } from '../scene.ts';

export const lessonScenes = [
  defineScenes(
    { name: 'my-lessons', route: '/learner/lessons', account: 'learner', loadsData: true },
    {
      empty: { account: 'emptyLearner' },
      requests: { query: { tab: 'requests' } },
      past: { query: { tab: 'past' } },
      'long-name': { account: 'longNameLearner', query: { tab: 'requests' } },
      package: openSheet('10 hour package', /^10 hour package/),
      'close-package': {
        account: 'longNameLearner',
        ...openSheet('Close this package?', /^20 hour package/, 'Close package'),
      },
    },
  ),
  defineScenes(
    { name: 'dashboard', route: '/instructor/dashboard', account: 'instructor', loadsData: true },
    {
      empty: { account: 'emptyInstructor' },
      'long-name': { account: 'longNameInstructor' },
      'push-denied': { notificationPermission: 'denied' },
      'setup-incomplete': { account: 'unsubmittedInstructor' },
      'in-review': { account: 'applicant' },
      rejected: { account: 'rejectedInstructor' },
      decline: {
        sheet: 'Decline request',
        steps: [tapButton('Decline'), tapControl('radio', 'Other'), tapButton('Decline request')],
      },
      suggest: openSheet('Suggest a time', 'Suggest time'),
      'no-show': openSheet('Mark as a no-show?', 'No-show'),
    },
  ),
  defineScenes(
    {
      name: 'lesson',
      route: '/bookings/[id]',
      id: 'acceptedLesson',
      account: 'learner',
      loadsData: true,
    },
    {
      requested: { id: 'requestedLesson' },
      suggested: { id: 'suggestedLesson' },
      declined: { id: 'declinedLesson' },
      moving: { id: 'movingLesson' },
      completed: { id: 'completedLesson' },
      missing: { id: 'missing' },
      instructor: { account: 'instructor' },
      'long-name': { account: 'longNameInstructor', id: 'longNameLesson' },
      cancel: openSheet('Cancel this lesson?', 'Cancel lesson'),
      move: openSheet('Move lesson', 'Move lesson'),
      review: { id: 'completedLesson', ...openSheet('How was your lesson?', 'Leave a review') },
    },
  ),
];

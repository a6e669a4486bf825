import { defineScenes, fillField, openSheet, tapButton, tapControl } from '../scene.ts';

const showNotes = tapControl('tab', 'Lesson notes');
const showHistory = tapControl('tab', 'History');
const rateFirstSkill = tapControl('radio', /Independent/);

export const progressScenes = [
  defineScenes(
    { name: 'progress', route: '/learner/progress', account: 'learner', loadsData: true },
    {
      notes: { steps: [showNotes] },
      history: { steps: [showHistory] },
      empty: { account: 'emptyLearner' },
      'empty-history': { account: 'emptyLearner', steps: [showHistory] },
      'long-name': { account: 'longNameLearner', steps: [showHistory] },
      skill: openSheet('Reversing', /^Reversing/),
    },
  ),
  defineScenes(
    { name: 'students', route: '/instructor/students', account: 'instructor', loadsData: true },
    {
      empty: { account: 'emptyInstructor' },
      'no-match': { steps: [fillField('Search students', 'Xavier')] },
      'long-name': { account: 'longNameInstructor' },
    },
  ),
  defineScenes(
    {
      name: 'student',
      route: '/instructor/students/[id]',
      id: 'learner',
      account: 'instructor',
      loadsData: true,
    },
    {
      notes: { steps: [showNotes] },
      history: { steps: [showHistory] },
      missing: { id: 'missing' },
      'long-name': { account: 'longNameInstructor', id: 'longNameLearner' },
      skill: openSheet('Reversing', /^Reversing/),
      rate: openSheet('Rate skills', 'Rate skills'),
    },
  ),
  defineScenes(
    {
      name: 'rate',
      route: '/instructor/rate/[bookingId]',
      id: 'unratedLesson',
      account: 'longNameInstructor',
      loadsData: true,
    },
    {
      again: { account: 'instructor', id: 'completedLesson', steps: [rateFirstSkill] },
      'other-skills': openSheet('Skills covered', 'Other skills'),
      discard: { sheet: 'Discard your changes?', steps: [rateFirstSkill, tapButton('Skip')] },
    },
  ),
];

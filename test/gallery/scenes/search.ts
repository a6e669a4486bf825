import { getIsoTime } from '../../flows/support/fixtures.ts';
import { defineScenes, openSheet, tapButton, tapControl } from '../scene.ts';

const LONG_NAME = { account: 'longNameLearner', id: 'longNameInstructor' } as const;

export const searchScenes = [
  defineScenes(
    { name: 'search', route: '/learner/search', account: 'learner', loadsData: true },
    {
      empty: { account: 'emptyLearner' },
      'no-place': { account: 'learnerWithoutPlace' },
      'long-name': { account: 'longNameLearner' },
      map: { steps: [tapButton('Map')] },
      filters: openSheet('Filters', 'Filters'),
      sort: openSheet('Sort by', /^Sort/),
      origin: openSheet('Pick up from', /^Pick up from/),
      postcode: openSheet('Search from a postcode', /^Pick up from/, /^Enter a postcode/),
    },
  ),
  defineScenes(
    {
      name: 'instructor',
      route: '/learner/instructors/[id]',
      id: 'instructor',
      account: 'learner',
      loadsData: true,
    },
    {
      'long-name': LONG_NAME,
      missing: { id: 'missing' },
    },
  ),
  defineScenes(
    {
      name: 'reviews',
      route: '/learner/instructors/[id]/reviews',
      id: 'instructor',
      account: 'learner',
      loadsData: true,
    },
    {
      report: openSheet('Report this review', /^Report the review/),
    },
  ),
  defineScenes(
    { name: 'own-reviews', route: '/instructor/reviews', account: 'instructor' },
    { empty: { account: 'emptyInstructor' } },
  ),
  defineScenes(
    {
      name: 'booking',
      route: '/learner/book/[instructorId]',
      id: 'instructor',
      account: 'learner',
      loadsData: true,
    },
    {
      'long-name': { ...LONG_NAME, query: { startAt: getIsoTime(5, '10:00') } },
      'no-place': { account: 'learnerWithoutPlace' },
      package: { steps: [tapControl('tab', 'New package')] },
      pickup: openSheet('Pickup place', /Change$/),
    },
  ),
];

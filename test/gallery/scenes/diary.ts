import { addDays, toLondonDate } from '@kerbside/core';
import { START_INSTANT } from '../../flows/support/fixtures.ts';
import { defineScenes, fillField, openSheet, tapButton, tapControl } from '../scene.ts';

const TODAY = toLondonDate(START_INSTANT);
const CLASH_WEEK = { account: 'longNameInstructor', query: { date: addDays(TODAY, 3) } } as const;

export const diaryScenes = [
  defineScenes(
    { name: 'diary', route: '/instructor/diary', account: 'instructor', loadsData: true },
    {
      empty: { account: 'emptyInstructor' },
      holiday: { query: { date: addDays(TODAY, 31) } },
      clashes: CLASH_WEEK,
      list: { steps: [tapButton('Show as list')] },
      'long-name': { ...CLASH_WEEK, steps: [tapButton('Show as list')] },
      'offline-uncached': {
        network: 'offline',
        steps: [tapButton('Next week'), tapButton('Next week')],
      },
      'block-new': openSheet('Block time', 'Block time'),
      'block-all-day': {
        sheet: 'Block time',
        steps: [tapButton('Block time'), tapControl('radio', 'All day')],
      },
      'block-discard': {
        sheet: 'Block time',
        steps: [tapButton('Block time'), fillField('Note', 'Dentist'), tapButton('Close')],
      },
      'block-date': openSheet('Start date', 'Block time', /^Start date/),
      'block-detail': openSheet('School run', /School run/),
      'block-edit': openSheet('Edit block', /School run/, 'Edit block'),
      'block-remove': openSheet('Remove this block?', /School run/, 'Remove'),
      'block-clashes': {
        ...CLASH_WEEK,
        ...openSheet('Clashes with 2 bookings', /Day off/, 'Review clashes'),
      },
    },
  ),
];

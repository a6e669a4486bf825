import { readdirSync } from 'node:fs';

import { getWindowTitle, SCREEN_GROUPS } from './screen-table';

test('every route file is in exactly one group', () => {
  const expectedNames = readdirSync('app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && path !== '_layout.tsx')
    .map((path) => path.replace(/\.tsx$/, '').replace(/\(tabs\)\/.*/, '(tabs)'));

  const names = Object.values(SCREEN_GROUPS).flatMap(({ screens }) => Object.keys(screens));

  expect(names.sort()).toEqual([...new Set(expectedNames)].sort());
});

test.each([
  [['learner', '(tabs)', 'lessons'], 'My lessons · Kerbside'],
  [['learner', 'instructors', '[id]'], 'Instructor · Kerbside'],
  [['welcome'], 'Kerbside'],
])('the window title of %j is "%s"', (segments, expectedTitle) => {
  expect(getWindowTitle(segments)).toBe(expectedTitle);
});

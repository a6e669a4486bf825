import { routes } from '@kerbside/core';
import { expect, test } from 'vitest';
import { calledRouteNames } from './support/contract-test.ts';
// The scenarios are imported into one test file, so that route coverage can be checked after them.
import './accounts.contract.ts';
import './bookings.contract.ts';
import './diary.contract.ts';
import './instructors.contract.ts';
import './lessons.contract.ts';

test('the scenarios call every route', () => {
  expect([...calledRouteNames].sort()).toEqual(Object.keys(routes).sort());
});

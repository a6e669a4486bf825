import { addDays, formatDate, getWeekStart, toLondonDate, type LondonDate } from '@kerbside/core';
import type { Locator, Page } from '@playwright/test';
import { START_INSTANT } from './fixtures.ts';

/** The Monday after next, whose whole week is bookable on any start date. */
export const MONDAY = addDays(getWeekStart(toLondonDate(START_INSTANT)), 14);
export const TUESDAY = addDays(MONDAY, 1);
export const DIARY_PATH = `/instructor/diary?date=${TUESDAY}`;

/** Returns the grid column or list section of `date`. */
export function getDiaryDay(page: Page, date: LondonDate): Locator {
  return page.getByRole('group', { name: formatDate(date, 'long') });
}

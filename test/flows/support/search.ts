import { formatDate, formatTime, toLondonDate, type Booking } from '@kerbside/core';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestUser } from '../../../server/test/factories.ts';
import { getButton } from './locators.ts';

export const SEARCH_PATH = '/learner/search';
export const YORK = { postcode: 'YO1 7HH', town: 'York', lat: 53.962, lng: -1.082 };

export function getProfilePath(instructor: TestUser): string {
  return `/learner/instructors/${instructor.id}`;
}

export function getBookingPath(instructor: TestUser, params: Record<string, string> = {}): string {
  return `/learner/book/${instructor.id}?${new URLSearchParams(params)}`;
}

export function getInstructorCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, [AP]DI,`) });
}

/** Returns the names on the rendered cards from top to bottom; recycling changes their DOM order. */
export function listInstructorNames(page: Page): Promise<string[]> {
  return page
    .getByTestId('instructor-card')
    .evaluateAll((cards) =>
      cards
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((card) => card.getAttribute('aria-label')?.split(',')[0] ?? ''),
    );
}

/** Scrolls a virtualised list until `target` has been rendered. */
export async function scrollListTo(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await target.scrollIntoViewIfNeeded();
}

export function getBookingSummary(page: Page): Locator {
  return page.getByTestId('booking-summary');
}

/** Pages the day strip forwards to the day of `startAt`, and returns that day's cell. */
export async function findDay(page: Page, startAt: string): Promise<Locator> {
  const strip = page.getByRole('radiogroup', { name: 'Day', exact: true });
  const day = strip.getByRole('radio', { name: formatDate(toLondonDate(startAt), 'long') });
  await expect(strip).toBeVisible();
  while ((await day.count()) === 0) await getButton(page, 'Next week').click();
  return day;
}

export async function chooseTime(page: Page, startAt: string): Promise<void> {
  await (await findDay(page, startAt)).click();
  await page.getByRole('radio', { name: formatTime(startAt), exact: true }).click();
}

/** Taps "Request lesson" and waits for My lessons. */
export async function sendRequest(page: Page): Promise<void> {
  await getButton(page, 'Request lesson').click();
  await expectRequestsTab(page);
}

export async function expectRequestsTab(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: /^Requests/, selected: true })).toBeVisible();
}

export async function listRequests(learner: TestUser): Promise<Booking[]> {
  const { items } = await learner.api.callRoute('listBookings', { query: {} });
  return items.filter(({ status }) => status === 'requested');
}

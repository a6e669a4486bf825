import { formatDate } from '@kerbside/core';
import type { Locator } from '@playwright/test';

/** Opens the date field `field` and chooses `date` (YYYY-MM-DD). */
export async function pickDate(field: Locator, date: string) {
  const page = field.page();
  await field.click();
  await page.getByRole('combobox', { name: 'Month' }).selectOption(`${date.slice(0, 7)}-01`);
  await page.getByRole('radio', { name: formatDate(date, 'withYear'), exact: true }).click();
}

/** Opens the time field `field` and chooses `time` (HH:mm). */
export async function pickTime(field: Locator, time: string) {
  await field.click();
  await field
    .page()
    .getByRole('radiogroup', { name: 'Time of day' })
    .getByRole('radio', { name: time })
    .click();
}

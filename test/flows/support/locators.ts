import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getPageTitle(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

export function getToasts(page: Page): Locator {
  return page.getByRole('region', { name: 'Messages' });
}

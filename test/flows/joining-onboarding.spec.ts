import type { Page } from '@playwright/test';
import { ApiClient } from '../../server/test/api-client.ts';
import { test as base, expect, expectAccessible } from './support/fixtures.ts';
import { fillFields } from './support/joining.ts';
import { getButton, getField } from './support/locators.ts';

const DETAILS = {
  'Full name': 'Noor Rahman',
  'Phone number': '+44 (0)7700 900321',
  Postcode: 'ls63hn',
  Address: '12 Ash Road',
};

const test = base.extend<{ onboarding: { page: Page; api: ApiClient } }>({
  onboarding: async ({ server, openApp }, provide) => {
    const session = await server.api.callRoute('signUp', {
      body: { email: 'noor@example.com', password: 'a long password', role: 'learner' },
    });
    const page = await openApp(session, '/learner/onboarding', {
      viewport: { width: 320, height: 568 },
    });
    await provide({ page, api: new ApiClient(server.url, session.token) });
  },
});

test('onboarding saves the details and first place, then opens Search', async ({
  onboarding: { page, api },
}) => {
  await fillFields(page, DETAILS);
  await expect(page.getByText(/^LS6 3HN · near/)).toBeVisible();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getButton(page, 'Find instructors').click();

  await expect(page).toHaveURL('/learner/search');
  expect(await api.callRoute('getMe', {})).toMatchObject({
    name: 'Noor Rahman',
    phone: '+447700900321',
    hasProvisionalLicence: true,
  });
  expect((await api.callRoute('listPlaces', {})).items).toMatchObject([
    { label: 'Home', postcode: 'LS6 3HN', isDefault: true },
  ]);
});

test('a learner without a licence is warned but not blocked', async ({ onboarding: { page } }) => {
  await fillFields(page, DETAILS);
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await expect(page.getByText('you’ll need one before you drive')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Find instructors').click();

  await expect(page).toHaveURL('/learner/search');
});

test('an empty form focuses its first field', async ({ onboarding: { page } }) => {
  await getButton(page, 'Find instructors').click();

  await expect(page.getByText('Enter your name')).toBeInViewport();
  await expect(getField(page, 'Full name')).toBeFocused();
});

test('an unanswered licence question scrolls into view', async ({ onboarding: { page } }) => {
  await fillFields(page, DETAILS);
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await getButton(page, 'Find instructors').click();

  await expect(page.getByText('Choose Yes or Not yet')).toBeInViewport();
});

test('a retry after a partial save does not duplicate the place', async ({
  onboarding: { page, api },
}) => {
  await fillFields(page, DETAILS);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? route.abort('internetdisconnected') : route.fallback(),
  );
  await getButton(page, 'Find instructors').click();
  await expect(page.getByText('Check your connection and try again')).toBeVisible();

  await page.unroute('**/me');
  await getButton(page, 'Find instructors').click();

  await expect(page).toHaveURL('/learner/search');
  expect((await api.callRoute('listPlaces', {})).items).toHaveLength(1);
});

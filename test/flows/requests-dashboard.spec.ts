import { formatLessonTime, HOUR_MS, toInstant } from '@kerbside/core';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { DASHBOARD_PATH, DEFAULT_START, getRequestCard, test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';

test('a request card shows everything needed to answer', async ({ server, openApp, lessons }) => {
  const instructor = await server.createInstructor({ gearbox: 'both' });
  const options = { instructorId: instructor.id, gearbox: 'auto' } as const;
  for (const time of ['08:00', '12:00']) {
    const { id } = await lessons.createRequested({ ...options, startAt: getIsoTime(3, time) });
    await instructor.api.callRoute('acceptBooking', { params: { id } });
  }
  const learner = await server.createLearner({ name: 'Ella Brook', hasProvisionalLicence: false });
  await lessons.createRequested({ ...options, learner, note: 'Nervous at <b>roundabouts</b>' });

  const card = getRequestCard(await openApp(instructor, DASHBOARD_PATH), 'Ella Brook');

  for (const expectedText of [
    formatLessonTime(DEFAULT_START, 60),
    /LS6 · \d\.\d mi from your base/,
    'After a lesson ending 09:00 in LS6',
    'Before a lesson at 12:00 in LS6',
    'New learner · Auto',
    'No provisional licence yet',
    'Nervous at <b>roundabouts</b>',
  ]) {
    await expect(card).toContainText(expectedText);
  }
});

test('the request that expires first is listed first', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createRequested({ startAt: getIsoTime(6, '10:00') });
  server.clock.advanceTime(23.5 * HOUR_MS);
  await lessons.createRequested({ learner: await server.createLearner({ name: 'Ella Brook' }) });

  const page = await openApp(instructor, DASHBOARD_PATH);

  await expect(page.getByRole('group', { name: 'Request from' })).toContainText([
    /Maya Patel.*\d+m \d+s left/,
    /Ella Brook.*\d+h \d+m left/,
  ]);
});

test('a second tap does not accept the card that moves under the finger', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();
  const learner = await server.createLearner({ name: 'Ella Brook' });
  await lessons.createRequested({ learner, startAt: getIsoTime(4, '10:00') });
  const page = await openApp(instructor, DASHBOARD_PATH);
  const acceptButton = getButton(getRequestCard(page), 'Accept');
  await acceptButton.click({ trial: true });
  const tapArea = await acceptButton.boundingBox();

  // Hit-tests in the page as the card is removed, so the result does not depend on machine speed.
  const secondTapTarget = await acceptButton.evaluate((button: HTMLElement) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    return new Promise((resolve) => {
      new MutationObserver(() => {
        if (button.isConnected) return;
        resolve(
          document.elementFromPoint(x + width / 2, y + height / 2)?.closest('button')?.ariaLabel ??
            null,
        );
      }).observe(document.body, { childList: true, subtree: true });
      button.click();
    });
  });

  expect(secondTapTarget).toBeNull();
  expect(await getButton(getRequestCard(page, 'Ella Brook'), 'Accept').boundingBox()).toEqual(
    tapArea,
  );
});

test('accepting a blocked time shows the refusal on the card', async ({
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();
  await instructor.api.callRoute('createBlock', {
    body: { startAt: DEFAULT_START, endAt: getIsoTime(3, '12:00') },
  });
  const page = await openApp(instructor, DASHBOARD_PATH);

  await getButton(page, 'Accept').click();

  await expect(getRequestCard(page).getByRole('alert')).toContainText('Slot no longer free');
  await expect(getButton(page, 'Suggest time')).toBeEnabled();
});

test('responses are disabled while offline', async ({ openApp, instructor, lessons }) => {
  await lessons.createRequested();
  const page = await openApp(instructor, DASHBOARD_PATH);
  await expect(getButton(page, 'Accept')).toBeEnabled();

  await page.context().setOffline(true);
  for (const label of ['Decline', 'Suggest time', 'Accept']) {
    await expect(getButton(page, label)).toBeDisabled();
  }

  await page.context().setOffline(false);
  await expect(getButton(page, 'Accept')).toBeEnabled();
});

test('denied notifications show a warning and leave requests visible', async ({
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();

  const page = await openApp(instructor, DASHBOARD_PATH, { notificationPermission: 'denied' });

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(getRequestCard(page)).toBeVisible();
  await expectAccessible(page);
});

test('granting notifications removes the prompt', async ({ openApp, instructor }) => {
  const page = await openApp(instructor, DASHBOARD_PATH, { notificationPermission: 'requestable' });

  await getButton(page, 'Turn on notifications').click();

  await expect(page.getByText('Hear about requests at once')).toBeHidden();
});

test('the summary totals the lessons of today', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createAccepted();
  await lessons.createAccepted({
    startAt: getIsoTime(3, '14:00'),
    durationMin: 90,
    expectedPricePence: 6000,
  });
  await lessons.createAccepted({ startAt: getIsoTime(4, '10:00') });
  server.clock.setTime(toInstant(DEFAULT_START) - HOUR_MS);

  const page = await openApp(instructor, DASHBOARD_PATH);

  await expect(page.getByText('2 lessons, £100 today')).toBeVisible();
  await expect(page.getByRole('group', { name: '10:00 with Maya Patel' })).toContainText('Next');
  await expect(getButton(page, 'Call Maya Patel')).toHaveCount(2);
  await expectAccessible(page);
});

test('a lesson of today links to directions to its pickup address', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  const learner = await server.createLearner({ address: 'Flat 2 & 3, Oak Road' });
  await lessons.createAccepted({ learner });
  server.clock.setTime(toInstant(DEFAULT_START) - HOUR_MS);
  const page = await openApp(instructor, DASHBOARD_PATH);
  await page.evaluate('window.openedUrls = []; window.open = (url) => openedUrls.push(url); null');

  await page.getByRole('button', { name: 'Directions to' }).click();

  expect(await page.evaluate('openedUrls')).toEqual([
    expect.stringContaining('destination=Flat%202%20%26%203%2C%20Oak%20Road%2C%20LS6'),
  ]);
});

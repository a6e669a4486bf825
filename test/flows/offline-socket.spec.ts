import { DAY_MS } from '@kerbside/core';
import { expect, START_INSTANT } from './support/fixtures.ts';
import { DASHBOARD_PATH, getRequestCard, test } from './support/lessons.ts';
import { getToasts } from './support/locators.ts';
import { interceptServer } from './support/network.ts';

test('a request made while the socket was down appears on reconnect', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  const page = await openApp(instructor, DASHBOARD_PATH);
  const connection = await interceptServer(page, server.url);

  connection.dropSocket();
  await lessons.createRequested();
  connection.resumeTraffic();

  await expect(getRequestCard(page)).toBeVisible();
});

test('a request is counted on the Dashboard tab while another tab is open', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  const page = await openApp(instructor, '/instructor/settings');
  await interceptServer(page, server.url);

  await lessons.createRequested();

  await expect(page.getByRole('tab', { name: 'Dashboard, 1 waiting' })).toBeVisible();
});

test('an event that is delivered twice notifies once', async ({ server, openApp, instructor }) => {
  const page = await openApp(instructor, DASHBOARD_PATH);
  const connection = await interceptServer(page, server.url);
  const notifications: string[] = [];
  page.on('console', (message) => {
    if (message.text().startsWith('[notification]')) notifications.push(message.text());
  });

  for (const id of ['first', 'first', 'second']) {
    connection.sendFrame({ event: 'booking.updated', data: { id, title: 'Update', body: id } });
  }

  await expect(getToasts(page)).toContainText('second');
  await expect
    .poll(() => notifications)
    .toEqual(['[notification] Update: first', '[notification] Update: second']);
});

for (const dayOffset of [-3, 3]) {
  test(`a phone clock that is ${dayOffset} days out does not change a countdown`, async ({
    openApp,
    instructor,
    lessons,
  }) => {
    await lessons.createRequested();
    const page = await openApp(instructor, DASHBOARD_PATH, {
      beforeLoad: ({ clock }) => clock.setSystemTime(START_INSTANT + dayOffset * DAY_MS),
    });

    await expect(getRequestCard(page)).toContainText('23h 59m left');
  });
}

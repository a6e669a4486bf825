import { DAY_MS } from '@kerbside/core';

import { bookLesson, getStartAt, requestLesson } from '../contract/support/scenario';
import { expectText, pressButton, pressControl } from './support/gestures';
import { renderApp, startBackendWithPair } from './support/test-app';

async function renderWithRequest() {
  const backend = await startBackendWithPair();
  const { id } = await requestLesson(backend.learner, backend.instructor);
  renderApp(backend.learner, '/learner/lessons?tab=requests');
  await expectText(/Waiting for Sam/);
  return { ...backend, params: { id } };
}

test('a decline and its reason appear without a refresh', async () => {
  const { instructor, params } = await renderWithRequest();

  await instructor.api.callRoute('declineBooking', { params, body: { reason: 'fully_booked' } });

  await expectText(/^Reason: Fully booked/);
});

test('an accepted suggestion moves to Upcoming at the new time', async () => {
  const { instructor, params } = await renderWithRequest();
  await instructor.api.callRoute('suggestTime', { params, body: { startAt: getStartAt(4) } });

  await pressButton(/^Accept new time/);
  await pressControl('tab', /^Upcoming/);

  await expectText('Confirmed');
  expect(await instructor.api.callRoute('getBooking', { params })).toMatchObject({
    status: 'accepted',
    startAt: getStartAt(4),
  });
});

test('an unanswered request is shown as expired', async () => {
  const { server, clock } = await renderWithRequest();

  clock.advanceTime(DAY_MS);
  server.runExpiryJob();

  await expectText('Expired');
});

test('a package shows its hours left', async () => {
  const { learner, instructor } = await startBackendWithPair();
  await bookLesson(learner, instructor, { packageHours: 5, expectedPricePence: 19_000 });

  renderApp(learner, '/learner/lessons');

  await expectText(/4 hours left/);
});

test('a late cancellation is warned about first', async () => {
  const { learner, instructor, clock } = await startBackendWithPair();
  const { id } = await bookLesson(learner, instructor);
  clock.advanceTime(2.5 * DAY_MS);
  renderApp(learner, `/bookings/${id}`);

  await pressButton('Cancel lesson');
  await expectText('This is a late cancellation');
  await pressButton('Cancel late');

  await expectText('Cancelled late');
});

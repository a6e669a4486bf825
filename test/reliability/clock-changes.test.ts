import { WEEKDAYS } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import { callAction, createBookingScenario } from '../../server/test/booking-scenario.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';

const server = useTestServer();

// Each lesson is at 10:00 in London on the day of the change, and is booked exactly 24 hours before.
describe.for([
  {
    direction: 'forward',
    now: '2030-03-30T09:00:00.000Z',
    startAt: '2030-03-31T09:00:00.000Z',
    calendarStart: '20300331T090000Z',
  },
  {
    direction: 'back',
    now: '2030-10-26T10:00:00.000Z',
    startAt: '2030-10-27T10:00:00.000Z',
    calendarStart: '20301027T100000Z',
  },
])('when the clocks go $direction overnight', ({ now, startAt, calendarStart }) => {
  async function createScenario() {
    server.clock.setTime(Date.parse(now));
    const rules = WEEKDAYS.map(({ weekday }) => ({ weekday, start: '09:00', end: '11:00' }));
    return createBookingScenario(server, { instructor: await server.createInstructor({ rules }) });
  }

  test('slots follow London hours and 24 elapsed hours of notice', async () => {
    const { learner, instructor } = await createScenario();

    const { starts } = await learner.api.callRoute('listSlots', {
      params: { id: instructor.id },
      query: {},
    });

    expect(starts.filter((start) => start.startsWith(startAt.slice(0, 10)))).toEqual([startAt]);
  });

  test('the email shows London time and its calendar entry holds the instant', async () => {
    const { learner, bookLesson } = await createScenario();

    await bookLesson({ startAt });
    await server.drainJobs();

    expect(server.mail.listMessagesTo(learner.email)).toMatchObject([
      {
        text: expect.stringMatching(/10:00.+11:00/),
        calendar: { content: expect.stringContaining(`DTSTART:${calendarStart}`) },
      },
    ]);
  });

  test.for([
    { offsetMs: -1, cancelledLate: false },
    { offsetMs: 0, cancelledLate: true },
  ])(
    'a cancellation $offsetMs ms from the 24 hour limit has cancelledLate $cancelledLate',
    async ({ offsetMs, cancelledLate }) => {
      const { learner, bookLesson } = await createScenario();
      server.clock.advanceTime(offsetMs);

      const booking = await callAction(learner, 'cancelBooking', await bookLesson({ startAt }));

      expect(booking).toMatchObject({ cancelledLate });
    },
  );
});

import { formatDateTime, getLessonEnd, type Booking, type CreateBookingBody } from '@kerbside/core';
import type { Locator, Page } from '@playwright/test';
import { createBookingBody } from '../../../server/test/booking-body.ts';
import type { TestLearner, TestUser } from '../../../server/test/factories.ts';
import type { TestServer } from '../../../server/test/test-server.ts';
import { getIsoTime, test as base } from './fixtures.ts';

export const DASHBOARD_PATH = '/instructor/dashboard';
export const UPCOMING_PATH = '/learner/lessons';
export const REQUESTS_PATH = '/learner/lessons?tab=requests';
export const PAST_PATH = '/learner/lessons?tab=past';
export const DEFAULT_START = getIsoTime(3, '10:00');

type LessonOptions = Partial<CreateBookingBody> & { learner?: TestLearner };

/** Arranges bookings through the API. The default is one hour at `DEFAULT_START` for £40.00. */
export class LessonFactory {
  private readonly server: TestServer;
  private readonly learner: TestLearner;
  private readonly instructor: TestUser;

  constructor(server: TestServer, learner: TestLearner, instructor: TestUser) {
    this.server = server;
    this.learner = learner;
    this.instructor = instructor;
  }

  createRequested({ learner = this.learner, ...overrides }: LessonOptions = {}): Promise<Booking> {
    return learner.api.callRoute('createBooking', {
      body: createBookingBody(learner, this.instructor, { startAt: DEFAULT_START, ...overrides }),
    });
  }

  async createAccepted(options?: LessonOptions): Promise<Booking> {
    const { id } = await this.createRequested(options);
    return this.instructor.api.callRoute('acceptBooking', { params: { id } });
  }

  /** Moves the server clock to the end of the lesson. */
  async createEnded(options?: LessonOptions): Promise<Booking> {
    const booking = await this.createAccepted(options);
    this.server.clock.setTime(getLessonEnd(booking));
    return booking;
  }

  async createCompleted(options?: LessonOptions): Promise<Booking> {
    const { id } = await this.createEnded(options);
    return this.instructor.api.callRoute('completeBooking', { params: { id } });
  }
}

/** Adds the learner Maya Patel, the instructor Sam Okafor, and a factory for their bookings. */
export const test = base.extend<{
  learner: TestLearner;
  instructor: TestUser;
  lessons: LessonFactory;
}>({
  learner: async ({ server }, provide) => provide(await server.createLearner()),
  instructor: async ({ server }, provide) => provide(await server.createInstructor()),
  lessons: ({ server, learner, instructor }, provide) =>
    provide(new LessonFactory(server, learner, instructor)),
});

export function getRequestCard(page: Page, learnerName = 'Maya Patel'): Locator {
  return page.getByRole('group', { name: `Request from ${learnerName}` });
}

export function getLessonCard(page: Page, startAt = DEFAULT_START): Locator {
  return page.getByRole('group', {
    name: new RegExp(`^Lesson with .*, ${formatDateTime(startAt)}$`),
  });
}

import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER, type RouteName } from '@kerbside/core';
import { vi } from 'vitest';
import type { ApiResponse, RawInput } from '../../../server/test/api-client.ts';
import { createBookingScenario, FIVE_HOUR_PACKAGE } from '../../../server/test/booking-scenario.ts';
import type { TestUser } from '../../../server/test/factories.ts';
import type { Cluster } from '../support/cluster.ts';
import type { ServerProcess } from '../support/server-process.ts';

const CLIENT_COUNT = 6;
const MAX_ATTEMPTS = 10;

/** Clients that request and answer lessons, and repeat a call whose server died. */
export class BookingLoad {
  /** Every booking that a server acknowledged, with the status of its answer. */
  readonly bookings: { id: string; status: string }[] = [];
  interruptedCallCount = 0;
  private callCount = 0;

  /** The caller keeps `servers` up to date. */
  constructor(
    private readonly cluster: Cluster,
    private readonly servers: ServerProcess[],
  ) {}

  /** Generates load until `work` ends, then lets every client finish its lesson. */
  async runDuring(work: () => Promise<void>): Promise<void> {
    let isRunning = true;
    const clients = Array.from({ length: CLIENT_COUNT }, async (_, index) => {
      while (isRunning) await this.bookContestedSlot(index % 2 === 0 ? 'accepted' : 'declined');
    });
    await Promise.all([work().finally(() => (isRunning = false)), ...clients]);
  }

  async waitForBookings(count: number): Promise<void> {
    const expectedCount = this.bookings.length + count;
    await vi.waitUntil(() => this.bookings.length >= expectedCount, { timeout: 60_000 });
  }

  /** Two learners request one slot, and the instructor answers the winner. */
  private async bookContestedSlot(status: 'accepted' | 'declined'): Promise<void> {
    const instructor = await this.cluster.createInstructor();
    const responses = await Promise.all([
      this.requestLesson(instructor),
      this.requestLesson(instructor),
    ]);
    const [winner, loser] = responses.toSorted((first, second) => first.status - second.status);
    if (winner?.status !== 200 || loser?.body.code !== 'slot_unavailable') {
      throw new Error(`Expected one booking and one refusal: ${JSON.stringify(responses)}`);
    }

    const { id } = winner.body;
    // A repeated answer gets 409 if the first one committed. The test checks the stored status.
    await (status === 'accepted'
      ? this.sendWithRetries(instructor, 'acceptBooking', { params: { id } })
      : this.sendWithRetries(instructor, 'declineBooking', {
          params: { id },
          body: { reason: 'fully_booked' },
        }));
    this.bookings.push({ id, status });
  }

  private async requestLesson(instructor: TestUser): Promise<ApiResponse> {
    const { learner, buildBody } = await createBookingScenario(this.cluster, { instructor });
    return this.sendWithRetries(learner, 'createBooking', {
      body: buildBody(FIVE_HOUR_PACKAGE),
      headers: { [IDEMPOTENCY_KEY_HEADER]: randomUUID() },
    });
  }

  private async sendWithRetries(
    user: TestUser,
    route: RouteName,
    input: RawInput,
  ): Promise<ApiResponse> {
    for (let attempt = 1; ; attempt++) {
      const server = this.servers[this.callCount++ % this.servers.length];
      if (!server) throw new Error('No server is running');
      try {
        return await server.bindUser(user).api.sendRequest(route, input);
      } catch (error) {
        if (attempt === MAX_ATTEMPTS) throw error;
        this.interruptedCallCount++;
      }
    }
  }
}

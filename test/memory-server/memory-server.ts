import { getAccountNotificationText, type Clock } from '@kerbside/core';
import { applyPassedDeadlines } from './booking-records.ts';
import { MemoryEventSource } from './event-source.ts';
import type { ServerContext } from './handler-types.ts';
import { handleRequest } from './http.ts';
import { Store } from './store.ts';

/**
 * The whole API with no database and no sockets. It applies core's rules, but has no rate limits,
 * image processing, email or push. The contract suite compares it with the real server.
 */
export class MemoryServer {
  private readonly store = new Store();
  private readonly clock: Clock;
  readonly events = new MemoryEventSource(this.store);

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Takes the place of the global `fetch`. The origin of `url` is ignored. */
  readonly fetch = (url: string | URL | Request, init: RequestInit = {}): Promise<Response> =>
    handleRequest(this.createContext(), new URL(String(url)), init);

  /** Returns the one-time code that the real server would have emailed. */
  getLatestCode(email: string): string {
    const latest = this.store.codesByEmail.get(email);
    if (!latest) throw new Error(`No code was requested for ${email}`);
    return latest.code;
  }

  runExpiryJob(): void {
    applyPassedDeadlines(this.createContext());
  }

  /** Does what the reviewer's SQL function approve_badge does. */
  approveBadge(userId: string): void {
    const profile = this.store.profiles.getRow({ id: userId });
    const submission = profile.latestSubmission;
    if (submission?.status !== 'pending')
      throw new Error(`Instructor ${userId} has no pending submission`);
    this.store.profiles.saveRow({
      ...profile,
      verifyStatus: 'verified',
      latestSubmission: { ...submission, status: 'approved' },
      approvedSubmission: submission,
      approvedBadgeExpiry: submission.badgeExpiry,
    });
    const text = getAccountNotificationText({ kind: 'badge_approved' });
    this.events.publishNotifications([{ userId, event: 'account.updated', text }]);
  }

  private createContext(): ServerContext {
    return { store: this.store, events: this.events, now: this.clock.now() };
  }
}

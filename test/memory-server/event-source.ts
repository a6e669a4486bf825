import { randomUUID } from 'node:crypto';
import { UNAUTHENTICATED_CLOSE_CODE, type Notification, type ServerFrame } from '@kerbside/core';
import type { Store } from './store.ts';

interface EventSubscriber {
  onFrame: (frame: ServerFrame) => void;
  onClose: (closeCode: number) => void;
}

/** Delivers what the real server writes to its WebSockets. */
export class MemoryEventSource {
  private readonly tokensBySubscriber = new Map<EventSubscriber, string>();
  private readonly store: Store;

  constructor(store: Store) {
    this.store = store;
  }

  /** Returns the function that unsubscribes. */
  addSubscriber(token: string, subscriber: EventSubscriber): () => void {
    this.tokensBySubscriber.set(subscriber, token);
    this.closeUnauthenticated();
    if (this.tokensBySubscriber.has(subscriber)) subscriber.onFrame({ event: 'ready' });
    return () => this.tokensBySubscriber.delete(subscriber);
  }

  publishNotifications(notifications: Notification[]): void {
    for (const { userId, event, bookingId, text, isEmailOnly } of notifications) {
      const data = { id: randomUUID(), bookingId, ...(isEmailOnly ? {} : text) };
      for (const [subscriber, token] of this.tokensBySubscriber) {
        if (this.store.sessions.findRow({ id: token, userId })) subscriber.onFrame({ event, data });
      }
    }
  }

  publishAccountUpdate(...userIds: string[]): void {
    this.publishNotifications(userIds.map((userId) => ({ userId, event: 'account.updated' })));
  }

  closeUnauthenticated(): void {
    for (const [subscriber, token] of this.tokensBySubscriber) {
      if (this.store.sessions.findRow({ id: token })) continue;
      this.tokensBySubscriber.delete(subscriber);
      subscriber.onClose(UNAUTHENTICATED_CLOSE_CODE);
    }
  }
}

import type { PushSender } from '@kerbside/core';
import type { Server } from '../server/src/create-server.ts';

/**
 * Logs each push and publishes it as a socket frame, which raises the in-app banner. The frame has
 * the id of the original event, so the app shows one banner for the two.
 */
export function createLocalPushSender(publishFrame: Server['publishFrame']): PushSender {
  return {
    async register(token) {
      console.log(`[push] Registered ${token}`);
    },
    async send(userId, title, body, data) {
      console.log(`[push] To ${userId}: ${title}. ${body}`);
      const event = data.bookingId ? 'booking.updated' : 'account.updated';
      await publishFrame(userId, { event, data: { ...data, title, body } });
    },
  };
}

import { setTimeout as delay } from 'node:timers/promises';
import type { EntityManager } from 'typeorm';
import { isDatabaseUnavailable } from '../database/errors.ts';
import { DeliveryEntity } from './delivery.entity.ts';

const RETRY_DELAY_MS = 500;
const RETRY_TIMEOUT_MS = 45_000;

/** Deletes a sent delivery. Retries through a short outage, because a failed job would resend. */
export async function completeDelivery(manager: EntityManager, id: string): Promise<void> {
  const timeout = AbortSignal.timeout(RETRY_TIMEOUT_MS);
  for (;;) {
    try {
      await manager.delete(DeliveryEntity, id);
      return;
    } catch (error) {
      if (timeout.aborted || !isDatabaseUnavailable(error)) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

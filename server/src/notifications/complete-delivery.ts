import { setTimeout as delay } from 'node:timers/promises';
import { defineStatement, type Database } from '../database/database.ts';
import { isDatabaseUnavailable } from '../database/errors.ts';

const RETRY_DELAY_MS = 500;
const RETRY_TIMEOUT_MS = 45_000;

const deleteDeliveryStatement = defineStatement(
  'delete_delivery',
  'DELETE FROM deliveries WHERE id = $1',
);

/** Deletes a sent delivery. Retries through a short outage, because a failed job would resend. */
export async function completeDelivery(database: Database, id: string): Promise<void> {
  const deadline = performance.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      await database.runStatement(deleteDeliveryStatement, [id]);
      return;
    } catch (error) {
      if (performance.now() > deadline || !isDatabaseUnavailable(error)) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

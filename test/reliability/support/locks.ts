import type pg from 'pg';
import { expect } from 'vitest';

/** Holds the row lock of `userId` while `work` runs. */
export async function holdUserLock<Result>(
  pool: pg.Pool,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    return await work();
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

export async function waitForLockWaiters(pool: pg.Pool, count: number): Promise<void> {
  const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`;
  await expect.poll(async () => (await pool.query(sql)).rowCount).toBeGreaterThanOrEqual(count);
}

/**
 * Makes `actions` overlap. Each has made its unlocked reads and is waiting for the lock of `userId`
 * before any proceeds. PostgreSQL then grants the lock in the order of `actions`.
 */
export async function raceInOrder(
  pool: pg.Pool,
  userId: string,
  actions: (() => Promise<unknown>)[],
): Promise<any[]> {
  const results: Promise<unknown>[] = [];
  await holdUserLock(pool, userId, async () => {
    for (const startAction of actions) {
      results.push(startAction());
      await waitForLockWaiters(pool, results.length);
    }
  });
  return Promise.all(results);
}

import type pg from 'pg';

/** Keeps the pooled connections of a running server from waiting indefinitely. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  // Includes lock waits. The app times out after 15 seconds, and must get its 503 before that.
  statement_timeout: 7_000,
  // Enforced by the client, so it also applies when the network drops packets silently.
  query_timeout: 8_000,
  // Only in pipeline mode does pg close the connection after `query_timeout`. Otherwise it returns
  // to the pool with its transaction still open.
  pipeline: true,
  // Releases the row locks of a server that lost its network in the middle of a transaction.
  idle_in_transaction_session_timeout: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

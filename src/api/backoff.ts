const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 8000;

/** Exponential in `attempt` (0-based), with jitter so that phones do not reconnect simultaneously. */
export function getBackoffDelayMs(attempt: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** attempt, MAX_DELAY_MS);
  return ceilingMs / 2 + (Math.random() * ceilingMs) / 2;
}

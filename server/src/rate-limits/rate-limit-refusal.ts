import { formatCount, Refusal, SECOND_MS } from '@kerbside/core';

export class RateLimitRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(reason: string, retryAfterMs: number) {
    const seconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
    const wait =
      seconds < 60
        ? formatCount(seconds, 'second')
        : formatCount(Math.ceil(seconds / 60), 'minute');
    super('rate_limited', `${reason}. Try again in ${wait}`);
    this.retryAfterSeconds = seconds;
  }
}

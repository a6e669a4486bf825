import { formatCountdown, HOUR_MS, SECOND_MS, toInstant, type Instant } from '@kerbside/core';
import { memo, useEffect, useEffectEvent, type ReactNode } from 'react';

import { useServerNow } from '@/api/server-clock';
import type { Tone } from '@/theme/colors';
import { Pill } from '@/ui/Pill';

const WARNING_THRESHOLD_MS = 6 * HOUR_MS;

/** Above one hour the label changes once a minute, so most ticks redraw nothing. */
const MemoizedPill = memo(Pill);

interface CountdownProps {
  deadline: Instant | string;
  onExpire?: () => void;
}

function getTone(remainingMs: number): Tone {
  if (remainingMs < HOUR_MS) return 'danger';
  return remainingMs < WARNING_THRESHOLD_MS ? 'warning' : 'neutral';
}

/** The time left until `deadline`, by the server's clock. A tick re-renders only this component. */
export function Countdown({ deadline, onExpire }: CountdownProps): ReactNode {
  const remainingMs = toInstant(deadline) - useServerNow(SECOND_MS);
  const isExpired = remainingMs <= 0;
  const handleExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (isExpired) handleExpiry();
  }, [isExpired]);

  const label = isExpired ? 'Time’s up' : `${formatCountdown(remainingMs)} left`;
  return (
    <MemoizedPill icon="hourglass-outline" tabular tone={getTone(remainingMs)} label={label} />
  );
}

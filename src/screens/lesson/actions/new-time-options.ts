import { SUGGESTION_NOTICE_MS, toInstant } from '@kerbside/core';

import type { LessonView } from '../lesson-status';

export type NewTimeAction = 'suggest' | 'move';

/** Returns the free `starts` that the server accepts for `action`. */
export function listNewTimeOptions(
  action: NewTimeAction,
  starts: readonly string[],
  { booking, now }: Pick<LessonView, 'booking' | 'now'>,
): string[] {
  const otherStarts = starts.filter((start) => start !== booking.startAt);
  if (action === 'move') return otherStarts;
  return otherStarts.filter((start) => toInstant(start) >= now + SUGGESTION_NOTICE_MS);
}

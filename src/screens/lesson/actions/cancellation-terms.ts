import {
  formatDateTime,
  formatHours,
  getFirstName,
  getFreeCancellationEnd,
  isAwaitingResponse,
  isLateCancellation,
} from '@kerbside/core';
import { getCounterpart, type LessonView } from '@/screens/lesson/lesson-status';

interface CancellationTerms {
  title: string;
  confirmLabel: string;
  keepLabel: string;
  notice: { tone: 'neutral' | 'warning'; title: string; message: string };
}

const LESSON_LABELS = {
  title: 'Cancel this lesson?',
  confirmLabel: 'Cancel lesson',
  keepLabel: 'Keep lesson',
};
const REQUEST_LABELS = {
  title: 'Cancel this request?',
  confirmLabel: 'Cancel request',
  keepLabel: 'Keep request',
};

/** States what cancelling at `now` would cost, including its effect on package hours. */
export function getCancellationTerms({ booking, viewer, now }: LessonView): CancellationTerms {
  const firstName = getFirstName(getCounterpart(booking, viewer).name);
  const hours = formatHours(booking.durationMin / 60);
  const buildMessage = (general: string, packageEffect: string): string =>
    booking.package ? `${general} ${packageEffect}` : general;
  const hoursRestored = `The package gets ${hours} back.`;

  if (viewer === 'instructor') {
    const message = buildMessage('They will see your reason.', hoursRestored);
    return {
      ...LESSON_LABELS,
      notice: { tone: 'neutral', title: `${firstName} is told at once`, message },
    };
  }
  if (isAwaitingResponse(booking.status)) {
    const message = buildMessage(
      `${firstName} will be told that you no longer need this time.`,
      booking.package?.isFirstLesson ? 'Your package request is cancelled too.' : hoursRestored,
    );
    return { ...REQUEST_LABELS, notice: { tone: 'neutral', title: 'Free to cancel', message } };
  }
  if (isLateCancellation(booking.startAt, now)) {
    const message = buildMessage(
      `The lesson starts within 24 hours, so ${firstName} will see it as cancelled late.`,
      `You will lose ${hours} from your package.`,
    );
    return {
      ...LESSON_LABELS,
      confirmLabel: 'Cancel late',
      notice: { tone: 'warning', title: 'This is a late cancellation', message },
    };
  }
  const title = `Free to cancel until ${formatDateTime(getFreeCancellationEnd(booking.startAt))}`;
  const message = buildMessage(`${firstName} is told at once.`, hoursRestored);
  return { ...LESSON_LABELS, notice: { tone: 'neutral', title, message } };
}

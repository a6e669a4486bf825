import {
  canReviewBooking,
  isAwaitingResponse,
  listAvailableActions,
  toBookingState,
  type BookingAction,
} from '@kerbside/core';
import {
  getCounterpart,
  getCurrentStatus,
  isAborted,
  type LessonView,
} from '@/screens/lesson/lesson-status';

/** A transition of the booking, or a follow-up that leaves its status unchanged. */
export type LessonAction = BookingAction | 'review' | 'rate' | 'book-again' | 'find-instructor';

interface ActionButton {
  action: LessonAction;
  label: string;
  isPrimary: boolean;
}

/** In display order: the primary action is last, nearest to the thumb. */
const ACTION_BUTTONS: readonly ActionButton[] = [
  { action: 'decline', label: 'Decline', isPrimary: false },
  { action: 'suggest', label: 'Suggest time', isPrimary: false },
  { action: 'reject-suggestion', label: 'Reject', isPrimary: false },
  { action: 'reject-move', label: 'Reject', isPrimary: false },
  { action: 'cancel', label: 'Cancel lesson', isPrimary: false },
  { action: 'move', label: 'Move lesson', isPrimary: false },
  { action: 'no-show', label: 'No-show', isPrimary: false },
  { action: 'find-instructor', label: 'Other instructors', isPrimary: false },
  { action: 'book-again', label: 'Book again', isPrimary: false },
  { action: 'accept', label: 'Accept', isPrimary: true },
  { action: 'accept-suggestion', label: 'Accept new time', isPrimary: true },
  { action: 'accept-move', label: 'Accept new time', isPrimary: true },
  { action: 'complete', label: 'Mark completed', isPrimary: true },
  { action: 'rate', label: 'Rate skills', isPrimary: true },
  { action: 'review', label: 'Leave a review', isPrimary: true },
];

/** The responses to another party's request, suggestion or move. */
export const RESPONSE_ACTIONS: readonly LessonAction[] = [
  'decline',
  'suggest',
  'accept',
  'reject-suggestion',
  'accept-suggestion',
  'reject-move',
  'accept-move',
];

const PLAN_CHANGE_ACTIONS: readonly LessonAction[] = [
  'cancel',
  'move',
  'reject-move',
  'decline',
  'no-show',
];

function listFollowUps({ booking, viewer, now }: LessonView): LessonAction[] {
  const hasCounterpart = !getCounterpart(booking, viewer).isDeleted;
  if (viewer === 'instructor')
    return hasCounterpart && booking.status === 'completed' ? ['rate'] : [];

  const status = getCurrentStatus(booking, now);
  const followUps: LessonAction[] = [];
  if (hasCounterpart && !isAwaitingResponse(status)) followUps.push('book-again');
  if (canReviewBooking(booking)) followUps.push('review');
  if (isAborted(status)) followUps.push('find-instructor');
  return followUps;
}

function getLabel({ action, label }: ActionButton, { booking, viewer, now }: LessonView): string {
  const status = getCurrentStatus(booking, now);
  if (action === 'cancel' && isAwaitingResponse(status)) return 'Cancel request';
  if (action === 'reject-move' && booking.moveRequestedBy === viewer) return 'Withdraw move';
  if (action === 'complete' && status === 'no_show') return 'Change to completed';
  if (action === 'book-again' && isAborted(status)) return 'Other times';
  return label;
}

export function listActionButtons(view: LessonView): ActionButton[] {
  const transitions = listAvailableActions(toBookingState(view.booking), view.viewer, view.now);
  const availableActions = [...transitions, ...listFollowUps(view)];
  return ACTION_BUTTONS.filter(({ action }) => availableActions.includes(action)).map((button) => ({
    ...button,
    label: getLabel(button, view),
  }));
}

/** The detail screen pins the next step to its footer, and lists changes of plan below the facts. */
export function splitDetailActions(
  buttons: readonly ActionButton[],
): Record<'pinnedActions' | 'inlineActions', LessonAction[]> {
  const needsResponse = buttons.some(
    ({ action, isPrimary }) => isPrimary && RESPONSE_ACTIONS.includes(action),
  );
  const isPinned = (action: LessonAction): boolean =>
    needsResponse ? RESPONSE_ACTIONS.includes(action) : !PLAN_CHANGE_ACTIONS.includes(action);
  const actions = buttons.map(({ action }) => action);
  return {
    pinnedActions: actions.filter(isPinned),
    inlineActions: actions.filter((action) => !isPinned(action)),
  };
}

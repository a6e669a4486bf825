import type { Booking } from '@kerbside/core';
import { createContext, use } from 'react';
import type { LessonView } from '@/screens/lesson/lesson-status';

export type SheetAction = 'decline' | 'suggest' | 'move' | 'cancel' | 'no-show' | 'review';

export interface ActionSheetProps extends Pick<LessonView, 'booking' | 'viewer'> {
  onClose: () => void;
}

interface LessonActionsValue {
  openSheet: (action: SheetAction, booking: Booking) => void;
  /** True just after the cards moved, when a tap was probably aimed at another button. */
  isLayoutSettling: boolean;
}

export const LessonActionsContext = createContext<LessonActionsValue | null>(null);

export function useLessonActions(): LessonActionsValue {
  const value = use(LessonActionsContext);
  if (!value) throw new Error('useLessonActions requires a LessonActionsProvider ancestor');
  return value;
}

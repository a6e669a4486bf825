import type { Booking, Role } from '@kerbside/core';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useBooking } from '@/api/bookings';

import { CancelSheet } from './CancelSheet';
import { DeclineSheet } from './DeclineSheet';
import { LessonActionsContext, type SheetAction } from './lesson-actions-context';
import { NewTimeSheet } from './NewTimeSheet';
import { NoShowSheet } from './NoShowSheet';
import { ReviewSheet } from './ReviewSheet';

/** Longer than the gap within a double tap, and shorter than reading a card. */
const LAYOUT_SETTLE_MS = 500;

interface SheetRequest {
  action: SheetAction;
  booking: Booking;
}

interface LessonActionsProviderProps extends PropsWithChildren {
  viewer: Role;
  /** Must change whenever an action button may have taken the position of another. */
  layoutKey: string;
}

/** Follows changes to the booking, so that a warning in the sheet is never out of date. */
function ActionSheet({
  action,
  booking,
  viewer,
  onClose,
}: SheetRequest & { viewer: Role; onClose: () => void }): ReactNode {
  const props = { booking: useBooking(booking.id).data ?? booking, viewer, onClose };
  switch (action) {
    case 'decline':
      return <DeclineSheet {...props} />;
    case 'suggest':
    case 'move':
      return <NewTimeSheet {...props} action={action} />;
    case 'cancel':
      return <CancelSheet {...props} />;
    case 'no-show':
      return <NoShowSheet {...props} />;
    case 'review':
      return <ReviewSheet {...props} />;
  }
}

/** Hosts a screen's action sheets outside its cards, which can be recycled or removed at any time. */
export function LessonActionsProvider({
  viewer,
  layoutKey,
  children,
}: LessonActionsProviderProps): ReactNode {
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const [settledLayoutKey, setSettledLayoutKey] = useState(layoutKey);
  const isLayoutSettling = layoutKey !== settledLayoutKey;

  useEffect(() => {
    const timer = setTimeout(() => setSettledLayoutKey(layoutKey), LAYOUT_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  const value = useMemo(
    () => ({
      openSheet: (action: SheetAction, booking: Booking) => setSheetRequest({ action, booking }),
      isLayoutSettling,
    }),
    [isLayoutSettling],
  );

  return (
    <LessonActionsContext value={value}>
      {children}
      {sheetRequest && (
        <ActionSheet {...sheetRequest} viewer={viewer} onClose={() => setSheetRequest(null)} />
      )}
    </LessonActionsContext>
  );
}

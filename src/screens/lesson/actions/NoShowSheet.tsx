import { DAY_MS, formatDateTime, getFirstName, MARKING_WINDOW_MS } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconLine } from '@/ui/IconLine';

import type { ActionSheetProps } from './lesson-actions-context';
import { useBookingAction } from './use-booking-action';

export function NoShowSheet({ booking, viewer, onClose }: ActionSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const markNoShow = useBookingAction('no-show', viewer, { onSuccess: onClose });
  const firstName = getFirstName(booking.learner.name);

  return (
    <ConfirmSheet
      destructive
      title="Mark as a no-show?"
      message={`${firstName} will be told that they missed the lesson on ${formatDateTime(booking.startAt)}.`}
      confirmLabel="Mark no-show"
      loading={markNoShow.isPending}
      disabled={isOffline}
      error={markNoShow.error && getErrorMessage(markNoShow.error)}
      onConfirm={() => markNoShow.mutate({ params: { id: booking.id } })}
      onClose={onClose}
    >
      {booking.package && (
        <IconLine icon="albums-outline" tone="muted">
          The lesson still counts against their package.
        </IconLine>
      )}
      <IconLine icon="arrow-undo-outline" tone="muted">
        You can change it to completed for {MARKING_WINDOW_MS / DAY_MS} days.
      </IconLine>
    </ConfirmSheet>
  );
}

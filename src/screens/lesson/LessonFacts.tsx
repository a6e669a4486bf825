import {
  formatDateTime,
  getFirstName,
  getFreeCancellationEnd,
  isAwaitingResponse,
  isLateCancellation,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { DirectionsButton } from './DirectionsButton';
import { getCurrentStatus, isConfirmedFutureLesson, type LessonView } from './lesson-status';
import { formatPickupAddress, formatPickupDistance } from './lesson-text';

function getPickupRow({ booking, viewer, now }: LessonView): ListRowProps | null {
  const { pickup } = booking;
  if (!pickup) return null;
  const address = formatPickupAddress(pickup);
  if (address) {
    return {
      icon: 'location-outline',
      label: `Pickup from ${pickup.label}`,
      description: address,
      trailing: viewer === 'instructor' && <DirectionsButton pickup={pickup} />,
    };
  }
  const isOpen = isAwaitingResponse(getCurrentStatus(booking, now));
  return {
    icon: 'location-outline',
    label: formatPickupDistance(pickup),
    description: isOpen
      ? 'You get the address and phone number once the lesson is confirmed.'
      : undefined,
  };
}

function getNoteRow({ booking, viewer }: LessonView): ListRowProps | null {
  if (!booking.note) return null;
  const label = viewer === 'learner' ? 'Your note' : `${getFirstName(booking.learner.name)}’s note`;
  return { icon: 'chatbubble-outline', label, description: booking.note };
}

function getCancellationRow({ booking, viewer, now }: LessonView): ListRowProps | null {
  if (!isConfirmedFutureLesson(booking, now)) return null;
  const deadline = formatDateTime(getFreeCancellationEnd(booking.startAt));
  const cancellation =
    viewer === 'learner' ? 'cancelling' : `a cancellation by ${getFirstName(booking.learner.name)}`;
  const consequence = `${cancellation} counts as late and the lesson can’t be moved.`;
  return isLateCancellation(booking.startAt, now)
    ? {
        icon: 'time-outline',
        tone: 'warning',
        label: 'Free cancellation has ended',
        description: `Since ${deadline}, ${consequence}`,
      }
    : {
        icon: 'time-outline',
        label: `Free to cancel until ${deadline}`,
        description: `After that, ${consequence}`,
      };
}

export function LessonFacts({ view }: { view: LessonView }): ReactNode {
  const rows = [getPickupRow(view), getNoteRow(view), getCancellationRow(view)].filter(
    (row) => row !== null,
  );
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <ListRow key={row.icon} {...row} />
      ))}
    </RowGroup>
  );
}

import {
  formatDateTime,
  formatLessonTime,
  getFirstName,
  SLOT_UNAVAILABLE_MESSAGE,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { useSlots } from '@/api/instructors';
import { useIsOffline } from '@/api/reachability';
import { QueryFallback } from '@/components/QueryFallback';
import { getCounterpart } from '@/screens/lesson/lesson-status';
import { NearestSlots } from '@/screens/slots/NearestSlots';
import { SlotPicker } from '@/screens/slots/SlotPicker';
import { SlotPickerSkeleton } from '@/screens/slots/SlotPickerSkeleton';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';

import type { ActionSheetProps } from './lesson-actions-context';
import { useBookingAction } from './use-booking-action';

const WORDING = {
  suggest: {
    title: 'Suggest a time',
    buttonPrefix: 'Suggest',
    getSubtitle: (firstName: string, time: string): string => `${firstName} asked for ${time}.`,
  },
  move: {
    title: 'Move lesson',
    buttonPrefix: 'Ask for',
    getSubtitle: (firstName: string, time: string): string =>
      `It stays on ${time} until ${firstName} agrees.`,
  },
};

export function NewTimeSheet({
  action,
  booking,
  viewer,
  onClose,
}: ActionSheetProps & { action: keyof typeof WORDING }): ReactNode {
  const { id, instructorId, durationMin } = booking;
  const isOffline = useIsOffline();
  const slots = useSlots({ instructorId, durationMin, forBookingId: id });
  const mutation = useBookingAction(action, viewer, { onSuccess: onClose });
  const [selectedStart, setSelectedStart] = useState<string | null>(null);

  const starts = slots.data;
  const startAt = selectedStart && starts?.includes(selectedStart) ? selectedStart : null;
  const isSelectionTaken = selectedStart !== startAt;
  const { title, buttonPrefix, getSubtitle } = WORDING[action];

  function selectStart(start: string): void {
    if (mutation.isError) mutation.reset();
    setSelectedStart(start);
  }

  function sendNewTime(): void {
    if (startAt) mutation.mutate({ params: { id }, body: { startAt } });
  }

  function getError(): string | null {
    if (mutation.error) return getErrorMessage(mutation.error);
    return isSelectionTaken ? SLOT_UNAVAILABLE_MESSAGE : null;
  }

  return (
    <Sheet
      title={title}
      subtitle={getSubtitle(
        getFirstName(getCounterpart(booking, viewer).name),
        formatLessonTime(booking.startAt, durationMin),
      )}
      error={getError()}
      action={{
        label: startAt ? `${buttonPrefix} ${formatDateTime(startAt)}` : 'Choose a time',
        loading: mutation.isPending,
        disabled: isOffline || !startAt,
        onPress: sendNewTime,
      }}
      onClose={onClose}
    >
      {starts ? (
        <Stack gap="md" style={styles.picker}>
          <NearestSlots
            starts={starts}
            targetAt={booking.startAt}
            value={startAt}
            onChange={selectStart}
          />
          <SlotPicker
            starts={starts}
            focusAt={booking.startAt}
            value={startAt}
            onChange={selectStart}
          />
        </Stack>
      ) : (
        <QueryFallback query={slots} skeleton={<SlotPickerSkeleton />} />
      )}
    </Sheet>
  );
}

// Fits a typical day, so that the day strip does not move when another day is selected.
const styles = StyleSheet.create({ picker: { minHeight: 560 } });

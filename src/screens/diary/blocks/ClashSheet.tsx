import {
  cancelClashesBodySchema,
  formatCount,
  formatLessonTime,
  getClashAction,
  getHeldStart,
  toBlockRecord,
  toBookingState,
  type Booking,
  type SavedBlock,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { FormTextField } from '@/ui/form/FormTextField';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { useToast } from '@/ui/ToastProvider';

interface ClashSheetProps {
  block: SavedBlock;
  onClose: () => void;
}

function describeClash(block: SavedBlock, booking: Booking): string {
  const { moveStartAt, durationMin } = booking;
  const action = getClashAction(toBlockRecord(block), toBookingState(booking));
  if (action === 'reject-move' && moveStartAt) {
    return `Move to ${formatLessonTime(moveStartAt, durationMin)}. The lesson keeps its present time.`;
  }
  const time = formatLessonTime(getHeldStart(booking), durationMin);
  return `${action === 'decline' ? 'Request' : 'Lesson'} · ${time}`;
}

/** Lists the bookings under a saved block. They change only if the instructor cancels them here. */
export function ClashSheet({ block, onClose }: ClashSheetProps): ReactNode {
  const { clashes } = block;
  const isOffline = useIsOffline();
  const { showSuccess } = useToast();
  const cancelClashes = useApiMutation('cancelBlockClashes');
  const form = useZodForm(cancelClashesBodySchema, {
    bookingIds: clashes.map(({ id }) => id),
    reason: '',
  });
  const selectedIds = useWatch({ control: form.control, name: 'bookingIds' });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    await cancelClashes.mutateAsync({ params: { id: block.id }, body });
    showSuccess('Cancelled. Each learner has been told.');
    onClose();
  });

  function setSelected(bookingId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== bookingId);
    form.setValue('bookingIds', isSelected ? [...otherIds, bookingId] : otherIds);
  }

  return (
    <Sheet
      title={`Clashes with ${formatCount(clashes.length, 'booking')}`}
      subtitle="Your block is saved. Bookings stay unless you cancel them."
      isDirty={Boolean(form.formState.dirtyFields.reason)}
      error={errorMessage}
      action={{
        label: 'Cancel these too',
        variant: 'danger',
        loading: isSubmitting,
        disabled: isOffline || selectedIds.length === 0,
        onPress: submitForm,
      }}
      cancelLabel="Keep bookings"
      onClose={onClose}
    >
      <Stack gap="sm">
        {clashes.map((booking) => (
          <CheckboxRow
            key={booking.id}
            label={booking.learner.name}
            description={describeClash(block, booking)}
            value={selectedIds.includes(booking.id)}
            onChange={(isSelected) => setSelected(booking.id, isSelected)}
          />
        ))}
      </Stack>
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="For example, I’m unwell"
        hint="Learners see this, and get package hours back."
        returnKeyType="done"
      />
    </Sheet>
  );
}

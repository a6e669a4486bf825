import type { Place } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useApiMutation } from '@/api/use-api-mutation';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useToast } from '@/ui/ToastProvider';

interface DeletePlaceSheetProps {
  place: Place;
  onClose: () => void;
}

export function DeletePlaceSheet({ place, onClose }: DeletePlaceSheetProps): ReactNode {
  const toast = useToast();
  const deletePlace = useApiMutation('deletePlace', {
    onSuccess: () => {
      toast.showSuccess(`${place.label} deleted`);
      onClose();
    },
  });

  return (
    <ConfirmSheet
      destructive
      title={`Delete ${place.label}?`}
      message="Lessons you’ve already requested or booked keep this pickup address."
      confirmLabel="Delete place"
      cancelLabel="Keep it"
      loading={deletePlace.isPending}
      error={deletePlace.error && getErrorMessage(deletePlace.error)}
      onConfirm={() => deletePlace.mutate({ params: { id: place.id } })}
      onClose={onClose}
    />
  );
}

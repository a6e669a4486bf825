import { placeBodySchema, type Place } from '@kerbside/core';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { usePlaces } from '@/api/places';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { FormCheckbox } from '@/ui/form/FormCheckbox';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/ToastProvider';

import { PlaceFields } from './PlaceFields';

const EMPTY_PLACE = { postcode: '', address: '', label: '', townId: null, isDefault: false };

interface PlaceFormSheetProps {
  /** The place to edit. Without it the sheet adds one. */
  place?: Place;
  onSaved?: (place: Place) => void;
  onClose: () => void;
}

export function PlaceFormSheet({ place, onSaved, onClose }: PlaceFormSheetProps): ReactNode {
  const toast = useToast();
  const isFirstPlace = usePlaces().data?.length === 0;
  const createPlace = useApiMutation('createPlace');
  const updatePlace = useApiMutation('updatePlace');
  const form = useZodForm(placeBodySchema, place ?? EMPTY_PLACE);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    const savedPlace = place
      ? await updatePlace.mutateAsync({ params: { id: place.id }, body })
      : await createPlace.mutateAsync({ body });
    toast.showSuccess(`${savedPlace.label} saved`);
    onSaved?.(savedPlace);
    onClose();
  });

  return (
    <Sheet
      title={place ? 'Edit place' : 'Add a place'}
      subtitle="Where your instructor picks you up."
      isDirty={form.formState.isDirty}
      error={errorMessage}
      action={{ label: 'Save place', loading: isSubmitting, onPress: submitForm }}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PlaceFields townName={place?.town} />
      </FormProvider>
      {!place?.isDefault && (
        <FormCheckbox
          form={form}
          name="isDefault"
          label="Set as default"
          description={
            isFirstPlace
              ? 'While it’s your only place, it’s the default either way.'
              : 'Search and booking start from here.'
          }
        />
      )}
    </Sheet>
  );
}

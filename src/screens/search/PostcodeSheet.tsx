import { postcodeParamsSchema, type Town } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { usePostcodeLookup } from '@/api/places';
import { useFormSubmit } from '@/api/use-form-submit';
import { PostcodeField } from '@/screens/places/PostcodeField';
import { useFormField } from '@/ui/form/use-form-field';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Sheet } from '@/ui/Sheet';

import { createPostcodeOrigin, type SearchOrigin } from './search-origin';

interface PostcodeSheetProps {
  onSelect: (origin: SearchOrigin) => void;
  onClose: () => void;
}

export function PostcodeSheet({ onSelect, onClose }: PostcodeSheetProps): ReactNode {
  const form = useZodForm(postcodeParamsSchema, { postcode: '' });
  const { registerInput, ...field } = useFormField({ form, name: 'postcode' });
  const lookup = usePostcodeLookup(field.value);
  const [town, setTown] = useState<Town | null>(null);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ postcode }) => {
    const location = town
      ? { postcode, town: town.name, lat: town.lat, lng: town.lng, approximate: true }
      : (lookup.data ?? (await lookup.refetch({ throwOnError: true })).data);
    if (location) onSelect(createPostcodeOrigin(location));
  });

  return (
    <Sheet
      title="Search from a postcode"
      error={errorMessage}
      action={{ label: 'Search here', loading: isSubmitting, onPress: submitForm }}
      onClose={onClose}
    >
      <PostcodeField
        {...field}
        ref={registerInput}
        townId={town?.townId}
        onTownChange={(_townId, selectedTown) => setTown(selectedTown)}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

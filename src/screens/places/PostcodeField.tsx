import type { PostcodeLocation, Town } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { isRefusal } from '@/api/api-error';
import { usePostcodeLookup } from '@/api/places';
import { IconLine } from '@/ui/IconLine';
import { PickerField } from '@/ui/PickerField';
import { Spinner } from '@/ui/Spinner';
import { Stack } from '@/ui/Stack';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { TownSheet } from './TownSheet';

interface PostcodeFieldProps extends Pick<
  TextFieldProps,
  'hint' | 'error' | 'submitCount' | 'onSubmitEditing' | 'ref'
> {
  label?: string;
  value: string;
  onChange: (text: string) => void;
  townId: string | null | undefined;
  /** The name of a `townId` that was saved earlier. */
  townName?: string | null;
  onTownChange: (townId: string | null, town: Town | null) => void;
}

/** Looks a postcode up as it is typed, and asks for the nearest town if its outcode is unknown. */
export function PostcodeField({
  label = 'Postcode',
  value,
  onChange,
  error,
  townId,
  townName,
  onTownChange,
  ...fieldProps
}: PostcodeFieldProps): ReactNode {
  const lookup = usePostcodeLookup(value);
  const [selectedTown, setSelectedTown] = useState<Town | null>(null);
  const [isChoosingTown, setIsChoosingTown] = useState(false);
  const needsTown = isRefusal(lookup.error, 'not_found');

  function handleChangeText(text: string): void {
    if (townId) onTownChange(null, null);
    onChange(text);
  }

  function handleSelectTown(town: Town): void {
    setSelectedTown(town);
    setIsChoosingTown(false);
    onTownChange(town.townId, town);
  }

  return (
    <Stack gap="sm">
      <TextField
        {...fieldProps}
        label={label}
        value={value}
        onChangeText={handleChangeText}
        error={needsTown ? undefined : error}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        trailing={lookup.isLoading && <Spinner label="Looking up" />}
      />
      {lookup.data && <LookupResult location={lookup.data} />}
      {needsTown && (
        <PickerField
          label="Nearest town"
          value={townId && (selectedTown?.name ?? townName ?? 'Town chosen')}
          placeholder="Choose a town"
          hint="That postcode isn’t on our map. Check it, or choose a town and distances will be approximate."
          error={townId ? undefined : error}
          onPress={() => setIsChoosingTown(true)}
        />
      )}
      {isChoosingTown && (
        <TownSheet onSelect={handleSelectTown} onClose={() => setIsChoosingTown(false)} />
      )}
    </Stack>
  );
}

function LookupResult({ location }: { location: PostcodeLocation }): ReactNode {
  return (
    <Stack aria-live="polite">
      {location.approximate ? (
        <IconLine icon="locate-outline" variant="meta" tone="warning">
          Approximate: near {location.town}. We know the area, but not this exact postcode.
        </IconLine>
      ) : (
        <IconLine icon="checkmark-circle" variant="metaStrong" tone="success">
          {location.postcode} · near {location.town}
        </IconLine>
      )}
    </Stack>
  );
}

import type { placeBodySchema } from '@kerbside/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { Chip } from '@/ui/Chip';
import { FormTextField } from '@/ui/form/FormTextField';
import { useFormField } from '@/ui/form/use-form-field';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';

import { PLACE_SHORTCUTS } from './place-shortcuts';
import { PostcodeField } from './PostcodeField';

/** The inputs of a pickup place, bound to the enclosing `FormProvider`. */
export function PlaceFields({ townName }: { townName?: string }): ReactNode {
  const form = useFormContext<z.input<typeof placeBodySchema>>();
  const label = useWatch({ control: form.control, name: 'label' });
  const townId = useFormField({ form, name: 'townId' });
  const { registerInput, ...postcode } = useFormField({ form, name: 'postcode' });

  return (
    <>
      <PostcodeField
        {...postcode}
        ref={registerInput}
        error={postcode.error ?? townId.error}
        townId={townId.value}
        townName={townName}
        onTownChange={townId.onChange}
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        form={form}
        name="address"
        label="Address"
        placeholder="House number and street"
        hint="An instructor sees this only after accepting your lesson."
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <Stack gap="xs">
        <FormTextField
          form={form}
          name="label"
          label="Label"
          placeholder="Type one, or pick below"
        />
        <Row wrap>
          {PLACE_SHORTCUTS.map((shortcut) => (
            <Chip
              key={shortcut.label}
              {...shortcut}
              role="button"
              selected={shortcut.label === label}
              onPress={() =>
                form.setValue('label', shortcut.label, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
      </Stack>
    </>
  );
}

import type { learnerDetailsSchema } from '@kerbside/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormChoice } from '@/ui/form/FormChoice';
import { FormTextField } from '@/ui/form/FormTextField';
import { Notice } from '@/ui/Notice';

const LICENCE_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'Not yet' },
];

/** The inputs of a learner's personal details, bound to the enclosing `FormProvider`. */
export function PersonalFields(): ReactNode {
  const form = useFormContext<z.input<typeof learnerDetailsSchema>>();
  const hasProvisionalLicence = useWatch({ control: form.control, name: 'hasProvisionalLicence' });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        form={form}
        name="phone"
        label="Phone number"
        hint="Shared with an instructor only while you have a lesson booked."
        inputMode="tel"
        autoComplete="tel"
      />
      <FormChoice
        form={form}
        name="hasProvisionalLicence"
        label="Do you have a provisional licence?"
        variant="segments"
        options={LICENCE_OPTIONS}
      />
      {hasProvisionalLicence === false && (
        <Notice
          tone="warning"
          message="You can look and book now, but you’ll need one before you drive. Apply on GOV.UK."
        />
      )}
    </>
  );
}

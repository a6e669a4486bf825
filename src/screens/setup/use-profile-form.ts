import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { ProfileDraft } from '@/api/instructor-profile';
import { useZodForm } from '@/ui/form/use-zod-form';

export type DraftForm<Values extends FieldValues> = UseFormReturn<Values, unknown, ProfileDraft>;

/** Follows `savedValues` until edited, because a cached profile may predate another device's save. */
export function useProfileForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  savedValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const form = useZodForm(schema, savedValues);
  const { isDirty } = form.formState;
  const savedValuesHash = hashKey([savedValues]);
  const resetUnlessDirty = useEffectEvent(() => {
    if (!isDirty) form.reset(savedValues, { keepFieldsRef: true });
  });
  useEffect(() => resetUnlessDirty(), [savedValuesHash]);
  return form;
}

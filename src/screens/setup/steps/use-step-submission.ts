import { listUnmetRequirements, type InstructorProfile, type SetupStep } from '@kerbside/core';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSaveProfileDraft, type ProfileDraft } from '@/api/instructor-profile';
import { getServerNow } from '@/api/server-clock';
import { useFormSubmit } from '@/api/use-form-submit';
import type { DraftForm } from '@/screens/setup/use-profile-form';

interface StepSubmissionOptions<Values extends FieldValues> {
  form: DraftForm<Values>;
  profile: InstructorProfile;
  /** The step whose required fields must be filled. Omit it to save a half-filled form. */
  requiredStep?: SetupStep;
  onSaved: (profile: InstructorProfile) => void;
}

export function useStepSubmission<Values extends FieldValues>({
  form,
  profile,
  requiredStep,
  onSaved,
}: StepSubmissionOptions<Values>): ReturnType<typeof useFormSubmit> {
  const saveDraft = useSaveProfileDraft();

  function validateRequirements(draft: ProfileDraft): boolean {
    const unmetRequirements = listUnmetRequirements({ ...profile, ...draft }, getServerNow())
      .filter(({ step }) => step === requiredStep)
      // A verified instructor may clear their hours to leave search for a while.
      .filter(({ field }) => field !== 'rules' || profile.verifyStatus !== 'verified');
    unmetRequirements.forEach(({ field, message }, index) => {
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
    return unmetRequirements.length === 0;
  }

  return useFormSubmit(form, async (draft) => {
    if (!validateRequirements(draft)) return;
    Keyboard.dismiss();
    const savedProfile = await saveDraft(draft);
    form.reset(form.getValues(), { keepFieldsRef: true });
    onSaved(savedProfile);
  });
}

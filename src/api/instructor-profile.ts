import { updateInstructorBodySchema, type InstructorProfile, type User } from '@kerbside/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';

/** The output of a setup form. A blank field is null. */
export type ProfileDraft = Partial<InstructorProfile & Pick<User, 'phone'>>;

/** The server cannot clear any other field, so there a blank leaves the saved value. */
const CLEARABLE_FIELDS = ['sponsorSchool', 'photoUrl', 'townId'];

export function useInstructorProfile(): UseQueryResult<InstructorProfile> {
  return useApiQuery('getInstructorProfile', {});
}

/** Returns a function that saves a draft through the routes that own its fields. */
export function useSaveProfileDraft(): (draft: ProfileDraft) => Promise<InstructorProfile> {
  const updateMe = useApiMutation('updateMe');
  const setAvailability = useApiMutation('setAvailability');
  const updateProfile = useApiMutation('updateInstructorProfile');

  return async ({ phone, rules, ...fields }) => {
    if (phone !== undefined) await updateMe.mutateAsync({ body: { phone } });
    if (rules !== undefined) await setAvailability.mutateAsync({ body: { rules } });
    const entries = Object.entries(fields).filter(
      ([name, value]) => value !== null || CLEARABLE_FIELDS.includes(name),
    );
    return updateProfile.mutateAsync({
      body: updateInstructorBodySchema.parse(Object.fromEntries(entries)),
    });
  };
}

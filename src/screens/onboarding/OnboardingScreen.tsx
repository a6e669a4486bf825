import { learnerDetailsSchema, placeBodySchema } from '@kerbside/core';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { usePlaces } from '@/api/places';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useSession, useUser } from '@/auth/session-context';
import { PromptLink } from '@/screens/auth/PromptLink';
import { PlaceFields } from '@/screens/places/PlaceFields';
import { Divider } from '@/ui/Divider';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { PersonalFields } from './PersonalFields';

const onboardingSchema = learnerDetailsSchema.extend(placeBodySchema.shape);

export function OnboardingScreen(): ReactNode {
  const { email } = useUser();
  const { signOut } = useSession();
  const places = usePlaces();
  const createPlace = useApiMutation('createPlace');
  const updatePlace = useApiMutation('updatePlace');
  const updateMe = useApiMutation('updateMe');
  const form = useZodForm(onboardingSchema, {
    name: '',
    phone: '',
    postcode: '',
    address: '',
    label: 'Home',
    townId: null,
  });
  // An earlier attempt may have saved the place and then failed.
  const savedPlace = createPlace.data ?? places.data?.[0];

  const submission = useFormSubmit(
    form,
    async ({ name, phone, hasProvisionalLicence, ...place }) => {
      if (savedPlace) await updatePlace.mutateAsync({ params: { id: savedPlace.id }, body: place });
      else await createPlace.mutateAsync({ body: place });
      // Saved last, because the route guard leaves onboarding as soon as the user has a name.
      await updateMe.mutateAsync({ body: { name, phone, hasProvisionalLicence } });
    },
  );

  return (
    <Screen
      narrow
      title="About you"
      subtitle="One step, then see who teaches nearby"
      gap="lg"
      footer={<SubmitButton label="Find instructors" submission={submission} />}
    >
      <FormProvider {...form}>
        <PersonalFields />
        <Divider />
        <SectionHeader title="Where should lessons start?" />
        <PlaceFields />
      </FormProvider>
      <PromptLink prompt={`Not ${email}?`} label="Sign out" onPress={signOut} />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api/api-error';
import { useInstructor } from '@/api/instructors';
import { usePackages } from '@/api/packages';
import { usePlaces } from '@/api/places';
import { QueryFallback } from '@/components/QueryFallback';
import { useGoBack } from '@/navigation/use-go-back';
import { InstructorUnavailable } from '@/screens/instructor/InstructorUnavailable';
import { SlotPickerSkeleton } from '@/screens/slots/SlotPickerSkeleton';
import { Screen } from '@/ui/Screen';

import { bookingPrefillSchema } from './booking-href';
import { BOOKING_TITLE, BookingForm } from './BookingForm';
import { useSlotsByDuration } from './use-slots-by-duration';

export function BookingScreen(): ReactNode {
  const params = useLocalSearchParams<{ instructorId: string }>();
  const { instructorId } = params;
  const goBack = useGoBack('/learner/search');
  const instructor = useInstructor(instructorId);
  const places = usePlaces();
  const packages = usePackages();
  const slots = useSlotsByDuration(instructorId);

  const isUnavailable = isRecordMissing(instructor.error);
  if (isUnavailable || !instructor.data || !places.data || !packages.data) {
    const error = instructor.error ?? places.error ?? packages.error;
    return (
      <Screen title={BOOKING_TITLE} onBack={goBack}>
        {isUnavailable ? (
          <InstructorUnavailable />
        ) : (
          <QueryFallback query={{ error }} skeleton={<SlotPickerSkeleton />} />
        )}
      </Screen>
    );
  }

  return (
    <BookingForm
      // A link can change the params of a mounted screen, which starts a new draft.
      key={JSON.stringify(params)}
      instructor={instructor.data}
      places={places.data}
      packages={packages.data.filter((item) => item.instructorId === instructorId)}
      slots={slots}
      prefill={bookingPrefillSchema.parse(params)}
      onBack={goBack}
    />
  );
}

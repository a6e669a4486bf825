import { getFirstName } from '@kerbside/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api/api-error';
import { useCachedSearchResult, useInstructor, useSlots } from '@/api/instructors';
import { useIsOffline } from '@/api/reachability';
import { useReviews } from '@/api/reviews';
import { QueryFallback } from '@/components/QueryFallback';
import { useGoBack } from '@/navigation/use-go-back';
import {
  bookingPrefillSchema,
  getBookingHref,
  type BookingPrefill,
} from '@/screens/booking/booking-href';
import { FORTNIGHT_DAY_COUNT } from '@/screens/slots/slot-calendar';
import { SlotPicker } from '@/screens/slots/SlotPicker';
import { SlotPickerSkeleton } from '@/screens/slots/SlotPickerSkeleton';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { InstructorUnavailable } from './InstructorUnavailable';
import { LatestReviews } from './LatestReviews';
import { PricesCard } from './PricesCard';
import { ProfileHeader } from './ProfileHeader';

export function InstructorScreen(): ReactNode {
  const { id, ...prefillParams } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/learner/search');
  const isOffline = useIsOffline();
  const profile = useInstructor(id);
  const searchResult = useCachedSearchResult(id);
  // `days` counts from now, and the 14 days on screen start tomorrow.
  const slots = useSlots({ instructorId: id, durationMin: 60, days: FORTNIGHT_DAY_COUNT + 1 });
  const reviews = useReviews(id);

  const queries = [profile, slots, reviews];
  const instructor = profile.data ?? searchResult;
  const isUnavailable = isRecordMissing(profile.error);
  if (isUnavailable || !instructor) {
    return (
      <Screen title="Instructor" onBack={goBack}>
        {isUnavailable ? <InstructorUnavailable /> : <QueryFallback query={profile} />}
      </Screen>
    );
  }

  const missingQueries = queries.filter((query) => query.data === undefined);
  const missingQuery = missingQueries.find((query) => query.error) ?? missingQueries[0];

  function openBookingForm(choices: BookingPrefill = {}): void {
    router.navigate(
      getBookingHref(id, { ...bookingPrefillSchema.parse(prefillParams), ...choices }),
    );
  }

  return (
    <Screen
      gap="lg"
      onBack={goBack}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
      footer={
        <>
          {isOffline && (
            <Text variant="meta" tone="muted" align="center">
              Reconnect to book with {getFirstName(instructor.name)}.
            </Text>
          )}
          <Button label="Book a lesson" disabled={isOffline} onPress={openBookingForm} />
        </>
      }
    >
      <ProfileHeader instructor={instructor} />
      <PricesCard
        pricePerHourPence={instructor.pricePerHourPence}
        packagePrices={profile.data?.packagePrices}
        onSelectPackage={(packageHours) => openBookingForm({ packageHours })}
      />
      {slots.data && (
        <SlotPicker
          range="fortnight"
          title={`Next ${FORTNIGHT_DAY_COUNT} days`}
          detail="1 hour lessons"
          starts={slots.data}
          onChange={(startAt) => openBookingForm({ startAt })}
        />
      )}
      {missingQuery && isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="The rest of this profile will load when you’re back online."
        />
      )}
      {missingQuery && !isOffline && (
        <QueryFallback query={missingQuery} skeleton={<SlotPickerSkeleton />} />
      )}
      {profile.data && reviews.data && (
        <LatestReviews instructor={profile.data} reviews={reviews.data} />
      )}
    </Screen>
  );
}

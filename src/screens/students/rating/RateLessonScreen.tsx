import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api/api-error';
import { useBooking } from '@/api/bookings';
import { useStudent } from '@/api/progress';
import { QueryFallback } from '@/components/QueryFallback';
import { useGoBack } from '@/navigation/use-go-back';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { RateLessonForm } from './RateLessonForm';

export function RateLessonScreen(): ReactNode {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useBooking(bookingId);
  const booking = bookingQuery.data;
  const studentQuery = useStudent(booking?.learnerId);
  const goBack = useGoBack('/instructor/dashboard');
  const error = bookingQuery.error ?? studentQuery.error;
  const isRateable = !isRecordMissing(error) && (!booking || booking.status === 'completed');

  if (isRateable && booking && studentQuery.data) {
    return <RateLessonForm booking={booking} student={studentQuery.data} onDone={goBack} />;
  }
  return (
    <Screen narrow title="Rate skills" onBack={goBack}>
      {isRateable ? (
        <QueryFallback query={{ error }} />
      ) : (
        <EmptyState
          icon="car-outline"
          tone="warning"
          title="Nothing to rate"
          message="You can rate a current student’s lesson once it’s marked completed."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

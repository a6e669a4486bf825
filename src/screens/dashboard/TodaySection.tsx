import {
  formatDate,
  isBookingLive,
  toBookingState,
  toInstant,
  toLondonDate,
  type Booking,
  type Dashboard,
  type Instant,
} from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getLessonBadge } from '@/screens/lesson/lesson-status';
import { formatDaysUntil } from '@/screens/lesson/lesson-text';
import { SectionHeader } from '@/ui/SectionHeader';

import { EmptySectionCard } from './EmptySectionCard';
import { ScheduleRow } from './ScheduleRow';

export function TodaySection({
  dashboard,
  now,
}: {
  dashboard: Dashboard;
  now: Instant;
}): ReactNode {
  const { today, nextLesson } = dashboard;
  const remainingLessons = today.filter((booking) => isBookingLive(toBookingState(booking), now));
  const nextToday = remainingLessons.find(({ startAt }) => toInstant(startAt) > now);

  function getCaption(booking: Booking): string | null {
    if (toInstant(booking.startAt) > now) return booking === nextToday ? 'Next' : null;
    return getLessonBadge({ booking, viewer: 'instructor', now }).label;
  }

  return (
    <>
      <SectionHeader title="Today" />
      {today.map((booking) => (
        <ScheduleRow
          key={booking.id}
          booking={booking}
          caption={getCaption(booking)}
          isFinished={!remainingLessons.includes(booking)}
        />
      ))}
      {today.length === 0 && (
        <EmptySectionCard
          icon="cafe-outline"
          label="No lessons today"
          description="See the rest of the week in your diary."
          onPress={() => router.navigate('/instructor/diary')}
        />
      )}
      {remainingLessons.length === 0 && nextLesson && (
        <>
          <SectionHeader
            title="Next lesson"
            detail={formatDate(toLondonDate(nextLesson.startAt), 'long')}
          />
          <ScheduleRow booking={nextLesson} caption={formatDaysUntil(nextLesson.startAt, now)} />
        </>
      )}
    </>
  );
}

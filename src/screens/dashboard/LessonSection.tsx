import type { Booking, Instant } from '@kerbside/core';
import type { ReactNode } from 'react';

import type { LessonAction } from '@/screens/lesson/actions/action-buttons';
import { LessonActions } from '@/screens/lesson/actions/LessonActions';
import type { LessonView } from '@/screens/lesson/lesson-status';
import { LessonCard } from '@/screens/lesson/LessonCard';
import { SectionHeader } from '@/ui/SectionHeader';

interface LessonSectionProps {
  title: string;
  bookings: readonly Booking[];
  actions?: readonly LessonAction[];
  now: Instant;
}

/** Renders nothing without `bookings`. The count shows only when there is something to do. */
export function LessonSection({ title, bookings, actions, now }: LessonSectionProps): ReactNode {
  if (bookings.length === 0) return null;
  const views = bookings.map((booking): LessonView => ({ booking, viewer: 'instructor', now }));
  return (
    <>
      <SectionHeader title={title} count={actions && bookings.length} />
      {views.map((view) => (
        <LessonCard key={view.booking.id} view={view}>
          {actions && <LessonActions view={view} actions={actions} />}
        </LessonCard>
      ))}
    </>
  );
}

import { getFirstName, type Booking, type LessonTab } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import { getBookAgainHref } from '@/screens/booking/booking-href';
import { openSearch } from '@/screens/lesson/actions/action-navigation';
import type { ButtonProps } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

interface EmptyTabProps {
  tab: LessonTab;
  hasOpenRequests: boolean;
  hasUpcomingLessons: boolean;
  latestCompleted: Booking | undefined;
  onSelectTab: (tab: LessonTab) => void;
}

const SEARCH_ACTION: ButtonProps = { label: 'Find an instructor', onPress: openSearch };

const CONTENT_BY_TAB = {
  upcoming: {
    icon: 'calendar-outline',
    title: 'No lessons coming up',
    message: 'A lesson appears here as soon as your instructor accepts it.',
  },
  requests: {
    icon: 'hourglass-outline',
    title: 'No requests waiting',
    message: 'Ask for a lesson and follow the answer here. Instructors have up to 24 hours.',
  },
  past: {
    icon: 'car-outline',
    title: 'No past lessons yet',
    message: 'Every lesson you take is kept here, with your total hours at the wheel.',
  },
} as const;

export function EmptyTab({
  tab,
  hasOpenRequests,
  hasUpcomingLessons,
  latestCompleted,
  onSelectTab,
}: EmptyTabProps): ReactNode {
  const isOffline = useIsOffline();
  const content = CONTENT_BY_TAB[tab];

  if (tab === 'upcoming' && hasOpenRequests) {
    return (
      <EmptyState
        {...content}
        action={{ label: 'See your requests', onPress: () => onSelectTab('requests') }}
      />
    );
  }
  if (tab !== 'upcoming' && hasUpcomingLessons) {
    return (
      <EmptyState
        {...content}
        action={{ label: 'See upcoming lessons', onPress: () => onSelectTab('upcoming') }}
      />
    );
  }
  if (!latestCompleted) return <EmptyState {...content} action={SEARCH_ACTION} />;
  return (
    <EmptyState
      {...content}
      action={{
        label: `Book again with ${getFirstName(latestCompleted.instructor.name)}`,
        disabled: isOffline,
        onPress: () => router.push(getBookAgainHref(latestCompleted)),
      }}
      secondaryAction={SEARCH_ACTION}
    />
  );
}

import type { LessonTab } from '@kerbside/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBookings } from '@/api/bookings';
import { usePackages } from '@/api/packages';
import { useProgress } from '@/api/progress';
import { useServerNow } from '@/api/server-clock';
import { loadNextPage } from '@/api/use-api-query';
import { NextPageFooter } from '@/components/NextPageFooter';
import { QueryFallback } from '@/components/QueryFallback';
import { UnconfirmedEmailNotice } from '@/screens/auth/UnconfirmedEmailNotice';
import { LessonActionsProvider } from '@/screens/lesson/actions/LessonActionsProvider';
import { getOpenProposal, RULE_REFRESH_INTERVAL_MS } from '@/screens/lesson/lesson-status';
import { isPackageCurrent, isPackageVisible } from '@/screens/packages/package-visibility';
import { PackageCard } from '@/screens/packages/PackageCard';
import { ListScreen } from '@/ui/ListScreen';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';

import { EmptyTab } from './EmptyTab';
import { HistoryTotals } from './HistoryTotals';
import { LearnerLessonCard } from './LearnerLessonCard';
import {
  buildListItems,
  findLatestCompleted,
  groupBookingsByTab,
  shouldPromptReview,
} from './lesson-lists';
import { ReviewPrompt } from './ReviewPrompt';

function useSelectedTab(): LessonTab {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return tab === 'requests' || tab === 'past' ? tab : 'upcoming';
}

function selectTab(tab: LessonTab): void {
  router.setParams({ tab });
}

function listTabOptions(openRequestCount: number): { value: LessonTab; label: string }[] {
  return [
    { value: 'upcoming', label: 'Upcoming' },
    {
      value: 'requests',
      label: openRequestCount > 0 ? `Requests · ${openRequestCount}` : 'Requests',
    },
    { value: 'past', label: 'Past' },
  ];
}

export function LessonsScreen(): ReactNode {
  const tab = useSelectedTab();
  const now = useServerNow(RULE_REFRESH_INTERVAL_MS);
  const bookings = useBookings();
  const packages = usePackages();
  const progress = useProgress();

  const isPast = tab === 'past';
  const bookingsByTab = groupBookingsByTab(bookings.data ?? [], now);
  const items = buildListItems(bookingsByTab[tab], tab);
  const openRequestCount = bookingsByTab.requests.filter((booking) =>
    getOpenProposal(booking, now),
  ).length;
  const latestCompleted = findLatestCompleted(bookingsByTab.past);
  const visiblePackages = packages.data?.filter(isPackageVisible) ?? [];
  const finishedPackages = visiblePackages.filter(
    (lessonPackage) => !isPackageCurrent(lessonPackage),
  );

  const listHeader = (
    <>
      {visiblePackages.filter(isPackageCurrent).map((lessonPackage) => (
        <PackageCard
          key={lessonPackage.id}
          lessonPackage={lessonPackage}
          viewer="learner"
          onPackageClosed={() => selectTab('past')}
        />
      ))}
      <Segments
        label="Lesson lists"
        options={listTabOptions(openRequestCount)}
        value={tab}
        onChange={selectTab}
      />
      {tab === 'upcoming' && latestCompleted && shouldPromptReview(latestCompleted, now) && (
        <ReviewPrompt booking={latestCompleted} now={now} />
      )}
      {tab === 'requests' && items.length > 0 && (
        <UnconfirmedEmailNotice message="Email is how you hear the answer while Kerbside is closed." />
      )}
      {isPast && progress.data && <HistoryTotals lessons={progress.data.lessons} />}
      {isPast &&
        finishedPackages.map((lessonPackage) => (
          <PackageCard key={lessonPackage.id} lessonPackage={lessonPackage} viewer="learner" />
        ))}
    </>
  );

  return (
    <LessonActionsProvider viewer="learner" layoutKey={items.map(({ key }) => key).join()}>
      <ListScreen
        title="My lessons"
        onRefresh={() => Promise.all([bookings.refetch(), packages.refetch(), progress.refetch()])}
        listHeader={listHeader}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'lesson' ? (
            <LearnerLessonCard booking={item.booking} now={now} />
          ) : (
            <Text variant="overline" tone="muted" headingLevel={2}>
              {item.title}
            </Text>
          )
        }
        onEndReached={isPast ? () => loadNextPage(bookings) : undefined}
        listFooter={isPast && <NextPageFooter list={bookings} />}
        empty={
          bookings.data ? (
            <EmptyTab
              tab={tab}
              hasOpenRequests={openRequestCount > 0}
              hasUpcomingLessons={bookingsByTab.upcoming.length > 0}
              latestCompleted={latestCompleted}
              onSelectTab={selectTab}
            />
          ) : (
            <QueryFallback query={bookings} />
          )
        }
      />
    </LessonActionsProvider>
  );
}

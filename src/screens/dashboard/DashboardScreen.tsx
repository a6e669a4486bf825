import { listDashboardBookings } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useDashboard } from '@/api/dashboard';
import { useServerNow } from '@/api/server-clock';
import { QueryFallback } from '@/components/QueryFallback';
import { LessonActionsProvider } from '@/screens/lesson/actions/LessonActionsProvider';
import { RULE_REFRESH_INTERVAL_MS } from '@/screens/lesson/lesson-status';
import { VerificationStatusCard } from '@/screens/setup/VerificationStatusCard';
import { Screen } from '@/ui/Screen';

import { formatDaySummary, getCurrentDashboard } from './dashboard-view';
import { LessonSection } from './LessonSection';
import { PushPermissionCard } from './PushPermissionCard';
import { RequestsSection } from './RequestsSection';
import { TodaySection } from './TodaySection';

export function DashboardScreen(): ReactNode {
  const now = useServerNow(RULE_REFRESH_INTERVAL_MS);
  const query = useDashboard();
  const dashboard = query.data && getCurrentDashboard(query.data, now);
  const bookings = dashboard ? listDashboardBookings(dashboard) : [];
  const layoutKey = bookings.map(({ id, status, startAt }) => [id, status, startAt]).join();

  return (
    <LessonActionsProvider viewer="instructor" layoutKey={layoutKey}>
      <Screen
        title="Dashboard"
        subtitle={formatDaySummary(dashboard?.today ?? [], now)}
        onRefresh={query.refetch}
      >
        <VerificationStatusCard />
        <PushPermissionCard />
        {dashboard ? (
          <>
            <RequestsSection dashboard={dashboard} now={now} />
            <TodaySection dashboard={dashboard} now={now} />
            <LessonSection title="Cancellations" bookings={dashboard.cancelled} now={now} />
            <LessonSection
              title="To mark"
              bookings={dashboard.toMark}
              actions={['no-show', 'complete']}
              now={now}
            />
            <LessonSection
              title="Waiting for learners"
              bookings={dashboard.awaitingLearner}
              now={now}
            />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    </LessonActionsProvider>
  );
}

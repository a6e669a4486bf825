import {
  getEffectiveVerifyStatus,
  listDashboardBookings,
  type Dashboard,
  type Instant,
} from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useInstructorProfile } from '@/api/instructor-profile';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';

import { EmptySectionCard } from './EmptySectionCard';
import { RequestCard } from './RequestCard';

const EMPTY_TITLE = 'No requests waiting';
const EMPTY_MESSAGE = 'They appear here the moment a learner asks.';

/** The illustrated form would push other sections off the screen, so it needs an empty dashboard. */
function NoRequests({ dashboard, now }: { dashboard: Dashboard; now: Instant }): ReactNode {
  const { data: profile } = useInstructorProfile();
  if (profile && getEffectiveVerifyStatus(profile, now) !== 'verified') {
    return (
      <EmptySectionCard
        icon="notifications-outline"
        label={EMPTY_TITLE}
        description="Learners can ask once your badge is verified."
      />
    );
  }
  if (listDashboardBookings(dashboard).length > 0) {
    return (
      <EmptySectionCard
        icon="checkmark-done-outline"
        tone="success"
        label={EMPTY_TITLE}
        description={EMPTY_MESSAGE}
      />
    );
  }
  return (
    <Card>
      <EmptyState
        icon="notifications-outline"
        title={EMPTY_TITLE}
        message={`${EMPTY_MESSAGE} The more hours you offer, the more times they can choose from.`}
        action={{
          label: 'Edit weekly hours',
          variant: 'secondary',
          onPress: () => router.push('/instructor/hours'),
        }}
      />
    </Card>
  );
}

export function RequestsSection({
  dashboard,
  now,
}: {
  dashboard: Dashboard;
  now: Instant;
}): ReactNode {
  const { requests } = dashboard;
  return (
    <>
      <SectionHeader title="Requests" count={requests.length} />
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} now={now} />
      ))}
      {requests.length === 0 && <NoRequests dashboard={dashboard} now={now} />}
    </>
  );
}

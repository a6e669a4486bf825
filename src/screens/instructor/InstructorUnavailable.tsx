import { INSTRUCTOR_UNAVAILABLE_MESSAGE } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/EmptyState';

export function InstructorUnavailable(): ReactNode {
  return (
    <EmptyState
      tone="warning"
      icon="car"
      title={INSTRUCTOR_UNAVAILABLE_MESSAGE}
      message="Other approved instructors may cover your area."
      action={{
        label: 'Find another instructor',
        onPress: () => router.dismissTo('/learner/search'),
      }}
    />
  );
}

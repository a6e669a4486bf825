import type { ReactNode } from 'react';

import { useUser } from '@/auth/session-context';
import { Notice } from '@/ui/Notice';

interface LearnerNoticesProps {
  hasPlace: boolean;
  onAddPlace: () => void;
}

/** What the learner's account lacks for a lesson. */
export function LearnerNotices({ hasPlace, onAddPlace }: LearnerNoticesProps): ReactNode {
  const { hasProvisionalLicence } = useUser();
  return (
    <>
      {!hasPlace && (
        <Notice
          icon="location-outline"
          title="Where should you be picked up?"
          message="You need a pickup place to request a lesson."
          action={{ label: 'Add a pickup place', onPress: onAddPlace }}
        />
      )}
      {hasProvisionalLicence === false && (
        <Notice
          tone="warning"
          icon="card-outline"
          title="You’ll need a provisional licence"
          message="You can book now, but you can’t drive without one."
        />
      )}
    </>
  );
}

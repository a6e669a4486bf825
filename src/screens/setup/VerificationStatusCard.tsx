import { listVerificationIssues, MINUTE_MS } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useInstructorProfile } from '@/api/instructor-profile';
import { useServerNow } from '@/api/server-clock';
import { UnconfirmedEmailNotice } from '@/screens/auth/UnconfirmedEmailNotice';
import { Notice } from '@/ui/Notice';

import { SetupProgressCard } from './SetupProgressCard';
import { getVerificationNotice } from './verification-notices';

/** Explains whatever keeps requests from reaching the instructor. Renders nothing if all is well. */
export function VerificationStatusCard(): ReactNode {
  const now = useServerNow(MINUTE_MS);
  const { data: profile } = useInstructorProfile();
  if (!profile) return null;

  return (
    <>
      {listVerificationIssues(profile, now).map((issue) =>
        issue === 'incomplete' ? (
          <SetupProgressCard key={issue} profile={profile} now={now} />
        ) : (
          <Notice key={issue} {...getVerificationNotice(issue, profile)} />
        ),
      )}
      {profile.verifyStatus !== 'incomplete' && (
        <UnconfirmedEmailNotice message="Email is how you hear about requests while Kerbside is closed." />
      )}
    </>
  );
}

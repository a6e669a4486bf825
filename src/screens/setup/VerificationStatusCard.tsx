import { listVerificationIssues, MINUTE_MS } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { useInstructorProfile } from '@/api/instructor-profile';
import { useServerNow } from '@/api/server-clock';
import { useUser } from '@/auth/session-context';
import { ConfirmEmailSheet } from '@/screens/auth/ConfirmEmailSheet';
import { Notice } from '@/ui/Notice';

import { SetupProgressCard } from './SetupProgressCard';
import { getVerificationNotice } from './verification-notices';

/** Explains whatever keeps requests from reaching the instructor. Renders nothing if all is well. */
export function VerificationStatusCard(): ReactNode {
  const user = useUser();
  const now = useServerNow(MINUTE_MS);
  const { data: profile } = useInstructorProfile();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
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
      {!user.emailConfirmed && profile.verifyStatus !== 'incomplete' && (
        <Notice
          tone="warning"
          icon="mail-unread-outline"
          title="Your email isn’t confirmed"
          message="Email is how you hear about requests while Kerbside is closed."
          action={{ label: 'Confirm your email', onPress: () => setIsConfirmingEmail(true) }}
        />
      )}
      {isConfirmingEmail && <ConfirmEmailSheet onClose={() => setIsConfirmingEmail(false)} />}
    </>
  );
}

import {
  listUnmetRequirements,
  listVerificationIssues,
  MINUTE_MS,
  needsSubmission,
  type InstructorProfile,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useServerNow } from '@/api/server-clock';
import { useApiMutation } from '@/api/use-api-mutation';
import { useUser } from '@/auth/session-context';
import { useGoBack } from '@/navigation/use-go-back';
import { ProfileLoader } from '@/screens/setup/ProfileLoader';
import { leaveSetup } from '@/screens/setup/setup-navigation';
import { getVerificationNotice } from '@/screens/setup/verification-notices';
import { Button } from '@/ui/Button';
import { useHaptics } from '@/ui/haptics';
import { IconLine } from '@/ui/IconLine';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/ToastProvider';

import { EmailPrompt } from './EmailPrompt';
import { PublicProfilePreview } from './PublicProfilePreview';
import { StepSummaryRows } from './StepSummaryRows';

const TITLE = 'Preview';

export function PreviewScreen(): ReactNode {
  return <ProfileLoader title={TITLE}>{(profile) => <Preview profile={profile} />}</ProfileLoader>;
}

function Preview({ profile }: { profile: InstructorProfile }): ReactNode {
  const playHaptic = useHaptics();
  const user = useUser();
  const toast = useToast();
  const goBack = useGoBack();
  const now = useServerNow(MINUTE_MS);
  const [isPromptingForEmail, setIsPromptingForEmail] = useState(false);
  const submission = useApiMutation('submitInstructorProfile', {
    onSuccess: () => {
      playHaptic('success');
      if (user.emailConfirmed) {
        toast.showSuccess('Submitted for review');
        leaveSetup();
      } else {
        setIsPromptingForEmail(true);
      }
    },
  });
  if (isPromptingForEmail) return <EmailPrompt />;

  const issues = listVerificationIssues(profile, now).filter((issue) => issue !== 'incomplete');
  const unmetRequirements = listUnmetRequirements(profile, now);
  const [firstUnmet] = unmetRequirements;
  const needsCorrection =
    firstUnmet !== undefined || issues.includes('rejected') || issues.includes('renewal_rejected');
  const summaryRows = <StepSummaryRows profile={profile} unmetRequirements={unmetRequirements} />;
  const footer = needsSubmission(profile, now) && (
    <>
      {submission.error && <Notice tone="danger" message={getErrorMessage(submission.error)} />}
      {firstUnmet && (
        <IconLine icon="alert-circle-outline" variant="metaStrong" tone="warning">
          {firstUnmet.message}
        </IconLine>
      )}
      <Button
        label="Submit for review"
        loading={submission.isPending}
        disabled={firstUnmet !== undefined}
        onPress={() => submission.mutate({})}
      />
    </>
  );

  return (
    <Screen
      narrow
      gap="lg"
      title={TITLE}
      subtitle="What learners will see"
      onBack={goBack}
      footer={footer}
    >
      {issues.map((issue) => (
        <Notice key={issue} {...getVerificationNotice(issue, profile)} action={undefined} />
      ))}
      {needsCorrection && summaryRows}
      <PublicProfilePreview profile={profile} now={now} />
      {!needsCorrection && summaryRows}
    </Screen>
  );
}

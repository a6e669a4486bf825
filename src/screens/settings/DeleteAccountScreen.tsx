import {
  DELETED_USER_NAMES,
  formatCount,
  formatHours,
  getOtherRole,
  type DeletionPreview,
  type Role,
} from '@kerbside/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useDeletionPreview } from '@/api/account';
import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { useSession, useUser } from '@/auth/session-context';
import { QueryState } from '@/components/QueryState';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconLine } from '@/ui/IconLine';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { SkeletonList } from '@/ui/SkeletonList';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/ToastProvider';

import { useGoBackToSettings } from './use-go-back-to-settings';

const ERASED_DATA: Record<Role, string[]> = {
  learner: [
    'Your name, email and phone number',
    'Your pickup places, on past lessons too',
    'Your lesson notes, and the words of your reviews',
  ],
  instructor: [
    'Your name, email and phone number',
    'Your listing, photos and badge details',
    'Your hours, blocks and lesson notes',
  ],
};

export function DeleteAccountScreen(): ReactNode {
  const { role, email } = useUser();
  const { deleteAccount } = useSession();
  const toast = useToast();
  const goBack = useGoBackToSettings();
  const isOffline = useIsOffline();
  const previewQuery = useDeletionPreview();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toast.showSuccess('Your account has been deleted'),
  });

  return (
    <Screen
      title="Delete account"
      subtitle="Here’s what will happen"
      onBack={goBack}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          disabled={isOffline || !previewQuery.data}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryState query={previewQuery} skeleton={<SkeletonList count={1} />}>
        {(preview) => <CancellationCard preview={preview} role={role} />}
      </QueryState>
      <Card gap="sm">
        <SectionHeader title="We erase" />
        {ERASED_DATA[role].map((line) => (
          <IconLine key={line} icon="trash-outline">
            {line}
          </IconLine>
        ))}
      </Card>
      <Card gap="sm">
        <SectionHeader title="We keep" />
        <IconLine icon="time-outline">
          Past lessons in each {getOtherRole(role)}’s history, under “{DELETED_USER_NAMES[role]}”
        </IconLine>
        {role === 'learner' && (
          <IconLine icon="star-outline">The stars you gave in reviews</IconLine>
        )}
      </Card>
      {isConfirming && (
        <ConfirmSheet
          destructive
          title="Delete your account?"
          message={`The account for ${email} will be deleted now. This can’t be undone.`}
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          loading={deletion.isPending}
          error={deletion.error && getErrorMessage(deletion.error)}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function CancellationCard({ preview, role }: { preview: DeletionPreview; role: Role }): ReactNode {
  const { upcomingLessonCount, openRequestCount, activePackageCount, unusedPackageHours } = preview;

  if (upcomingLessonCount + openRequestCount + activePackageCount === 0) {
    return (
      <Card gap="sm">
        <SectionHeader title="Nothing to cancel" />
        <IconLine icon="checkmark-circle-outline">
          You have no upcoming lessons, open requests or packages
        </IconLine>
      </Card>
    );
  }

  return (
    <Card gap="sm">
      <SectionHeader title="We cancel" />
      {upcomingLessonCount > 0 && (
        <IconLine icon="calendar-outline" variant="detailStrong" tone="danger">
          {formatCount(upcomingLessonCount, 'upcoming lesson')}
        </IconLine>
      )}
      {openRequestCount > 0 && (
        <IconLine icon="hourglass-outline" variant="detailStrong" tone="danger">
          {formatCount(openRequestCount, 'open request')}
        </IconLine>
      )}
      {activePackageCount > 0 && (
        <IconLine icon="albums-outline" variant="detailStrong" tone="danger">
          {formatCount(activePackageCount, 'package')}, with {formatHours(unusedPackageHours)}{' '}
          unused
        </IconLine>
      )}
      <Text variant="meta" tone="muted">
        We tell each {getOtherRole(role)}. Kerbside holds no money, so settle anything paid in
        advance with them first.
      </Text>
    </Card>
  );
}

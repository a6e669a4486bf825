import { formatUnusedHours, getFirstName, type LessonPackage, type Role } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Notice } from '@/ui/Notice';
import { useToast } from '@/ui/ToastProvider';

import { getCounterpartName } from './package-text';

interface ClosePackageSheetProps {
  lessonPackage: LessonPackage;
  viewer: Role;
  onPackageClosed?: () => void;
  onClose: () => void;
}

export function ClosePackageSheet({
  lessonPackage,
  viewer,
  onPackageClosed,
  onClose,
}: ClosePackageSheetProps): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const firstName = getFirstName(getCounterpartName(lessonPackage, viewer));
  const closePackage = useApiMutation('closePackage', {
    onSuccess: () => {
      toast.showSuccess(`Package with ${firstName} closed`);
      onClose();
      onPackageClosed?.();
    },
  });

  return (
    <ConfirmSheet
      destructive
      title="Close this package?"
      message={`No more lessons can be booked from it, and ${firstName} will be told. This can’t be undone.`}
      confirmLabel="Close package"
      cancelLabel="Keep package"
      loading={closePackage.isPending}
      disabled={isOffline}
      error={closePackage.error && getErrorMessage(closePackage.error)}
      onConfirm={() => closePackage.mutate({ params: { id: lessonPackage.id } })}
      onClose={onClose}
    >
      <Notice
        tone="warning"
        icon="wallet-outline"
        title={formatUnusedHours(lessonPackage)}
        message={`Kerbside takes no payments, so settle any refund with ${firstName} directly.`}
      />
    </ConfirmSheet>
  );
}

import { formatBlockTime, type BlockOccurrence } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useToast } from '@/ui/ToastProvider';

interface RemoveBlockSheetProps {
  occurrence: BlockOccurrence;
  onClose: () => void;
}

export function RemoveBlockSheet({
  occurrence: { block, range },
  onClose,
}: RemoveBlockSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const { showSuccess } = useToast();
  const deleteBlock = useApiMutation('deleteBlock', {
    onSuccess: () => {
      showSuccess('Block removed');
      onClose();
    },
  });

  return (
    <ConfirmSheet
      destructive
      title="Remove this block?"
      message={
        block.repeatsWeekly
          ? 'This removes it from every week, and learners can book those times again.'
          : `Learners can book this time again: ${formatBlockTime(range)}.`
      }
      confirmLabel={block.repeatsWeekly ? 'Remove from every week' : 'Remove block'}
      cancelLabel="Keep it"
      loading={deleteBlock.isPending}
      disabled={isOffline}
      error={deleteBlock.error && getErrorMessage(deleteBlock.error)}
      onConfirm={() => deleteBlock.mutate({ params: { id: block.id } })}
      onClose={onClose}
    />
  );
}

import {
  formatBlockRepeat,
  formatBlockTime,
  formatCount,
  formatDate,
  getBlockTitle,
  toLondonDate,
  type BlockOccurrence,
  type SavedBlock,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useBlock } from '@/api/diary';
import { useIsOffline } from '@/api/reachability';
import { getServerNow } from '@/api/server-clock';
import { useApiMutation } from '@/api/use-api-mutation';
import { Button } from '@/ui/Button';
import { IconLine } from '@/ui/IconLine';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { useToast } from '@/ui/ToastProvider';

interface BlockDetailSheetProps {
  occurrence: BlockOccurrence;
  onEdit: () => void;
  onRemove: () => void;
  onReviewClashes: (block: SavedBlock) => void;
  onSaved: (block: SavedBlock) => void;
  onClose: () => void;
}

export function BlockDetailSheet({
  occurrence: { block, range },
  onEdit,
  onRemove,
  onReviewClashes,
  onSaved,
  onClose,
}: BlockDetailSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const { showSuccess } = useToast();
  const savedBlock = useBlock(block.id).data;
  const date = toLondonDate(range.start);
  const skipOccurrence = useApiMutation('skipBlockOccurrence', {
    onSuccess: () => {
      showSuccess(`Skipped on ${formatDate(date)}`);
      onClose();
    },
  });
  const restoreOccurrence = useApiMutation('restoreBlockOccurrence', { onSuccess: onSaved });
  const error = restoreOccurrence.error ?? skipOccurrence.error;
  const today = toLondonDate(getServerNow());
  const upcomingSkips = block.skippedDates.filter((skippedDate) => skippedDate >= today).sort();
  const isDisabled = isOffline || skipOccurrence.isPending || restoreOccurrence.isPending;

  return (
    <Sheet
      title={getBlockTitle(block)}
      subtitle="Learners can’t book this time."
      error={error && getErrorMessage(error)}
      footer={
        <Row wrap>
          <Button
            flex
            variant="secondary"
            size="small"
            icon="trash-outline"
            label="Remove"
            disabled={isDisabled}
            onPress={onRemove}
          />
          {block.repeatsWeekly && (
            <Button
              flex
              variant="secondary"
              size="small"
              label="Skip this week"
              loading={skipOccurrence.isPending}
              disabled={isOffline}
              onPress={() => skipOccurrence.mutate({ params: { id: block.id }, body: { date } })}
            />
          )}
        </Row>
      }
      action={{ label: 'Edit block', disabled: isDisabled, onPress: onEdit }}
      onClose={onClose}
    >
      <Stack gap="sm">
        <IconLine icon="calendar-outline" variant="label">
          {formatBlockTime(range)}
        </IconLine>
        {block.repeatsWeekly && <IconLine icon="repeat">{formatBlockRepeat(block)}</IconLine>}
        {upcomingSkips.map((skippedDate) => (
          <Row key={skippedDate} wrap justify="space-between">
            <IconLine icon="play-skip-forward-outline">
              Skipped on {formatDate(skippedDate, 'dayMonth')}
            </IconLine>
            <Button
              variant="secondary"
              size="small"
              label="Block again"
              aria-label={`Block again on ${formatDate(skippedDate, 'long')}`}
              disabled={isDisabled}
              onPress={() =>
                restoreOccurrence.mutate({ params: { id: block.id }, body: { date: skippedDate } })
              }
            />
          </Row>
        ))}
      </Stack>
      {savedBlock && savedBlock.clashes.length > 0 && (
        <Notice
          tone="warning"
          title={`Clashes with ${formatCount(savedBlock.clashes.length, 'booking')}`}
          action={{ label: 'Review clashes', onPress: () => onReviewClashes(savedBlock) }}
        />
      )}
    </Sheet>
  );
}

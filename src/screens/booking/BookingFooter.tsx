import { formatHours, formatLessonTime, formatPackageName, formatPrice } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import { NearestSlots } from '@/screens/slots/NearestSlots';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowClass } from '@/ui/use-window-class';

import { isTimeProblem, type BookingProblem } from './booking-problem';
import { ProblemNotice } from './ProblemNotice';
import type { BookingChoices, BookingDraft } from './use-booking-draft';

interface BookingFooterProps {
  draft: BookingDraft;
  problem: BookingProblem | null;
  /** The free starts for the chosen length. */
  starts: readonly string[];
  isSending: boolean;
  onChange: (changes: Partial<BookingChoices>) => void;
  onSubmit: () => void;
}

function describePackage({ payment, durationMin }: BookingDraft): string | null {
  if (payment.packageHours) return formatPackageName({ hours: payment.packageHours });
  return payment.packageId ? `${formatHours(durationMin / 60)} from your package` : null;
}

export function BookingFooter({
  draft,
  problem,
  starts,
  isSending,
  onChange,
  onSubmit,
}: BookingFooterProps): ReactNode {
  const isOffline = useIsOffline();
  const { isCompact } = useWindowClass();
  const { startAt, durationMin } = draft;
  const needsOtherTime = isTimeProblem(problem);
  const hasFreeTime = startAt !== null && !needsOtherTime;
  const packageDescription = describePackage(draft);
  // A small screen has no room for both the nearest times and a button that cannot be pressed.
  const isSummaryShown = !(isCompact && needsOtherTime);

  return (
    <>
      {problem && <ProblemNotice problem={problem} onChange={onChange} onSubmit={onSubmit} />}
      {startAt && needsOtherTime ? (
        <NearestSlots
          starts={starts}
          targetAt={startAt}
          value={null}
          onChange={(value) => onChange({ startAt: value })}
        />
      ) : null}
      {isSummaryShown && (
        <>
          <Row testID="booking-summary" aria-live="polite">
            <Stack flex>
              <Text variant="detailStrong">
                {hasFreeTime ? formatLessonTime(startAt, durationMin) : 'Choose a time'}
              </Text>
              {packageDescription ? (
                <Text variant="metaStrong" tone="success">
                  {packageDescription}
                </Text>
              ) : null}
              <Text variant="meta" tone="muted">
                Paid directly to your instructor
              </Text>
            </Stack>
            <Text variant={isCompact ? 'price' : 'title'}>{formatPrice(draft.totalPence)}</Text>
          </Row>
          <Button
            label={problem?.code === 'unconfirmed' ? 'Try again' : 'Request lesson'}
            loading={isSending}
            disabled={isOffline || !hasFreeTime}
            onPress={onSubmit}
          />
        </>
      )}
    </>
  );
}

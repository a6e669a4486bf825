import {
  formatHourCount,
  formatHours,
  formatShortPrice,
  getHoursLeft,
  getLessonPrice,
  hasHoursFor,
  leavesUnusableRemainder,
  LESSON_DURATIONS,
  type InstructorPrices,
  type LessonDuration,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { Tile } from '@/ui/Tile';

import type { BookingDraft } from './use-booking-draft';

interface LengthPickerProps {
  instructor: InstructorPrices;
  draft: BookingDraft;
  onChange: (durationMin: LessonDuration) => void;
}

export function LengthPicker({ instructor, draft, onChange }: LengthPickerProps): ReactNode {
  const { packageHours } = draft.payment;
  const balance = packageHours
    ? { hours: packageHours, hoursUsed: 0, pricePence: draft.totalPence }
    : draft.lessonPackage;

  function describeCost(durationMin: LessonDuration): string {
    if (!balance)
      return formatShortPrice(getLessonPrice(instructor.pricePerHourPence, durationMin));
    if (!hasHoursFor(balance, durationMin)) return 'Too long';
    return `${formatHourCount(getHoursLeft(balance) - durationMin / 60)} h left`;
  }

  return (
    <Stack gap="sm">
      <SectionHeader title="Length" />
      <Grid columns={LESSON_DURATIONS.length} role="radiogroup" aria-label="Length">
        {LESSON_DURATIONS.map((durationMin) => (
          <Tile
            key={durationMin}
            label={formatHours(durationMin / 60)}
            detail={describeCost(durationMin)}
            selected={durationMin === draft.durationMin}
            onPress={() => onChange(durationMin)}
          />
        ))}
      </Grid>
      {balance && leavesUnusableRemainder(balance, draft.durationMin) && (
        <Notice
          tone="warning"
          title="This leaves half an hour in your package"
          message="That’s too short for a lesson. Another length avoids it."
        />
      )}
    </Stack>
  );
}

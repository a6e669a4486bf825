import { formatDate, formatTimeOfDay, toLondonDate, type DaySpan } from '@kerbside/core';
import type { ReactNode } from 'react';

import { RowGroup } from '@/ui/RowGroup';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { DiaryViewProps } from './diary-view';
import { WeekListRow } from './WeekListRow';

function formatWorkingHours(spans: readonly DaySpan[]): string {
  if (spans.length === 0) return 'Day off';
  return spans
    .map((span) => `${formatTimeOfDay(span.startMinute)}–${formatTimeOfDay(span.endMinute)}`)
    .join(', ');
}

export function WeekList({ layout, now, onItemPress }: DiaryViewProps): ReactNode {
  const today = toLondonDate(now);
  return (
    <Stack gap="xl">
      {layout.days.map(({ date, items, workingSpans }) => (
        <Stack key={date} role="group" aria-label={formatDate(date, 'long')} gap="sm">
          <SectionHeader
            title={date === today ? `Today, ${formatDate(date)}` : formatDate(date)}
            detail={formatWorkingHours(workingSpans)}
          />
          {items.length === 0 ? (
            <Text variant="detail" tone="muted">
              Nothing booked
            </Text>
          ) : (
            <RowGroup>
              {items.map((item) => (
                <WeekListRow
                  key={item.key}
                  item={item}
                  now={now}
                  onPress={() => onItemPress(item)}
                />
              ))}
            </RowGroup>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

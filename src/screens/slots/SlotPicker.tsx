import {
  addDays,
  countDaysBetween,
  formatDateRange,
  groupSlotsByDate,
  listDates,
  MINUTE_MS,
  toLondonDate,
  type LondonDate,
} from '@kerbside/core';
import { useMemo, useState, type ReactNode } from 'react';

import { useServerNow } from '@/api/server-clock';
import { DayStrip } from '@/ui/DayStrip';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { NoSlotsNotice } from './NoSlotsNotice';
import { getDateRange, PAGE_DAY_COUNT, toStripDay, type SlotRange } from './slot-calendar';
import { SlotTimes } from './SlotTimes';

interface SlotPickerProps {
  /** ISO instants in ascending order. */
  starts: readonly string[];
  /** Makes the times radios. Without it they are buttons. */
  value?: string | null;
  onChange: (startAt: string) => void;
  /** Opens on the day of this instant while `value` is empty. */
  focusAt?: string | null;
  range?: SlotRange;
  /** Replaces the dates of the page as the heading. */
  title?: string;
  detail?: string;
}

/** Each change of `anchorAt` resets the date, so a time chosen outside the picker comes into view. */
function useBrowsedDate(anchorAt: string | null): [LondonDate | null, (date: LondonDate) => void] {
  const [browsedDate, setBrowsedDate] = useState<LondonDate | null>(null);
  const [previousAnchorAt, setPreviousAnchorAt] = useState(anchorAt);
  if (anchorAt !== previousAnchorAt) {
    setPreviousAnchorAt(anchorAt);
    setBrowsedDate(null);
  }
  return [browsedDate ?? (anchorAt && toLondonDate(anchorAt)), setBrowsedDate];
}

export function SlotPicker({
  starts,
  value,
  onChange,
  focusAt,
  range = 'horizon',
  title,
  detail,
}: SlotPickerProps): ReactNode {
  const now = useServerNow(MINUTE_MS);
  const { firstDate, lastDate } = getDateRange(range, now);
  const startsByDate = useMemo(() => groupSlotsByDate(starts), [starts]);
  const isInRange = (date: LondonDate): boolean => date >= firstDate && date <= lastDate;
  const freeDates = [...startsByDate.keys()].filter(isInRange);

  const [preferredDate, browseTo] = useBrowsedDate(value ?? focusAt ?? null);
  const focusDate =
    preferredDate && isInRange(preferredDate) ? preferredDate : (freeDates[0] ?? firstDate);

  const pageStart = addDays(focusDate, -(countDaysBetween(firstDate, focusDate) % PAGE_DAY_COUNT));
  const pageEnd = addDays(pageStart, PAGE_DAY_COUNT - 1);
  const pageDates = listDates(pageStart, PAGE_DAY_COUNT);
  const pageLabel = formatDateRange(pageStart, pageEnd);
  const selectedDate = [focusDate, ...pageDates].find((date) => startsByDate.has(date));
  const subtitle = [title && pageLabel, detail].filter(Boolean).join(' · ');

  return (
    <Stack gap="sm">
      <Row gap="none">
        <Stack flex>
          <Text variant="section" headingLevel={2}>
            {title ?? pageLabel}
          </Text>
          {subtitle ? (
            <Text variant="meta" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous week"
          disabled={pageStart <= firstDate}
          onPress={() => browseTo(addDays(pageStart, -PAGE_DAY_COUNT))}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next week"
          disabled={pageEnd >= lastDate}
          onPress={() => browseTo(addDays(pageStart, PAGE_DAY_COUNT))}
        />
      </Row>
      <DayStrip
        days={pageDates.map((date) => toStripDay(date, startsByDate.get(date)?.length ?? 0, now))}
        selectedKey={selectedDate}
        onSelect={browseTo}
      />
      {selectedDate ? (
        <SlotTimes
          starts={startsByDate.get(selectedDate) ?? []}
          value={value}
          onChange={onChange}
        />
      ) : (
        <NoSlotsNotice
          freeDate={freeDates.find((date) => date > pageEnd) ?? freeDates.at(-1)}
          onShowDate={browseTo}
        />
      )}
    </Stack>
  );
}

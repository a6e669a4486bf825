import {
  addDays,
  formatCount,
  formatDateRange,
  formatHours,
  formatShortPrice,
  getWeekTotals,
  getYear,
  toLondonDate,
  type DiaryWeek,
  type LondonDate,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getServerNow } from '@/api/server-clock';
import { useDevice } from '@/device/device-context';
import { layout, radius } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface WeekPagerProps {
  weekStart: LondonDate;
  week: DiaryWeek | undefined;
  onPage: (weekOffset: number) => void;
  onSelectDate: (date: LondonDate) => void;
}

/** Names the year only when the whole week lies outside the current one. */
function formatWeekTitle(weekStart: LondonDate): string {
  const weekEnd = addDays(weekStart, 6);
  const currentYear = getYear(toLondonDate(getServerNow()));
  const dates = formatDateRange(weekStart, weekEnd);
  const isCurrentYear = [weekStart, weekEnd].map(getYear).includes(currentYear);
  return isCurrentYear ? dates : `${dates} ${getYear(weekEnd)}`;
}

function formatWeekTotals(week: DiaryWeek): string {
  const { lessonCount, hours, valuePence } = getWeekTotals(week);
  if (lessonCount === 0) return 'No lessons booked';
  return [
    formatCount(lessonCount, 'lesson'),
    formatHours(hours),
    formatShortPrice(valuePence),
  ].join(' · ');
}

export function WeekPager({ weekStart, week, onPage, onSelectDate }: WeekPagerProps): ReactNode {
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: LondonDate): void {
    setIsPickerOpen(false);
    onSelectDate(date);
  }

  return (
    <>
      <Row gap="xs">
        <IconButton icon="chevron-back" label="Previous week" onPress={() => onPage(-1)} />
        <Touchable
          accessibilityHint="Choose a date"
          aria-live="polite"
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <Text variant="cardTitle" align="center">
            {formatWeekTitle(weekStart)}
          </Text>
          {week && (
            <Text variant="meta" tone="muted" align="center">
              {formatWeekTotals(week)}
            </Text>
          )}
        </Touchable>
        <IconButton icon="chevron-forward" label="Next week" onPress={() => onPage(1)} />
      </Row>
      {isPickerOpen && (
        <DatePicker
          title="Go to date"
          value={weekStart}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    borderRadius: radius.field,
  },
});

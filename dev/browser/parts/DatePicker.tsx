import { addDays, formatDate, getWeekStart, listDates } from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/device/device-parts';
import { useTheme } from '@/theme/ThemeProvider';
import { Grid } from '@/ui/Grid';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

/** How far the month list reaches from `value` on a side that has no limit. */
const DEFAULT_RANGE_DAYS = 6 * 366;
const GRID_DAY_COUNT = 6 * 7;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function listMonthStarts(firstDate: string, lastDate: string): string[] {
  const monthStarts = [];
  for (
    let start = getMonthStart(firstDate);
    start <= lastDate;
    start = getMonthStart(addDays(start, 31))
  ) {
    monthStarts.push(start);
  }
  return monthStarts;
}

interface MonthSelectProps {
  monthStarts: string[];
  value: string;
  onChange: (monthStart: string) => void;
}

function MonthSelect({ monthStarts, value, onChange }: MonthSelectProps): ReactNode {
  const { scheme, colors, fonts, layout, typography } = useTheme();
  const previous = monthStarts[monthStarts.indexOf(value) - 1];
  const next = monthStarts[monthStarts.indexOf(value) + 1];
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous month"
        disabled={!previous}
        onPress={() => onChange(previous ?? value)}
      />
      <select
        aria-label="Month"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          height: layout.touchTarget,
          border: 'none',
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: fonts.bold,
          fontSize: typography.section.fontSize,
          textAlign: 'center',
        }}
      >
        {monthStarts.map((monthStart) => (
          <option key={monthStart} value={monthStart}>
            {formatDate(monthStart, 'monthYear')}
          </option>
        ))}
      </select>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={!next}
        onPress={() => onChange(next ?? value)}
      />
    </Row>
  );
}

export function DatePicker({
  title,
  value,
  minDate = addDays(value, -DEFAULT_RANGE_DAYS),
  maxDate = addDays(value, DEFAULT_RANGE_DAYS),
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const dates = listDates(getWeekStart(monthStart), GRID_DAY_COUNT);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <MonthSelect
        monthStarts={listMonthStarts(minDate, maxDate)}
        value={monthStart}
        onChange={setMonthStart}
      />
      <Grid aria-hidden columns={7}>
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="captionStrong" tone="muted" align="center">
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Grid>
      <Grid role="radiogroup" aria-label="Day of the month" columns={7}>
        {dates.map((date) =>
          getMonthStart(date) === monthStart ? (
            <Tile
              key={date}
              label={formatDate(date, 'day')}
              aria-label={formatDate(date, 'withYear')}
              selected={date === value}
              disabled={date < minDate || date > maxDate}
              onPress={() => onConfirm(date)}
            />
          ) : (
            <View key={date} />
          ),
        )}
      </Grid>
    </Sheet>
  );
}

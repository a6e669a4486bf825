import { formatDate, type LondonDate } from '@kerbside/core';
import type { ReactNode } from 'react';

import { createStyles } from '@/theme/create-styles';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { HOUR_AXIS_WIDTH } from './grid-metrics';

export function DayHeadings({
  dates,
  today,
}: {
  dates: LondonDate[];
  today: LondonDate;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none" style={styles.headings}>
      {dates.map((date) => (
        <Stack key={date} flex align="center">
          <Text variant="caption" tone="muted" allowFontScaling={false}>
            {formatDate(date, 'weekday').charAt(0)}
          </Text>
          <Stack
            align="center"
            justify="center"
            style={[styles.date, date === today && styles.today]}
          >
            <Text
              variant="detailStrong"
              tone={date === today ? 'onPrimary' : 'neutral'}
              allowFontScaling={false}
            >
              {formatDate(date, 'day')}
            </Text>
          </Stack>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  headings: { paddingTop: space.sm, paddingLeft: HOUR_AXIS_WIDTH },
  date: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.card },
  today: { backgroundColor: colors.primary },
}));

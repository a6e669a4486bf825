import { moveBlockPeriod, type BlockPeriod } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { Stack } from '@/ui/Stack';

const LENGTH_OPTIONS = [
  { value: false, label: 'Set times' },
  { value: true, label: 'All day' },
];

interface BlockPeriodFieldsProps {
  value: BlockPeriod;
  error?: string;
  onChange: (period: BlockPeriod) => void;
}

export function BlockPeriodFields({ value, error, onChange }: BlockPeriodFieldsProps): ReactNode {
  const { isAllDay, startDate, startTime } = value;
  return (
    <>
      <Segments
        role="radiogroup"
        label="Length"
        options={LENGTH_OPTIONS}
        value={isAllDay}
        onChange={(choice) => onChange({ ...value, isAllDay: choice })}
      />
      <Row align="flex-start">
        <Stack style={styles.date}>
          <DateField
            label={isAllDay ? 'First day' : 'Start date'}
            dateStyle="short"
            value={startDate}
            onChange={(date) => onChange(moveBlockPeriod(value, date, startTime))}
          />
        </Stack>
        {!isAllDay && (
          <Stack style={styles.time}>
            <TimeField
              label="Start time"
              minuteInterval={15}
              value={startTime}
              onChange={(time) => onChange(moveBlockPeriod(value, startDate, time))}
            />
          </Stack>
        )}
      </Row>
      <Field error={error}>
        <Row align="flex-start">
          <Stack style={styles.date}>
            <DateField
              label={isAllDay ? 'Last day' : 'End date'}
              dateStyle="short"
              value={value.endDate}
              minDate={startDate}
              onChange={(endDate) => onChange({ ...value, endDate })}
            />
          </Stack>
          {!isAllDay && (
            <Stack style={styles.time}>
              <TimeField
                isEnd
                label="End time"
                minuteInterval={15}
                value={value.endTime}
                onChange={(endTime) => onChange({ ...value, endTime })}
              />
            </Stack>
          )}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } });

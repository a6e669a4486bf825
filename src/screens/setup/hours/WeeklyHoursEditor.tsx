import {
  addRules,
  HOURS_PRESETS,
  includesRules,
  listDayWindows,
  replaceDayWindows,
  subtractRules,
  WEEKDAYS,
  type AvailabilityRule,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/ui/Chip';
import { Field, type FieldProps } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { useWindowClass } from '@/ui/use-window-class';

import { DayHoursRow } from './DayHoursRow';
import { DayHoursSheet } from './DayHoursSheet';
import { formatWeeklyTotal } from './hours-text';

interface WeeklyHoursEditorProps extends Pick<FieldProps, 'error' | 'submitCount'> {
  value: AvailabilityRule[];
  onChange: (rules: AvailabilityRule[]) => void;
  /** A verified instructor is warned that an empty week removes them from search. */
  isVerified: boolean;
}

export function WeeklyHoursEditor({
  value: rules,
  onChange,
  isVerified,
  error,
  submitCount,
}: WeeklyHoursEditorProps): ReactNode {
  const { isCompact } = useWindowClass();
  const [editedDay, setEditedDay] = useState<(typeof WEEKDAYS)[number] | null>(null);

  return (
    <Stack gap="sm">
      <SectionHeader
        title="When you teach"
        detail={rules.length > 0 ? formatWeeklyTotal(rules) : undefined}
      />
      <Field error={error} submitCount={submitCount}>
        <Row wrap gap="xs" role="group" aria-label="Common hours">
          {HOURS_PRESETS.map((preset) => {
            const isSelected = includesRules(rules, preset.rules);
            const icon = isSelected ? 'checkmark' : 'add';
            return (
              <Chip
                key={preset.name}
                label={preset.name}
                icon={isCompact ? undefined : icon}
                selected={isSelected}
                style={styles.preset}
                onPress={() =>
                  onChange(
                    isSelected ? subtractRules(rules, preset.rules) : addRules(rules, preset.rules),
                  )
                }
              />
            );
          })}
        </Row>
      </Field>
      <RowGroup>
        {WEEKDAYS.map((day) => (
          <DayHoursRow
            key={day.weekday}
            dayName={day.name}
            windows={listDayWindows(rules, day.weekday)}
            onPress={() => setEditedDay(day)}
          />
        ))}
      </RowGroup>
      {isVerified && rules.length === 0 && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="With no hours, you won’t appear in search."
        />
      )}
      {editedDay && (
        <DayHoursSheet
          day={editedDay}
          initialWindows={listDayWindows(rules, editedDay.weekday)}
          onApply={(weekdays, windows) => {
            onChange(replaceDayWindows(rules, weekdays, windows));
            setEditedDay(null);
          }}
          onClose={() => setEditedDay(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1 } });

import {
  availabilityBodySchema,
  createRules,
  formatCount,
  formatTimeOfDay,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  WEEKDAYS,
  type TimeWindow,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { WindowFields } from './WindowFields';

const FIRST_WINDOW: TimeWindow = { start: '09:00', end: '17:00' };
const BREAK_MIN = 60;
const ADDED_WINDOW_MIN = 120;

/** Proposes a window after the last of `windows`, or the default one if that would not fit. */
function createNextWindow(windows: TimeWindow[]): TimeWindow {
  const lastWindow = windows.at(-1);
  if (!lastWindow) return FIRST_WINDOW;
  const start = parseTimeOfDay(lastWindow.end) + BREAK_MIN;
  if (start >= MINUTES_PER_DAY) return FIRST_WINDOW;
  return {
    start: formatTimeOfDay(start),
    end: formatTimeOfDay(Math.min(start + ADDED_WINDOW_MIN, MINUTES_PER_DAY)),
  };
}

function getWindowError(weekday: number, window: TimeWindow): string | undefined {
  return availabilityBodySchema.safeParse({ rules: createRules([weekday], window) }).error
    ?.issues[0]?.message;
}

interface DayHoursSheetProps {
  day: (typeof WEEKDAYS)[number];
  initialWindows: TimeWindow[];
  /** `weekdays` holds the edited day and the days that it is copied to. */
  onApply: (weekdays: number[], windows: TimeWindow[]) => void;
  onClose: () => void;
}

export function DayHoursSheet({
  day,
  initialWindows,
  onApply,
  onClose,
}: DayHoursSheetProps): ReactNode {
  const [editedWindows, setEditedWindows] = useState<TimeWindow[] | null>(null);
  const [copyWeekdays, setCopyWeekdays] = useState<number[]>([]);
  const windows = editedWindows ?? initialWindows;
  const errors = windows.map((window) => getWindowError(day.weekday, window));
  const weekdays = [day.weekday, ...copyWeekdays];

  function toggleCopyWeekday(weekday: number): void {
    setCopyWeekdays((current) =>
      current.includes(weekday)
        ? current.filter((other) => other !== weekday)
        : [...current, weekday],
    );
  }

  return (
    <Sheet
      title={day.name}
      subtitle="Lessons fit within these hours."
      isDirty={editedWindows !== null || copyWeekdays.length > 0}
      action={{
        label: copyWeekdays.length > 0 ? `Apply to ${formatCount(weekdays.length, 'day')}` : 'Done',
        disabled: errors.some(Boolean),
        onPress: () => onApply(weekdays, windows),
      }}
      onClose={onClose}
    >
      {windows.length === 0 && (
        <Notice tone="neutral" icon="moon-outline" message={`You don’t teach on ${day.name}s.`} />
      )}
      {windows.map((window, index) => (
        <WindowFields
          key={index}
          window={window}
          error={errors[index]}
          onChange={(changed) =>
            setEditedWindows(
              windows.map((other, otherIndex) => (otherIndex === index ? changed : other)),
            )
          }
          onRemove={() => setEditedWindows(windows.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={windows.length === 0 ? 'Add hours' : 'Add more hours'}
        onPress={() => setEditedWindows([...windows, createNextWindow(windows)])}
      />
      <Field label="Copy to">
        <Grid columns={3} role="group" aria-label="Copy to">
          {WEEKDAYS.filter((other) => other !== day).map(({ weekday, name }) => (
            <Chip
              key={weekday}
              label={name.slice(0, 3)}
              aria-label={name}
              selected={copyWeekdays.includes(weekday)}
              onPress={() => toggleCopyWeekday(weekday)}
            />
          ))}
        </Grid>
      </Field>
    </Sheet>
  );
}

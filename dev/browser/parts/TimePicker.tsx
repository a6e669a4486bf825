import { formatTimeOfDay, MINUTES_PER_DAY } from '@kerbside/core';
import type { ReactNode } from 'react';

import type { TimePickerProps } from '@/device/device-parts';
import { Grid } from '@/ui/Grid';
import { Sheet } from '@/ui/Sheet';
import { Tile } from '@/ui/Tile';

function scrollToSelection(container: HTMLDivElement | null): void {
  container?.querySelector('[aria-checked="true"]')?.scrollIntoView({ block: 'center' });
}

export function TimePicker({
  title,
  value,
  minuteInterval,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactNode {
  const times = Array.from({ length: MINUTES_PER_DAY / minuteInterval }, (_, index) =>
    formatTimeOfDay(index * minuteInterval),
  );
  return (
    <Sheet title={title} onClose={onDismiss}>
      <div ref={scrollToSelection}>
        <Grid role="radiogroup" aria-label="Time of day" columns={4}>
          {times.map((time) => (
            <Tile
              key={time}
              label={time}
              selected={time === value}
              onPress={() => onConfirm(time)}
            />
          ))}
        </Grid>
      </div>
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import type { TimePickerProps } from '@/device/device-parts';
import { toLocalDate, toTimeValue } from './picker-values';
import { PickerDialog } from './PickerDialog';

/** A date without a daylight-saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2025-01-15';

export function TimePicker({ value, onConfirm, ...dialogProps }: TimePickerProps): ReactNode {
  return (
    <PickerDialog
      {...dialogProps}
      mode="time"
      value={toLocalDate(REFERENCE_DATE, value)}
      onConfirm={(date) => onConfirm(toTimeValue(date))}
    />
  );
}

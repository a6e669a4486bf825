import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/device/device-parts';
import { toDateValue, toLocalDate } from './picker-values';
import { PickerDialog } from './PickerDialog';

export function DatePicker({
  value,
  minDate,
  maxDate,
  onConfirm,
  ...dialogProps
}: DatePickerProps): ReactNode {
  return (
    <PickerDialog
      {...dialogProps}
      mode="date"
      value={toLocalDate(value, '12:00')}
      minimumDate={minDate ? toLocalDate(minDate, '00:00') : undefined}
      maximumDate={maxDate ? toLocalDate(maxDate, '23:59') : undefined}
      onConfirm={(date) => onConfirm(toDateValue(date))}
    />
  );
}

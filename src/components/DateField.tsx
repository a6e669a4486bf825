import { formatDate, toLondonDate, type DateStyle, type LondonDate } from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getServerNow } from '@/api/server-clock';
import { useDevice } from '@/device/device-context';
import { PickerField } from '@/ui/PickerField';

interface DateFieldProps {
  label: string;
  value: LondonDate | null | undefined;
  onChange: (value: LondonDate) => void;
  minDate?: LondonDate;
  maxDate?: LondonDate;
  dateStyle?: DateStyle;
  placeholder?: string;
  hint?: string;
  error?: string;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  dateStyle = 'withYear',
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice();
  const [pickerDate, setPickerDate] = useState<LondonDate | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    const date = value || toLondonDate(getServerNow());
    if (minDate && date < minDate) setPickerDate(minDate);
    else if (maxDate && date > maxDate) setPickerDate(maxDate);
    else setPickerDate(date);
  }

  function handleConfirm(date: LondonDate): void {
    setPickerDate(null);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        value={value && formatDate(value, dateStyle)}
        placeholder={placeholder}
        onPress={openPicker}
      />
      {pickerDate !== null && (
        <DatePicker
          title={fieldProps.label}
          value={pickerDate}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '@/device/device-context';
import type { TimePickerProps } from '@/device/device-parts';
import { PickerField } from '@/ui/PickerField';

const START_OF_DAY = '00:00';
const END_OF_DAY = '24:00';

interface TimeFieldProps {
  label: string;
  hideLabel?: boolean;
  /** `HH:mm` */
  value: string;
  onChange: (value: string) => void;
  /** Reports midnight as 24:00, for the end of a range. */
  isEnd?: boolean;
  minuteInterval?: TimePickerProps['minuteInterval'];
  error?: string;
}

export function TimeField({
  value,
  onChange,
  isEnd,
  minuteInterval = 30,
  ...fieldProps
}: TimeFieldProps): ReactNode {
  const { TimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(time: string): void {
    setIsOpen(false);
    onChange(isEnd && time === START_OF_DAY ? END_OF_DAY : time);
  }

  return (
    <>
      <PickerField {...fieldProps} icon="time-outline" value={value} onPress={openPicker} />
      {isOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value === END_OF_DAY ? START_OF_DAY : value}
          minuteInterval={minuteInterval}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

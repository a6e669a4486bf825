import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { Sheet } from '@/ui/Sheet';

const MONDAY = 1;

interface PickerDialogProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: 15 | 30;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Uses the imperative API, because the library's component reopens its dialog on a re-render. */
function AndroidPickerDialog({ title, onConfirm, ...options }: PickerDialogProps): ReactNode {
  const { mode } = options;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onConfirm(date),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The iOS picker is an inline view, so a sheet supplies its title and confirmation. */
function IosPickerDialog({
  title,
  value,
  onConfirm,
  onDismiss,
  ...options
}: PickerDialogProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      action={{ label: 'Done', onPress: () => onConfirm(selection) }}
    >
      <NativePicker
        {...options}
        value={selection}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </Sheet>
  );
}

export const PickerDialog = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerDialog;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

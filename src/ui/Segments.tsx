import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps, ChoiceValue } from './choice';
import { Row } from './Row';
import { useWindowClass } from './use-window-class';

interface SegmentsProps<Value extends ChoiceValue> extends ChoiceProps<Value> {
  /** `tablist` switches a view; `radiogroup` sets a value. */
  role?: 'tablist' | 'radiogroup';
}

export function Segments<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  role = 'tablist',
}: SegmentsProps<Value>): ReactNode {
  // Three or more equal pills are too narrow for their labels in a compact window.
  const fitsContent = useWindowClass().isCompact && options.length > 2;
  return (
    <Row role={role} aria-label={label} wrap={fitsContent} gap="none" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role === 'tablist' ? 'tab' : 'radio'}
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={fitsContent ? styles.contentWidth : styles.equalWidth}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: 6 },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1 },
});

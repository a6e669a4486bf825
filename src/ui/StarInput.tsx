import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/theme/tokens';

import { useHaptics } from './haptics';
import { Icon } from './Icon';
import { Row } from './Row';
import { STAR_VALUES } from './Stars';
import { Touchable } from './Touchable';

interface StarInputProps {
  value: number | undefined;
  onChange: (value: number) => void;
}

export function StarInput({ value = 0, onChange }: StarInputProps): ReactNode {
  const playHaptic = useHaptics();
  return (
    <Row role="radiogroup" aria-label="Rating" gap="none" justify="center">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={starValue === 1 ? '1 star' : `${starValue} stars`}
          aria-checked={starValue === value}
          onPress={() => {
            playHaptic('selection');
            onChange(starValue);
          }}
          style={styles.star}
        >
          <Icon
            name={starValue <= value ? 'star' : 'star-outline'}
            size={38}
            tone={starValue <= value ? 'amber' : 'muted'}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { padding: space.sm, borderRadius: radius.field } });

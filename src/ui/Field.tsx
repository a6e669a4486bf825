import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence } from 'react-native-reanimated';

import { createStyles } from '@/theme/create-styles';
import { motion } from '@/theme/tokens';

import { animateTo } from './animation';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const SHAKE_OFFSETS = [-5, 5, -3, 0];

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shown opposite the hint, such as "12/300". */
  counter?: string;
  /** A change repeats the shake when `error` is the same as before. */
  submitCount?: number;
}

/** The label, error bubble and hint around any control. */
export function Field({
  label,
  hint,
  error,
  counter,
  submitCount,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useAnnouncement(error);

  useEffect(() => {
    if (!error) return;
    const stepDuration = motion.base / SHAKE_OFFSETS.length;
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => animateTo(target, stepDuration))));
  }, [error, submitCount, offset]);

  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {error ? (
        <View role="alert" style={styles.bubble}>
          <View style={styles.bubbleArrow} />
          <Icon name="alert-circle" size={14} tone="onDanger" />
          <Text variant="pill" tone="onDanger">
            {error}
          </Text>
        </View>
      ) : null}
      <Animated.View style={shakeStyle}>{children}</Animated.View>
      {hint || counter ? (
        <Row align="flex-start">
          <Text variant="meta" tone="muted" flex>
            {hint}
          </Text>
          {counter ? (
            <Text variant="meta" tone="muted" tabular>
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  field: { gap: 6 },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    marginBottom: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: space.sm,
    backgroundColor: colors.danger,
  },
  bubbleArrow: {
    position: 'absolute',
    left: space.lg,
    bottom: -space.xs,
    width: 10,
    height: 10,
    backgroundColor: colors.danger,
    transform: [{ rotate: '45deg' }],
  },
}));

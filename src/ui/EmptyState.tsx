import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { RoadSignIllustration } from './RoadSignIllustration';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: 'success' | 'warning';
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'success',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="lg" style={styles.container}>
      <RoadSignIllustration icon={icon} tone={tone} />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center" headingLevel={2}>
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {(action ?? secondaryAction) && (
        <Stack gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" size="small" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: space.xxl },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%' },
});

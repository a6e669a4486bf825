import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles } from '@/theme/create-styles';

import { animateTo } from './animation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Toast } from './toast-context';
import { Touchable } from './Touchable';

const SLIDE_DISTANCE = 48;

interface ToastCardProps {
  toast: Toast;
}

export function ToastCard({ toast }: ToastCardProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(-SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const isNotification = toast.kind === 'notification';

  useEffect(() => offset.set(animateTo(0)), [offset]);

  return (
    <Animated.View
      role={toast.kind === 'failure' ? 'alert' : 'status'}
      style={[styles.card, isNotification ? styles.notification : styles.result, slideStyle]}
    >
      {isNotification ? <NotificationContent toast={toast} /> : <ResultContent toast={toast} />}
    </Animated.View>
  );
}

function ResultContent({ toast }: ToastCardProps): ReactNode {
  return (
    <>
      {toast.kind === 'success' ? (
        <Icon name="checkmark-circle" tone="accent" />
      ) : (
        <Icon name="alert-circle" tone="danger" />
      )}
      <Text variant="label">{toast.title}</Text>
    </>
  );
}

function NotificationContent({ toast }: ToastCardProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    toast.onDismiss();
    toast.onPress?.();
  }

  return (
    <>
      <Touchable onPress={handlePress} style={styles.notificationButton}>
        <Logo size={36} />
        <Stack flex>
          <Text variant="detailStrong">{toast.title}</Text>
          {toast.body ? (
            <Text variant="meta" numberOfLines={3}>
              {toast.body}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      <IconButton variant="plain" icon="close" label="Dismiss" onPress={toast.onDismiss} />
    </>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, layout, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: layout.formMaxWidth,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.navyCard,
    boxShadow: floatingShadow,
  },
  result: { gap: space.sm, padding: layout.cardPadding, pointerEvents: 'none' },
  notification: { paddingRight: space.xs },
  notificationButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
    borderRadius: radius.card,
  },
}));

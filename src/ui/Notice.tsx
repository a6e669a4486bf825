import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  trainee: 'school-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
}

export function Notice({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  children,
}: NoticeProps): ReactNode {
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : null);

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
      <Stack flex gap="sm">
        <Stack>
          {title ? (
            <Text variant="detailStrong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="detail" tone={tone}>
              {message}
            </Text>
          ) : null}
        </Stack>
        {children}
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.button },
  action: { alignSelf: 'flex-start' },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { Logo } from '@/ui/Logo';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  description: string;
  footer: ReactNode;
  onBack?: () => void;
}

export function AuthScreen({
  title,
  description,
  children,
  ...screenProps
}: AuthScreenProps): ReactNode {
  return (
    <Screen {...screenProps} narrow gap="lg" actions={<Logo />}>
      <Stack gap="sm" style={styles.introduction}>
        <Text variant="hero" headingLevel={1}>
          {title}
        </Text>
        <Text tone="muted">{description}</Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: space.sm } });

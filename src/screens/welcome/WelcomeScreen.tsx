import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { PromptLink } from '@/screens/auth/PromptLink';
import { ROLE_OPTIONS } from '@/screens/auth/role-options';
import { createStyles } from '@/theme/create-styles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Logo } from '@/ui/Logo';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowClass } from '@/ui/use-window-class';

import { RoadIllustration } from './RoadIllustration';

export function WelcomeScreen(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <DarkThemeScope>
      {isFocused && <StatusBar style="light" />}
      <Screen narrow>
        <WelcomeContent />
      </Screen>
    </DarkThemeScope>
  );
}

function WelcomeContent(): ReactNode {
  const styles = useStyles();
  const { isCompact } = useWindowClass();
  const headlineVariant = isCompact ? 'title' : 'hero';

  return (
    <Stack gap={isCompact ? 'lg' : 'xxl'} justify="center" style={styles.content}>
      <Logo withName />
      <RoadIllustration />
      <Stack gap="sm">
        <Text variant={headlineVariant} headingLevel={1}>
          {'Driving lessons,\n'}
          <Text variant={headlineVariant} tone="primary">
            booked in a minute.
          </Text>
        </Text>
        <Text tone="muted">
          Approved instructors near you, with real prices and live availability.
        </Text>
      </Stack>
      <Stack gap="md">
        {ROLE_OPTIONS.map(({ value: role, label, description, icon }) => (
          <Card key={role} onPress={() => router.push({ pathname: '/sign-up', params: { role } })}>
            <Row gap="md">
              <Stack align="center" justify="center" style={styles.roleIcon}>
                <Icon name={icon} size={24} tone="primary" />
              </Stack>
              <Stack flex>
                <Text variant="cardTitle">{label}</Text>
                <Text variant="meta" tone="muted">
                  {description}
                </Text>
              </Stack>
              {!isCompact && <Icon name="arrow-forward" size={18} />}
            </Row>
          </Card>
        ))}
        <PromptLink
          prompt="Have an account?"
          label="Sign in"
          onPress={() => router.push('/sign-in')}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(({ radius, space, tones }) => ({
  content: { flexGrow: 1, paddingHorizontal: space.xs, paddingTop: space.sm },
  roleIcon: {
    width: 48,
    height: 48,
    borderRadius: radius.button,
    backgroundColor: tones.success.tint,
  },
}));

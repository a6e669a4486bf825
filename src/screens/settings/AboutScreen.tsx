import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { useGoBack } from '@/navigation/use-go-back';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { Logo } from '@/ui/Logo';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { DATA_CREDITS, PRIVACY_SECTIONS } from './about-content';

export function AboutScreen(): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen title="About" onBack={goBack}>
      <Card variant="navy">
        <Row justify="space-between" wrap>
          <Logo withName />
          <Text variant="meta" tone="muted">
            Version {Constants.expoConfig?.version}
          </Text>
        </Row>
        <Text>
          Kerbside is free for learners and instructors. Lessons are paid for directly, so we never
          see your card.
        </Text>
      </Card>

      <SectionHeader title="Your privacy" />
      {PRIVACY_SECTIONS.map(({ icon, title, paragraphs }) => (
        <Card key={title} gap="sm">
          <Row gap="md">
            <IconBadge icon={icon} tone="success" />
            <Text variant="cardTitle" headingLevel={3}>
              {title}
            </Text>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="detail">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}

      <SectionHeader title="Data credits" />
      <Card gap="sm">
        {DATA_CREDITS.map((credit) => (
          <Text key={credit} variant="meta" tone="muted">
            {credit}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CountBadge } from './CountBadge';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  count = 0,
  detail,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Row style={styles.title}>
        <Text variant="section" headingLevel={2}>
          {title}
        </Text>
        <CountBadge count={count} />
      </Row>
      {detail ? (
        <Text variant="meta" tone="muted">
          {detail}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

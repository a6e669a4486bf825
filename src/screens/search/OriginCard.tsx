import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface OriginCardProps {
  caption: string;
  label: string;
  onPress: () => void;
}

export function OriginCard({ caption, label, onPress }: OriginCardProps): ReactNode {
  return (
    <Card padded={false} style={styles.card} onPress={onPress}>
      <Row gap="md">
        <Icon name="location" />
        <Stack flex>
          <Text variant="meta" tone="muted">
            {caption}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {label}
          </Text>
        </Stack>
        <Icon name="chevron-down" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: layout.cardPadding, paddingVertical: 10 },
});

import type { Place } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface PickupCardProps {
  place: Place;
  onPress: () => void;
}

export function PickupCard({ place, onPress }: PickupCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Icon name="location" />
        <Stack flex>
          <Text variant="cardTitle">{place.label}</Text>
          <Text variant="meta" tone="muted">
            Pickup at {place.address}, {place.postcode}
          </Text>
        </Stack>
        <Text variant="detailStrong" tone="primary">
          Change
        </Text>
      </Row>
    </Card>
  );
}

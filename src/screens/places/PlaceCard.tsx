import type { Place } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { IconButton } from '@/ui/IconButton';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/ToastProvider';

import { getPlaceIcon } from './place-shortcuts';

interface PlaceCardProps {
  place: Place;
  onEdit: () => void;
  onDelete: () => void;
}

export function PlaceCard({ place, onEdit, onDelete }: PlaceCardProps): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const updatePlace = useApiMutation('updatePlace', {
    onSuccess: () => toast.showSuccess(`${place.label} is now your default`),
    onError: (error) => toast.showFailure(getErrorMessage(error)),
  });

  return (
    <Card role="group" aria-label={place.label}>
      <Row gap="md" align="flex-start">
        <IconBadge
          icon={getPlaceIcon(place.label)}
          tone={place.isDefault ? 'success' : 'neutral'}
          size={44}
        />
        <Stack flex>
          <Row wrap>
            <Text variant="cardTitle">{place.label}</Text>
            {place.isDefault && <Pill tone="success" icon="checkmark" label="Default" />}
            {place.approximate && <Pill tone="warning" label="Approximate" />}
          </Row>
          <Text variant="detail">{place.address}</Text>
          <Text variant="meta" tone="muted">
            {place.postcode} · near {place.town}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        {!place.isDefault && (
          <Button
            flex
            variant="secondary"
            size="small"
            label="Set as default"
            disabled={isOffline}
            loading={updatePlace.isPending}
            onPress={() =>
              updatePlace.mutate({ params: { id: place.id }, body: { isDefault: true } })
            }
          />
        )}
        <Button
          flex
          variant="secondary"
          size="small"
          label="Edit"
          aria-label={`Edit ${place.label}`}
          disabled={isOffline}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${place.label}`}
          disabled={isOffline}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

import type { ReactNode } from 'react';

import { useApi } from '@/api/api-context';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { PhotoControls } from './PhotoControls';
import type { PhotoInput } from './use-photo-input';

const AVATAR_SIZE = 64;

interface ProfilePhotoFieldProps {
  name: string;
  photoUrl: string | null;
  input: PhotoInput;
  onRemove: () => void;
}

export function ProfilePhotoField({
  name,
  photoUrl,
  input,
  onRemove,
}: ProfilePhotoFieldProps): ReactNode {
  const api = useApi();
  const uri = input.pendingUri ?? (photoUrl && api.getUrl(photoUrl));
  return (
    <Card role="group" aria-label="Your photo">
      <Row gap="md">
        {uri ? (
          <Avatar name={name} uri={uri} size={AVATAR_SIZE} />
        ) : (
          <IconBadge icon="person-outline" tone="success" size={AVATAR_SIZE} />
        )}
        <Stack flex>
          <Text variant="label">Photo (optional)</Text>
          <Text variant="meta" tone="muted">
            It helps learners recognise you.
          </Text>
        </Stack>
        {photoUrl !== null && !input.isUploading && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label="Remove photo"
            onPress={onRemove}
          />
        )}
      </Row>
      <PhotoControls input={input} />
    </Card>
  );
}

import type { ReactNode } from 'react';

import { useUser } from '@/auth/session-context';
import { PhotoAvatar } from '@/components/PhotoAvatar';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function AccountCard({ photoUrl = null }: { photoUrl?: string | null }): ReactNode {
  const { name, email } = useUser();
  return (
    <Card variant="navy">
      <Row gap="md">
        <PhotoAvatar name={name ?? email} photoUrl={photoUrl} size={56} />
        <Stack flex>
          <Text variant="heading">{name ?? 'Your account'}</Text>
          <Text variant="detail" tone="muted">
            {email}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

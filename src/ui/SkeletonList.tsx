import type { ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

/** Placeholders in the shape of list cards. */
export function SkeletonList({ count = 3 }: { count?: number }): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={52} height={52} />
            <Stack flex gap="sm">
              <Skeleton width="55%" height={16} />
              <Skeleton width="80%" height={12} />
            </Stack>
            <Skeleton width={44} height={20} />
          </Row>
          <Divider />
          <Skeleton width="45%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

import type { ReactNode } from 'react';

import { layout } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { SkeletonGroup } from '@/ui/SkeletonGroup';
import { Stack } from '@/ui/Stack';

const COLUMN_OFFSET_HOURS = [0.5, 2, 0, 1, 2.5, 0.5, 1.5];
const PLACEHOLDER_HOURS = [2, 1, 1.5];

export function GridSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton height={32} />
        <Row gap="xs" align="flex-start">
          {COLUMN_OFFSET_HOURS.map((offsetHours, index) => (
            <Stack
              key={index}
              flex
              gap="xxxl"
              style={{ paddingTop: offsetHours * layout.touchTarget }}
            >
              {PLACEHOLDER_HOURS.map((hours) => (
                <Skeleton key={hours} height={hours * layout.touchTarget} />
              ))}
            </Stack>
          ))}
        </Row>
      </Card>
    </SkeletonGroup>
  );
}

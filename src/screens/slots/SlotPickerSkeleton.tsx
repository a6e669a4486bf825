import type { ReactNode } from 'react';

import { layout } from '@/theme/tokens';
import { Grid } from '@/ui/Grid';
import { Skeleton } from '@/ui/Skeleton';
import { SkeletonGroup } from '@/ui/SkeletonGroup';

import { PAGE_DAY_COUNT } from './slot-calendar';

export function SlotPickerSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton width="40%" height={22} />
      <Grid columns={PAGE_DAY_COUNT}>
        {Array.from({ length: PAGE_DAY_COUNT }, (_, index) => (
          <Skeleton key={index} height={70} />
        ))}
      </Grid>
      <Grid columns={4}>
        {Array.from({ length: 8 }, (_, index) => (
          <Skeleton key={index} height={layout.touchTarget} />
        ))}
      </Grid>
    </SkeletonGroup>
  );
}

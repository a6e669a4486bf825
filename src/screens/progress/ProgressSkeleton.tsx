import type { ReactNode } from 'react';

import { Skeleton } from '@/ui/Skeleton';
import { SkeletonGroup } from '@/ui/SkeletonGroup';

/** The summary, the tabs, one open skill group and two closed ones. */
const PLACEHOLDER_HEIGHTS = [130, 40, 240, 52, 52];

export function ProgressSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {PLACEHOLDER_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </SkeletonGroup>
  );
}

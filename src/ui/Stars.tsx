import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starValue: number): IconName {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}
      gap="none"
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(rating, starValue)} size={size} tone="amber" />
      ))}
    </Row>
  );
}

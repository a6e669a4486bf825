import { EARTH_RADIUS_KM, getWorldSize, KM_PER_MILE, type Coordinates } from '@kerbside/core';
import type { ReactNode } from 'react';

import { mapColorsByScheme } from '@/theme/map-colors';
import { useTheme } from '@/theme/ThemeProvider';

import { toViewportPoint, type Viewport } from './viewport';

const RING_MILES = [1, 2, 3, 5, 10, 20, 30, 50];
const MIN_RING_RADIUS = 70;
const RING_COUNT = 2;

interface DistanceRingsProps {
  viewport: Viewport;
  pickup: Coordinates;
}

/** Gives the map its scale, since it has no roads. */
export function DistanceRings({ viewport, pickup }: DistanceRingsProps): ReactNode {
  const { scheme, fonts } = useTheme();
  const { minorLabel } = mapColorsByScheme[scheme];
  const { x, y } = toViewportPoint(pickup, viewport);
  const parallelLengthKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos((pickup.lat * Math.PI) / 180);
  const pointsPerMile = (getWorldSize(viewport.zoom) * KM_PER_MILE) / parallelLengthKm;
  const rings = RING_MILES.map((miles) => ({ miles, radius: miles * pointsPerMile }))
    .filter(({ radius }) => radius >= MIN_RING_RADIUS)
    .slice(0, RING_COUNT);

  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      {rings.map(({ miles, radius }) => (
        <g
          key={miles}
          fill={minorLabel}
          fontFamily={fonts.semibold}
          fontSize={12}
          textAnchor="middle"
        >
          <circle
            cx={x}
            cy={y}
            r={radius}
            fill="none"
            stroke={minorLabel}
            strokeDasharray="3 5"
            opacity={0.5}
          />
          <text x={x} y={y - radius - 4}>
            {miles} mi
          </text>
        </g>
      ))}
    </svg>
  );
}

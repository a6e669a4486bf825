import type { Coordinates } from '@kerbside/core';
import type { ReactNode } from 'react';

import { PICKUP_MARKER_SIZE, type PlacedPin } from '@/device/map/place-pins';
import { mapColorsByScheme } from '@/theme/map-colors';
import { useTheme } from '@/theme/ThemeProvider';

import { getDistanceRing } from './distance-ring';
import { placeLabels } from './labels';
import { toViewportPoint, type Viewport } from './viewport';

interface AnnotationsProps {
  viewport: Viewport;
  /** The height at the bottom edge that stays free of labels. */
  bottomInset: number;
  pickup: Coordinates;
  /** Their boxes are relative to the viewport. */
  placedPins: readonly PlacedPin[];
}

/** Names, the distance ring, and a line from each displaced pin to its true position. */
export function Annotations({
  viewport,
  bottomInset,
  pickup,
  placedPins,
}: AnnotationsProps): ReactNode {
  const { scheme, fonts } = useTheme();
  const colors = mapColorsByScheme[scheme];
  const textStyles = {
    city: { fontFamily: fonts.display, fill: colors.label },
    town: { fontFamily: fonts.semibold, fill: colors.label },
    distance: { fontFamily: fonts.semibold, fill: colors.minorLabel },
    outcode: { fontFamily: fonts.regular, fill: colors.minorLabel },
  };
  const pickupPoint = toViewportPoint(pickup, viewport);
  const ring = getDistanceRing(pickup, viewport);
  const markerBoxes = [
    { ...pickupPoint, width: PICKUP_MARKER_SIZE },
    ...placedPins.map(({ box }) => box),
  ];
  const labels = placeLabels(
    { ...viewport, height: viewport.height - bottomInset },
    markerBoxes.map((box) => ({ ...box, height: PICKUP_MARKER_SIZE })),
    ring.label,
  );

  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <circle
        cx={pickupPoint.x}
        cy={pickupPoint.y}
        r={ring.radius}
        fill="none"
        stroke={colors.minorLabel}
        strokeDasharray="3 5"
        opacity={0.6}
      />
      <g
        textAnchor="middle"
        stroke={colors.labelHalo}
        strokeWidth={3}
        strokeLinejoin="round"
        paintOrder="stroke"
      >
        {labels.map(({ text, kind, x, y, height }, index) => (
          <text
            key={index}
            x={x}
            y={y}
            fontSize={height}
            dominantBaseline="central"
            {...textStyles[kind]}
          >
            {text}
          </text>
        ))}
      </g>
      {placedPins
        .filter(({ isDisplaced }) => isDisplaced)
        .map(({ pin, box }) => {
          const { x, y } = toViewportPoint(pin, viewport);
          return (
            <g key={pin.id} stroke={colors.minorLabel} fill={colors.minorLabel} opacity={0.7}>
              <line x1={x} y1={y} x2={box.x} y2={box.y} />
              <circle cx={x} cy={y} r={2} />
            </g>
          );
        })}
    </svg>
  );
}

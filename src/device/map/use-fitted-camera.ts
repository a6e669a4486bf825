import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { getFittedCamera, type Camera, type Size } from './map-layout';
import type { MapViewProps } from './map-view';

interface FittedCamera {
  /** Null until the map's container has been measured. */
  fit: { camera: Camera; size: Size } | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits the pickup and the pins into the part of the map that is above `bottomInset`. */
export function useFittedCamera({ pickup, pins, bottomInset }: MapViewProps): FittedCamera {
  const [size, setSize] = useState<Size | null>(null);
  return {
    fit: size && {
      size,
      camera: getFittedCamera([pickup, ...pins], { ...size, height: size.height - bottomInset }),
    },
    onLayout: (event) => {
      const { width, height } = event.nativeEvent.layout;
      // A screen that is covered by another can report an empty layout.
      if (width > 0 && height > 0) setSize({ width, height });
    },
  };
}

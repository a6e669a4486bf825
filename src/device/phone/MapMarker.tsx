import { useEffect, useState, type ReactNode } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 500;

/**
 * Google Maps draws a marker's children as a bitmap, which it retakes continuously while it tracks
 * changes. This stops tracking after the first paint, so give changed children a new `key`.
 */
export function MapMarker(props: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} />;
}

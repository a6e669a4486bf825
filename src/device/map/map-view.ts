import type { Coordinates } from '@kerbside/core';

export interface MapPin extends Coordinates {
  id: string;
  /** The text on the pin, such as "£40". */
  label: string;
  accessibleName: string;
}

/** The view refits whenever the positions of `pickup` and `pins` change. */
export interface MapViewProps {
  pickup: Coordinates;
  pins: readonly MapPin[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** The height in points that an overlay covers at the bottom edge. */
  bottomInset: number;
}

import { areBoxesOverlapping, type Box } from '@/device/map/map-layout';

import mapData from './data/map-data.json';
import { toViewportPoint, type Viewport } from './viewport';

const CITY_POPULATION = 100_000;
const MIN_OUTCODE_ZOOM = 10.5;
const CHARACTER_WIDTH_EM = 0.58;
const LABEL_SPACING = 22;
/** The vertical offsets tried, in order, when a pin covers a label's own position. */
const LABEL_OFFSETS = [0, 14, -14, 28, -28];
const FONT_SIZES = { city: 18, town: 12, outcode: 12 };

type LabelKind = keyof typeof FONT_SIZES;

export interface MapLabel extends Box {
  text: string;
  kind: LabelKind;
}

function listCandidates(viewport: Viewport): MapLabel[] {
  const createLabel = ([name, lat, lng]: (string | number)[], kind: LabelKind): MapLabel => ({
    ...toViewportPoint({ lat: Number(lat), lng: Number(lng) }, viewport),
    text: String(name),
    kind,
    width: String(name).length * FONT_SIZES[kind] * CHARACTER_WIDTH_EM,
    height: FONT_SIZES[kind],
  });
  const outcodes = viewport.zoom >= MIN_OUTCODE_ZOOM ? mapData.outcodes : [];
  return [
    ...mapData.towns.map((row) =>
      createLabel(row, Number(row[3]) >= CITY_POPULATION ? 'city' : 'town'),
    ),
    ...outcodes.map((row) => createLabel(row, 'outcode')),
  ];
}

function isInside({ x, y, width, height }: Box, viewport: Viewport): boolean {
  return (
    x > width / 2 && x < viewport.width - width / 2 && y > height && y < viewport.height - height
  );
}

/** Returns the labels that fit around `obstacles`. Larger towns take precedence. */
export function placeLabels(viewport: Viewport, obstacles: readonly Box[]): MapLabel[] {
  const occupied = [...obstacles];
  const labels: MapLabel[] = [];
  for (const candidate of listCandidates(viewport)) {
    if (!isInside(candidate, viewport)) continue;
    const label = LABEL_OFFSETS.map((offset) => ({ ...candidate, y: candidate.y + offset })).find(
      (box) =>
        isInside(box, viewport) && !obstacles.some((other) => areBoxesOverlapping(box, other)),
    );
    if (!label || occupied.some((other) => areBoxesOverlapping(label, other))) continue;
    labels.push(label);
    occupied.push({
      ...label,
      width: label.width + LABEL_SPACING,
      height: label.height + 2 * LABEL_SPACING,
    });
  }
  return labels;
}

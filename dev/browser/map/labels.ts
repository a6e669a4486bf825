import type { Point } from '@kerbside/core';

import { areBoxesOverlapping, type Box } from '@/device/map/map-layout';

import mapData from './data/map-data.json';
import { toViewportPoint, type Viewport } from './viewport';

const CITY_POPULATION = 100_000;
const MIN_OUTCODE_ZOOM = 10.5;
const CHARACTER_WIDTH_EM = 0.58;
const LABEL_SPACING = 22;
const OFFSET_STEPS = [0, 10, -10, 20, -20, 30, -30, 40, -40];
/** Tried nearest first when a pin covers a label's own position. */
const LABEL_OFFSETS = OFFSET_STEPS.flatMap((x) => OFFSET_STEPS.map((y) => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);
/** A city is large enough to stay under a label that has moved further. */
const MAX_OFFSETS = { city: 60, town: 30, outcode: 10, distance: 20 };
const FONT_SIZES = { city: 18, town: 12, outcode: 12, distance: 12 };

type LabelKind = keyof typeof FONT_SIZES;

export interface MapLabel extends Box {
  text: string;
  kind: LabelKind;
}

export function createLabel(text: string, kind: LabelKind, point: Point): MapLabel {
  const height = FONT_SIZES[kind];
  return { ...point, text, kind, height, width: text.length * height * CHARACTER_WIDTH_EM };
}

function listCandidates(viewport: Viewport): MapLabel[] {
  const toLabel = ([name, lat, lng]: (string | number)[], kind: LabelKind): MapLabel =>
    createLabel(
      String(name),
      kind,
      toViewportPoint({ lat: Number(lat), lng: Number(lng) }, viewport),
    );
  const outcodes = viewport.zoom >= MIN_OUTCODE_ZOOM ? mapData.outcodes : [];
  return [
    ...mapData.towns.map((row) =>
      toLabel(row, Number(row[3]) >= CITY_POPULATION ? 'city' : 'town'),
    ),
    ...outcodes.map((row) => toLabel(row, 'outcode')),
  ];
}

function isInside({ x, y, width, height }: Box, viewport: Viewport): boolean {
  const margin = (width + height) / 2;
  return x > margin && x < viewport.width - margin && y > height && y < viewport.height - height;
}

/** Returns the labels that fit around `obstacles`. Larger towns take precedence. */
export function placeLabels(
  viewport: Viewport,
  obstacles: readonly Box[],
  ringLabel: MapLabel,
): MapLabel[] {
  const occupied = [...obstacles];
  const labels: MapLabel[] = [];
  for (const candidate of [ringLabel, ...listCandidates(viewport)]) {
    if (!isInside(candidate, viewport)) continue;
    const label = LABEL_OFFSETS.filter(
      ({ x, y }) => Math.hypot(x, y) <= MAX_OFFSETS[candidate.kind],
    )
      .map(({ x, y }) => ({ ...candidate, x: candidate.x + x, y: candidate.y + y }))
      .find(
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

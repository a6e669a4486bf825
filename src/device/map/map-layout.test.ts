import { toMercatorPoint } from '@kerbside/core';
import fc from 'fast-check';

import { areBoxesOverlapping, getFittedCamera, MAX_ZOOM, MIN_ZOOM } from './map-layout';
import { placePins } from './place-pins';

const PICKUP = { lat: 53.82, lng: -1.58 };
const VIEWPORT = { width: 358, height: 400 };

const pinArbitrary = fc.record({
  id: fc.uuid(),
  label: fc.constantFrom('£40', '£37.50'),
  accessibleName: fc.constant('Sam Okafor'),
  lat: fc.integer({ min: 5378, max: 5386 }).map((value) => value / 100),
  lng: fc.integer({ min: -162, max: -154 }).map((value) => value / 100),
});
const pinsArbitrary = fc.array(pinArbitrary, { maxLength: 40, size: 'max' });

test('no two placed pins overlap at any zoom', () => {
  fc.assert(
    fc.property(pinsArbitrary, fc.integer({ min: MIN_ZOOM, max: MAX_ZOOM }), (pins, zoom) => {
      const boxes = placePins(pins, PICKUP, zoom).map(({ box }) => box);
      const overlapping = boxes.filter((box, index) =>
        boxes.slice(0, index).some((other) => areBoxesOverlapping(box, other)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a pin with free space stays on its position', () => {
  const pin = { id: '1', label: '£40', accessibleName: 'Sam Okafor', lat: 53.9, lng: -1.5 };
  expect(placePins([pin], PICKUP, 12)).toMatchObject([
    { box: toMercatorPoint(pin, 12), isDisplaced: false },
  ]);
});

test('the fitted camera shows every position', () => {
  fc.assert(
    fc.property(pinsArbitrary, (pins) => {
      const positions = [PICKUP, ...pins];
      const { center, zoom } = getFittedCamera(positions, VIEWPORT);
      const centerPoint = toMercatorPoint(center, zoom);
      for (const { x, y } of positions.map((position) => toMercatorPoint(position, zoom))) {
        expect(Math.abs(x - centerPoint.x)).toBeLessThan(VIEWPORT.width / 2);
        expect(Math.abs(y - centerPoint.y)).toBeLessThan(VIEWPORT.height / 2);
      }
    }),
    { seed: 1, numRuns: 40, examples: [[[]]] },
  );
});

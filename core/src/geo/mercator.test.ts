import { expect, test } from 'vitest';
import { fromMercatorPoint, toMercatorPoint } from './mercator.ts';

const LONDON = { lat: 51.5074, lng: -0.1278 };

test('central London is in map tile 511/340 at zoom 10', () => {
  const { x, y } = toMercatorPoint(LONDON, 10);
  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([511, 340]);
});

test('fromMercatorPoint inverts toMercatorPoint', () => {
  expect(fromMercatorPoint(toMercatorPoint(LONDON, 12.5), 12.5)).toEqual({
    lat: expect.closeTo(LONDON.lat, 8),
    lng: expect.closeTo(LONDON.lng, 8),
  });
});

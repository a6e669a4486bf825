import { useEffect, useRef, useState, type ReactNode } from 'react';

import { mapColorsByScheme, type MapColors } from '@/theme/map-colors';
import { useTheme } from '@/theme/ThemeProvider';

import mapData from './data/map-data.json';
import { toViewportPoint, type Viewport } from './viewport';

const terrainAsset: { uri: string } = require('./data/terrain.png');

const GREY_COUNT = 256;
/** In image pixels. Blurring before the colour lookup turns square pixels into smooth outlines. */
const BLUR_RADIUS = 0.45;

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2d context');
  return context;
}

/** Maps each grey value to an RGBA pixel. `edgeWidth`, in levels, antialiases the outlines. */
function createPalette(colors: MapColors, edgeWidth: number): Uint32Array {
  const levelColors = [colors.water, colors.countryside, colors.suburb, colors.town, colors.centre];
  const context = getContext(document.createElement('canvas'));
  const gradient = context.createLinearGradient(0, 0, GREY_COUNT, 0);
  const solidRadius = (1 - edgeWidth) / 2;
  const maxLevel = levelColors.length - 1;
  levelColors.forEach((color, level) => {
    gradient.addColorStop(Math.max(0, level - solidRadius) / maxLevel, color);
    gradient.addColorStop(Math.min(maxLevel, level + solidRadius) / maxLevel, color);
  });
  context.fillStyle = gradient;
  context.fillRect(0, 0, GREY_COUNT, 1);
  return new Uint32Array(context.getImageData(0, 0, GREY_COUNT, 1).data.buffer);
}

function drawTerrain(
  canvas: HTMLCanvasElement,
  image: ImageBitmap,
  viewport: Viewport,
  colors: MapColors,
): void {
  const pixelRatio = window.devicePixelRatio;
  const scale = 2 ** (viewport.zoom - mapData.terrain.zoom) * pixelRatio;
  const corner = toViewportPoint(mapData.terrain.northWest, viewport);
  canvas.width = viewport.width * pixelRatio;
  canvas.height = viewport.height * pixelRatio;

  const context = getContext(canvas);
  context.filter = `blur(${BLUR_RADIUS * scale}px)`;
  context.drawImage(
    image,
    corner.x * pixelRatio,
    corner.y * pixelRatio,
    image.width * scale,
    image.height * scale,
  );

  const palette = createPalette(colors, Math.min(1, 1 / scale));
  const imageData = context.getImageData(0, 0, canvas.width, canvas.height);
  const pixels = new Uint32Array(imageData.data.buffer);
  pixels.set(pixels.map((pixel) => palette[pixel % GREY_COUNT] ?? 0));
  context.putImageData(imageData, 0, 0);
}

async function loadTerrainImage(): Promise<ImageBitmap> {
  const response = await fetch(terrainAsset.uri);
  return createImageBitmap(await response.blob());
}

/** Sea, open land, and built-up areas shaded by their density of postcodes. */
export function Terrain({ viewport }: { viewport: Viewport }): ReactNode {
  const colors = mapColorsByScheme[useTheme().scheme];
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [image, setImage] = useState<ImageBitmap | null>(null);

  useEffect(() => {
    // Offline, the labels and pins stay on the plain background.
    loadTerrainImage().then(setImage, () => setImage(null));
  }, []);

  useEffect(() => () => image?.close(), [image]);

  useEffect(() => {
    if (canvasRef.current && image) drawTerrain(canvasRef.current, image, viewport, colors);
  }, [image, viewport, colors]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', background: colors.suburb }}
    />
  );
}

import sharp from 'sharp';

/** Returns a plain image; chain an output format and `toBuffer()`. */
export function createImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

import { Refusal, type UploadKind } from '@kerbside/core';
import sharp, { type ResizeOptions } from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 64;

const RESIZE_OPTIONS: Record<UploadKind, ResizeOptions> = {
  // The largest avatar on a 3x screen.
  photo: { width: 384, height: 384, fit: 'cover' },
  // Large enough for the reviewer to read small print.
  badge: { width: 2000, height: 2000, fit: 'inside', withoutEnlargement: true },
};

function refuseFormat(): never {
  throw new Refusal('unsupported_media', 'Choose a JPEG, PNG or WebP photo', 'file');
}

function refuseDamagedImage(): never {
  throw new Refusal('invalid_input', 'That photo is damaged. Choose another', 'file');
}

/** Validates `input` by its content, and returns an upright, resized JPEG without metadata. */
export async function processImage(input: Buffer, kind: UploadKind): Promise<Buffer> {
  if (input.length === 0) refuseFormat();
  // Some phone cameras write JPEGs that decode with warnings. The pixel limit is checked below.
  const image = sharp(input, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseFormat);
  if (!ACCEPTED_FORMATS.includes(format)) refuseFormat();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal('too_large', `Choose a photo under ${MAX_MEGAPIXELS} megapixels`, 'file');
  }
  return image
    .autoOrient()
    .resize(RESIZE_OPTIONS[kind])
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseDamagedImage);
}

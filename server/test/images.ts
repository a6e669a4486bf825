import type { UploadKind } from '@kerbside/core';
import sharp from 'sharp';
import type { ApiClient } from './api-client.ts';

/** Returns a plain image; chain an output format and `toBuffer()`. */
export function createImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

/** Uploads a plain JPEG and returns its URL. */
export async function uploadImage(api: ApiClient, kind: UploadKind): Promise<string> {
  const file = await createImage().jpeg().toBuffer();
  return (await api.callRoute('createUpload', { query: { kind }, file })).url;
}

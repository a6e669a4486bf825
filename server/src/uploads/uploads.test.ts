import { crc32 } from 'node:zlib';
import { LIMITS, type UploadKind } from '@kerbside/core';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import type { TestUser } from '../../test/factories.ts';
import { createImage } from '../../test/images.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();
const jpeg = await createImage().jpeg().toBuffer();
let owner: TestUser;

beforeEach(async () => {
  owner = await server.createInstructor();
});

function uploadFile(kind: UploadKind, file: Uint8Array) {
  return owner.api.sendRequest('createUpload', { query: { kind }, file });
}

function downloadFile(path: string, token = '') {
  return fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
}

async function readMetadata(path: string) {
  return sharp(await (await downloadFile(path, owner.token)).arrayBuffer()).metadata();
}

test.for(['jpeg', 'png', 'webp'] as const)(
  'a %s photo is served as a JPEG at display size',
  async (format) => {
    const { body } = await uploadFile('photo', await createImage().toFormat(format).toBuffer());

    expect(await readMetadata(body.url)).toMatchObject({ format: 'jpeg', width: 384, height: 384 });
  },
);

test('a photo loads from any origin without a token and is cacheable', async () => {
  const { body } = await uploadFile('photo', jpeg);

  const response = await downloadFile(body.url);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cross-origin-resource-policy': 'cross-origin',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('an image is rotated by its EXIF orientation', async () => {
  const { body } = await uploadFile(
    'badge',
    await createImage(800, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(await readMetadata(body.url)).toMatchObject({ width: 600, height: 800 });
});

test('an image loses its EXIF data', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 49/1 0/1' } };
  const { body } = await uploadFile('photo', await createImage().withExif(exif).jpeg().toBuffer());

  expect((await readMetadata(body.url)).exif).toBeUndefined();
});

test('a badge photo is served to its owner only', async () => {
  const { body } = await uploadFile('badge', jpeg);
  const tokens = [
    owner.token,
    (await server.createInstructor()).token,
    (await server.createLearner()).token,
    '',
  ];

  const responses = await Promise.all(tokens.map((token) => downloadFile(body.url, token)));

  expect(responses.map(({ status }) => status)).toEqual([200, 404, 404, 401]);
});

test('a badge photo is not served by the public photo route', async () => {
  const { body } = await uploadFile('badge', jpeg);

  expect((await downloadFile(body.url.replace('badges', 'photos'))).status).toBe(404);
});

test.for([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', await createImage(8, 8).gif().toBuffer()],
  ['text', Buffer.from('not an image')],
  ['an empty file', Buffer.alloc(0)],
] as const)('%s labelled as JPEG is refused', async ([, file]) => {
  expect(await uploadFile('photo', file)).toMatchObject({
    status: 415,
    body: { message: 'Choose a JPEG, PNG or WebP photo', field: 'file' },
  });
});

test('a truncated image is refused', async () => {
  const response = await uploadFile('photo', jpeg.subarray(0, jpeg.length / 2));

  expect(response).toMatchObject({
    status: 400,
    body: { message: 'That photo is damaged. Choose another' },
  });
});

test.for([1, LIMITS.uploadBytes * 2])(
  'a file %i bytes over the limit is refused',
  async (excessBytes) => {
    const response = await uploadFile('photo', Buffer.alloc(LIMITS.uploadBytes + excessBytes));

    expect(response).toMatchObject({
      status: 413,
      body: { message: 'Choose a photo under 10 MB' },
    });
  },
);

test('a small file that declares 900 megapixels is refused', async () => {
  // The IHDR chunk holds the width at byte 16, the height at 20 and its checksum at 29.
  const png = await createImage(8, 8).png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  expect(await uploadFile('photo', png)).toMatchObject({
    status: 413,
    body: { message: 'Choose a photo under 64 megapixels' },
  });
});

test.for(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
  'a %s body without a file is refused',
  async (contentType) => {
    const response = await owner.api.sendRequest('createUpload', {
      query: { kind: 'photo' },
      body: {},
      headers: { 'content-type': contentType },
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'file' } });
  },
);

import { randomUUID } from 'node:crypto';
import { Refusal, type UploadKind } from '@kerbside/core';
import { getUploadUrl } from '../../../server/src/uploads/upload-url.ts';
import type { Handlers, UserContext } from '../handler-types.ts';

function createImageResponse({ content }: { content: Uint8Array }): Response {
  return new Response(new Uint8Array(content), { headers: { 'content-type': 'image/jpeg' } });
}

export function assertOwnUpload(
  { store, user }: UserContext,
  kind: UploadKind,
  url: string,
  field: string,
): void {
  const uploads = store.uploads.listRows({ ownerId: user.id, kind });
  if (uploads.some(({ id }) => getUploadUrl(kind, id) === url)) return;
  throw new Refusal('invalid_input', 'We could not find that photo. Add it again', field);
}

export const uploadHandlers = {
  createUpload({ store, user, query: { kind }, file }) {
    const { id } = store.uploads.saveRow({
      id: randomUUID(),
      ownerId: user.id,
      kind,
      content: file,
    });
    return { url: getUploadUrl(kind, id) };
  },

  getPhoto: ({ store, params }) =>
    createImageResponse(store.uploads.getRow({ ...params, kind: 'photo' })),

  getBadgeImage: ({ store, user, params }) =>
    createImageResponse(store.uploads.getRow({ ...params, kind: 'badge', ownerId: user.id })),

  // Review links come from the database console, so this server never issues a valid one.
  getBadgeImageForReview() {
    throw new Refusal('not_found', 'This submission is no longer waiting for review');
  },
} satisfies Partial<Handlers>;

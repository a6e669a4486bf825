import { routes, type UploadKind } from '@kerbside/core';

const URL_PREFIXES: Record<UploadKind, string> = {
  photo: routes.getPhoto.path.replace(':id', ''),
  badge: routes.getBadgeImage.path.replace(':id', ''),
};

/** Returns the path on this server that serves the upload. */
export function getUploadUrl(kind: UploadKind, uploadId: string): string {
  return URL_PREFIXES[kind] + uploadId;
}

export function getPhotoUrl(photoUploadId: string | null): string | null {
  return photoUploadId && getUploadUrl('photo', photoUploadId);
}

/** `getPhotoUrl` as an SQL expression on `instructor_profiles`. */
export const PHOTO_URL_SQL = `'${getUploadUrl('photo', '')}' || photo_upload_id`;

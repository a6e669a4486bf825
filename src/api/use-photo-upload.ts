import type { RouteResponse, UploadKind } from '@kerbside/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Photo } from '@/device/device-parts';

import { useApi } from './api-context';

interface PhotoUpload {
  upload: UseMutationResult<RouteResponse<'createUpload'>, Error, Photo>;
  /** The fraction of the latest upload that has been sent, from 0 to 1. */
  progress: number;
}

export function usePhotoUpload(kind: UploadKind): PhotoUpload {
  const api = useApi();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (photo: Photo) => api.uploadPhoto(kind, photo, setProgress),
    onMutate: () => setProgress(0),
  });
  return { upload, progress };
}

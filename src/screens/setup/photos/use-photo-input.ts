import type { UploadKind } from '@kerbside/core';
import { useState } from 'react';

import { getErrorMessage, isRefusal } from '@/api/api-error';
import { usePhotoUpload } from '@/api/use-photo-upload';
import { useDevice } from '@/device/device-context';
import type { Photo, PhotoSource } from '@/device/device-parts';

const PICKER_MESSAGES = {
  denied:
    'Kerbside can’t use your camera. Allow it in your phone’s settings, or choose a photo instead.',
  failed: 'We couldn’t open that photo. Try another one.',
};

export interface PhotoInput {
  selectPhoto: (source: PhotoSource) => Promise<void>;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
  /** The local file, while it is being uploaded. */
  pendingUri: string | null;
  errorMessage: string | null;
  /** Null unless sending the same photo again could succeed. */
  retryUpload: (() => void) | null;
}

/** Picks a photo, uploads it at once, and passes its URL to `onUploaded`. */
export function usePhotoInput(kind: UploadKind, onUploaded: (url: string) => void): PhotoInput {
  const { pickPhoto } = useDevice();
  const { upload, progress } = usePhotoUpload(kind);
  const [pickerMessage, setPickerMessage] = useState<string | null>(null);

  function uploadPhoto(photo: Photo): void {
    setPickerMessage(null);
    upload.mutate(photo, { onSuccess: ({ url }) => onUploaded(url) });
  }

  async function selectPhoto(source: PhotoSource): Promise<void> {
    const result = await pickPhoto(source);
    if (result.status === 'picked') {
      uploadPhoto(result.photo);
    } else if (result.status !== 'cancelled') {
      upload.reset();
      setPickerMessage(PICKER_MESSAGES[result.status]);
    }
  }

  return {
    selectPhoto,
    isUploading: upload.isPending,
    progress,
    pendingUri: upload.isPending ? upload.variables.uri : null,
    errorMessage: upload.isError ? getErrorMessage(upload.error) : pickerMessage,
    retryUpload:
      upload.isError && !isRefusal(upload.error) ? () => uploadPhoto(upload.variables) : null,
  };
}

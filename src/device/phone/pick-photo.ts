import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Photo, PhotoResult, PhotoSource } from '@/device/device-parts';

/** Keeps a badge number legible and an upload quick on mobile data. */
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.85;

/** iPhones produce HEIC, which the server cannot decode. */
async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // React Native's XMLHttpRequest, which reports upload progress, streams form parts by URI.
  return { uri: jpeg.uri, formPart: { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  try {
    // The system library picker runs outside the app and needs no permission.
    if (source === 'camera') {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', photo: await convertToJpeg(asset) };
  } catch {
    // The device has no camera, or the file is not a decodable image.
    return { status: 'failed' };
  }
}

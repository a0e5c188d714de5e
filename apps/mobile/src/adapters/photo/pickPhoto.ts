import { delay } from 'es-toolkit';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPickResult, PhotoSource } from '../../services/PhotoServices';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.8;
const IOS_PICKER_DISMISSAL_MS = 600;

/** Encoding writes only the pixels, which drops the EXIF data of `asset` and its location. */
async function saveDownscaledJpeg({ uri, width, height }: ImagePickerAsset): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return new File(savedImage.uri);
}

/** The system photo picker runs outside the app, so only the camera needs a permission. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'camera') {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
  }

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  // The picker resolves while it is still closing. A Modal below it that closes during that time
  // stays on screen, invisible, and blocks every touch.
  if (Platform.OS === 'ios') await delay(IOS_PICKER_DISMISSAL_MS);

  const jpegFile = await saveDownscaledJpeg(asset);
  const jpegBase64 = await jpegFile.base64();
  // Both files are temporary copies in the app's cache directory.
  jpegFile.delete();
  new File(asset.uri).delete();
  return { status: 'picked', jpegBase64 };
}

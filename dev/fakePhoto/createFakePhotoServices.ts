import type { PhotoServices } from '@workout-meal-log/mobile/src/services/PhotoServices';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { requestPermission } from '../fakeDevice';
import { drawPlateJpeg } from './drawPlateJpeg';

/** The camera and the library both return the same drawn plate. */
export function createFakePhotoServices({ device }: FakeCoreServices): PhotoServices {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && (await requestPermission(device, 'camera')) === 'denied') {
        return { status: 'denied' };
      }
      return { status: 'picked', jpegBase64: drawPlateJpeg() };
    },
  };
}

import type { PhotoServices } from '../../services/PhotoServices';
import { pickPhoto } from './pickPhoto';

export function createNativePhotoServices(): PhotoServices {
  return { pickPhoto };
}

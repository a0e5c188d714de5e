import { MAX_PHOTO_PIXELS } from '@workout-meal-log/domain/coach';
import sharp from 'sharp';

import { ApiError } from '../../http/errors';

// Enough for a model to recognize a plate, at a small number of image tokens.
const MAX_EDGE_PX = 1024;
const JPEG_QUALITY = 80;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

function rejectUnreadableImage(): never {
  throw new ApiError('invalidRequest', 'The body must be a complete JPEG, PNG or WebP image');
}

/** Returns `image` as an upright JPEG of bounded size, without EXIF or any other metadata. */
export async function normalizePhoto(image: Buffer): Promise<Buffer> {
  if (image.length === 0) rejectUnreadableImage();

  // Reading the header decodes no pixels.
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadableImage();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'payloadTooLarge',
      `A photo must have at most ${MAX_PHOTO_PIXELS} pixels, received ${width} × ${height}`,
    );
  }

  return sharp(image)
    .autoOrient()
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

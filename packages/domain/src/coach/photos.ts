import { z } from 'zod';

import { idSchema } from '../fields';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/**
 * The path parameters of `/api/photos/:id`, and the response to `PUT`. The client generates `id`.
 * `PUT` takes the bytes of a JPEG, PNG or WebP image as its body; `GET` returns a JPEG.
 */
export const photoReferenceSchema = z.object({ id: idSchema });

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoServices {
  /** Opens the system camera or photo picker. The JPEG is downscaled and has no EXIF data. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
}

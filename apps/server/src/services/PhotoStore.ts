/** Both ids are validated UUIDs. */
export interface PhotoKey {
  userId: string;
  photoId: string;
}

export interface PhotoStore {
  /** Replaces any photo with the same key. */
  savePhoto: (key: PhotoKey, jpeg: Buffer) => Promise<void>;
  /** Returns `null` when there is no such photo. */
  readPhoto: (key: PhotoKey) => Promise<Buffer | null>;
  listPhotoIds: (userId: string) => Promise<string[]>;
  deleteUserPhotos: (userId: string) => Promise<void>;
}

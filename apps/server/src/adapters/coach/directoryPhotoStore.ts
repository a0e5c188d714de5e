import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoKey, PhotoStore } from '../../services/PhotoStore';

const EXTENSION = '.jpg';
const OWNER_ONLY_DIRECTORY_MODE = 0o700;

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Stores each photo at `users/{userId}/photos/{photoId}.jpg` under `rootDirectory`. */
export function createDirectoryPhotoStore(rootDirectory: string): PhotoStore {
  function getUserDirectory(userId: string): string {
    return path.join(rootDirectory, 'users', userId);
  }

  function getPhotoDirectory(userId: string): string {
    return path.join(getUserDirectory(userId), 'photos');
  }

  function getPhotoPath({ userId, photoId }: PhotoKey): string {
    return path.join(getPhotoDirectory(userId), `${photoId}${EXTENSION}`);
  }

  return {
    async savePhoto(key, jpeg) {
      const photoPath = getPhotoPath(key);
      await mkdir(path.dirname(photoPath), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
      // A rename is atomic, so a concurrent read never gets part of a file.
      const temporaryPath = `${photoPath}.${randomUUID()}.tmp`;
      await writeFile(temporaryPath, jpeg);
      await rename(temporaryPath, photoPath);
    },

    async readPhoto(key) {
      try {
        return await readFile(getPhotoPath(key));
      } catch (error) {
        if (isMissingFileError(error)) return null;
        throw error;
      }
    },

    async listPhotoIds(userId) {
      try {
        const fileNames = await readdir(getPhotoDirectory(userId));
        return fileNames
          .filter((fileName) => fileName.endsWith(EXTENSION))
          .map((fileName) => path.basename(fileName, EXTENSION));
      } catch (error) {
        if (isMissingFileError(error)) return [];
        throw error;
      }
    },

    deleteUserPhotos: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}

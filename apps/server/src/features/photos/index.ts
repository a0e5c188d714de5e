export { createPhotoRoutes } from './photoRoutes';

export { Photo } from './Photo';
export { PhotoButton } from './PhotoButton';
export { deletePhoto } from './photoQueries';
export { uploadPhoto } from './photoTransfer';

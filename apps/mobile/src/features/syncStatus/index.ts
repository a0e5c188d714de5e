export { SyncBanner } from './SyncBanner';

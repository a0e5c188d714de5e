export { SyncBanner, SyncStatusBanner } from './SyncBanner';

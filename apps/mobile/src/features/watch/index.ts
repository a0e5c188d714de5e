export { startWatchSync } from './startWatchSync';
export { WatchConnectionRow } from './WatchConnectionRow';

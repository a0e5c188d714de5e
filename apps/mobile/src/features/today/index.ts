export { FirstSyncScreen } from './FirstSyncScreen';
export { TodayScreen } from './TodayScreen';

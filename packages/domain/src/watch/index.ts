export * from './applyWatchAction';
export { mergeWatchEvent } from './mergeWatchEvent';
export * from './messages';
export * from './toPlayerState';
export { getWatchUnits, toWatchWorkout, type WatchSetText } from './toWatchWorkout';
export * from './watchResults';
export {
  INITIAL_WATCH_STATE,
  listSendableEvents,
  listStartablePlans,
  receiveSnapshot,
  type WatchState,
  type WatchSummary,
} from './watchState';
export {
  canFinish,
  canPause,
  getClockMs,
  getCurrentSet,
  getWatchElapsedSec,
} from './workoutActions';

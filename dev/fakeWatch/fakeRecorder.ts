import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import {
  getWatchElapsedSec,
  type WatchMessage,
  type WatchSummary,
  type WatchWorkout,
} from '@workout-meal-log/domain/watch';
import { range } from 'es-toolkit';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { appendHealthChange } from '../fakeHealth/editFakeHealth';
import { createWatchRecord } from '../fakeHealth/sampleRecords';
import { dispatchWatchAction } from './editFakeWatch';

const TICK_INTERVAL_MS = 250;
const SAMPLE_INTERVAL_SEC = 5;
const HEART_RATE = { meanBpm: 128, amplitudeBpm: 14, periodSec: 170 };
const SPEED_M_PER_SEC = 3;
const KCAL_PER_SEC = 0.12;

export function computeBpm(elapsedSec: number): number {
  const { meanBpm, amplitudeBpm, periodSec } = HEART_RATE;
  return Math.round(meanBpm + amplitudeBpm * Math.sin((2 * Math.PI * elapsedSec) / periodSec));
}

function computeTotals(workout: WatchWorkout, nowMs: number): { distanceM: number; kcal: number } {
  const elapsedSec = getWatchElapsedSec(workout, nowMs);
  const distanceM = isEnduranceType(workout.type) ? elapsedSec * SPEED_M_PER_SEC : 0;
  return { distanceM, kcal: elapsedSec * KCAL_PER_SEC };
}

function saveToHealthStore(core: FakeCoreServices, { workout, endedAtMs }: WatchSummary): void {
  const durationSec = Math.round(getWatchElapsedSec(workout, endedAtMs));
  const heartRates = range(0, durationSec, SAMPLE_INTERVAL_SEC).map((offsetSec) => ({
    timeMs: workout.startedAtMs + offsetSec * MS_PER_SECOND,
    bpm: computeBpm(offsetSec),
  }));
  const record = {
    ...createWatchRecord(core.createId()),
    ...computeTotals(workout, endedAtMs),
    syncIdentifier: `workout-meal-log/watch/${workout.id}`,
    type: workout.type,
    title: workout.title,
    startedAt: new Date(workout.startedAtMs).toISOString(),
    durationSec,
    heartRates,
    locations: [],
    pauses: [],
    needsRouteConsent: false,
  };
  appendHealthChange(core.device, 'workouts', { record });
}

/** Runs the timers and sensors of one workout. Returns a function that stops them. */
function startSensors(
  core: FakeCoreServices,
  sendMessage: (message: WatchMessage) => void,
): () => void {
  function reportSample(): void {
    const { workout } = core.device.getState().watch.app;
    if (!workout) return;
    const nowMs = Date.parse(core.clock.getNow());
    const bpm = computeBpm(getWatchElapsedSec(workout, nowMs));
    dispatchWatchAction(core, { type: 'recordTotals', ...computeTotals(workout, nowMs) });
    sendMessage({ type: 'heartRate', workoutId: workout.id, bpm });
  }

  const intervals = [
    setInterval(() => dispatchWatchAction(core, { type: 'tick' }), TICK_INTERVAL_MS),
    setInterval(reportSample, SAMPLE_INTERVAL_SEC * MS_PER_SECOND),
  ];
  return () => intervals.forEach(clearInterval);
}

/** Stands in for the watch app's `WorkoutRecorder`. Returns a function that stops it. */
export function startFakeRecorder(
  core: FakeCoreServices,
  sendMessage: (message: WatchMessage) => void,
): () => void {
  let session: { workoutId: string; stopSensors: () => void } | null = null;

  function followWorkout(): void {
    const { workout, summary } = core.device.getState().watch.app;
    if (workout?.id === session?.workoutId) return;

    const endedSession = session;
    session = workout && { workoutId: workout.id, stopSensors: startSensors(core, sendMessage) };
    endedSession?.stopSensors();
    if (summary && summary.workout.id === endedSession?.workoutId) saveToHealthStore(core, summary);
    dispatchWatchAction(core, { type: 'setRecording', isRecording: workout !== null });
  }

  const unsubscribe = core.device.subscribe(followWorkout);
  followWorkout();
  return () => {
    unsubscribe();
    session?.stopSensors();
  };
}

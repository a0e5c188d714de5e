import { draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { listSetEntries, type PlayerAction } from '@workout-meal-log/domain/player';
import {
  applyWatchAction,
  INITIAL_WATCH_STATE,
  listSendableEvents,
  type PhoneSnapshot,
  receiveSnapshot,
  type WatchAction,
  type WatchEvent,
  type WatchMessage,
  watchMessageSchema,
  type WatchState,
} from '@workout-meal-log/domain/watch';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import { createLogReaders } from '@workout-meal-log/mobile/src/features/player/logReaders';
import { readActiveWorkout } from '@workout-meal-log/mobile/src/features/player/store/activeWorkoutQueries';
import {
  dispatchPlayerAction,
  getNowMs,
  getPlayerStore,
} from '@workout-meal-log/mobile/src/features/player/store/playerStore';
import { startWorkout } from '@workout-meal-log/mobile/src/features/player/store/startWorkout';
import { applyWatchEvent } from '@workout-meal-log/mobile/src/features/player/watch/applyWatchEvent';
import { createSnapshotContent } from '@workout-meal-log/mobile/src/features/player/watch/createSnapshotContent';
import type { SqliteDatabase } from '@workout-meal-log/mobile/src/services/SqliteDatabase';
import { invariant } from 'es-toolkit';

import { buildPlannedWorkout } from '../builders/plans';
import { buildLiftStep } from '../builders/player';
import { createTestLog } from './testLog';
import { createTestServices } from './testServices';

export type WatchPair = ReturnType<typeof createWatchPair>;

/** Serializes and validates `message`, which keeps its type. */
function transmitMessage<Message extends WatchMessage>(message: Message) {
  return watchMessageSchema.parse(JSON.parse(JSON.stringify(message))) as Message;
}

/**
 * A phone on real SQLite, and a watch that has received its plan. They are out of range: only
 * the test delivers messages.
 */
export function createWatchPair(
  planFields: Partial<PlannedWorkout> = {},
  database?: SqliteDatabase,
) {
  const { device } = createTestServices();
  const log = createTestLog({ device, database });
  const playerStore = getPlayerStore(log.database);
  const plan = buildPlannedWorkout({ steps: [buildLiftStep(3)], ...planFields });
  const readers = createLogReaders(log.database, { locale: 'en-GB', defaultUnits: 'metric' });
  const source = { ...readers, log, userId: 'user-1', describePlan: () => '' };
  /** The ids of the workouts that the watch has saved to HealthKit. */
  const savedWorkoutIds: string[] = [];
  let watch = INITIAL_WATCH_STATE;
  let revision = 0;

  /** Also does what the watch app's `WorkoutRecorder` does. */
  function setWatch(state: WatchState) {
    const finishedId = state.summary?.workout.id;
    if (finishedId && finishedId === watch.workout?.id) savedWorkoutIds.push(finishedId);
    watch = applyWatchAction(
      state,
      { type: 'setRecording', isRecording: true },
      getNowMs(log.clock),
    );
  }

  function tapWatch(...actions: WatchAction[]) {
    for (const action of actions) setWatch(applyWatchAction(watch, action, getNowMs(log.clock)));
  }

  function createSnapshot(): PhoneSnapshot {
    revision += 1;
    return { type: 'snapshot', revision, ...createSnapshotContent(source) };
  }

  function deliverSnapshot(snapshot = createSnapshot()) {
    setWatch(receiveSnapshot(watch, transmitMessage(snapshot)));
  }

  function deliverEvents(events: WatchEvent[] = listSendableEvents(watch)) {
    for (const event of events) applyWatchEvent(log, transmitMessage(event));
  }

  commitChanges(log, [draftCreate('plannedWorkout', plan)]);
  const firstSnapshot = createSnapshot();
  deliverSnapshot(firstSnapshot);

  return {
    log,
    plan,
    savedWorkoutIds,
    tapWatch,
    createSnapshot,
    deliverSnapshot,
    deliverEvents,
    getWatch: () => watch,
    getPhoneWorkout: () => playerStore.getState(),
    listPhoneSets: () => listSetEntries(playerStore.getState()?.steps ?? []).map(({ set }) => set),
    tapPhone: (action: PlayerAction) => dispatchPlayerAction(log, action),
    startOnPhone: () => startWorkout(log, { ...plan, plannedId: plan.id }),
    startOnWatch() {
      const template = firstSnapshot.plans[0]?.workout;
      invariant(template, 'The first snapshot has no plan');
      tapWatch({ type: 'start', template, workoutId: log.createId() });
    },
    restartPhone: () => playerStore.setState(readActiveWorkout(log.database), true),
    advanceClock(durationSec: number) {
      const clockOffsetMs = device.getState().clockOffsetMs + durationSec * MS_PER_SECOND;
      device.setState({ clockOffsetMs });
    },
    /** The second round delivers the event with which the watch joins a workout in the first. */
    synchronize() {
      deliverEvents();
      deliverSnapshot();
      deliverEvents();
      deliverSnapshot();
    },
  };
}

/** A pair whose planned workout is in progress on both devices. */
export function startSharedWorkout(...args: Parameters<typeof createWatchPair>) {
  const pair = createWatchPair(...args);
  pair.startOnPhone();
  pair.synchronize();
  return pair;
}

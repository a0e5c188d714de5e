import type { HealthWorkout } from '@workout-meal-log/domain/health';
import type {
  HealthChangePage,
  HealthFeed,
  HealthServices,
  HealthStore,
} from '@workout-meal-log/mobile/src/services/HealthServices';
import { asyncNoop, noop, omit } from 'es-toolkit';

import type { FakeDevice } from '../fakeDevice';
import { appendHealthChange, setHealthState } from './editFakeHealth';
import { ACCESS_BY_ANSWER, type FakeHealthState, type FakeRecordByFeed } from './fakeHealthState';

const PAGE_SIZE = 100;

function getWorkingState(device: FakeDevice): FakeHealthState {
  const { health } = device.getState();
  if (health.isFailing) throw new Error('The fake health store has isFailing set');
  return health;
}

async function readChanges<Feed extends HealthFeed>(
  device: FakeDevice,
  feed: Feed,
  cursor: string | null,
): Promise<HealthChangePage<FakeRecordByFeed[Feed]>> {
  const { changes, answer } = getWorkingState(device);
  const startIndex = Number(cursor ?? 0);
  const endIndex = Math.min(startIndex + PAGE_SIZE, changes[feed].length);
  const isGranted = ACCESS_BY_ANSWER[answer].read[feed] === 'granted';
  const page = isGranted ? changes[feed].slice(startIndex, endIndex) : [];
  return {
    records: page.flatMap((change) => ('record' in change ? [change.record] : [])),
    deletedIds: page.flatMap((change) => ('deletedId' in change ? [change.deletedId] : [])),
    cursor: String(endIndex),
    hasMore: endIndex < changes[feed].length,
  };
}

function findWorkout(device: FakeDevice, externalId: string): HealthWorkout | null {
  const lastChange = getWorkingState(device).changes.workouts.findLast(
    (change) => ('record' in change ? change.record.externalId : change.deletedId) === externalId,
  );
  return lastChange && 'record' in lastChange ? lastChange.record : null;
}

export function createFakeHealthServices({ device }: { device: FakeDevice }): HealthServices {
  let unsubscribe = noop;

  const healthStore: HealthStore = {
    name: 'Apple Health',
    settingsHint: 'In the Health app, tap your picture, then Apps, then Workout Meal Log.',
    getAvailability: async () => device.getState().health.availability,
    // The fake user updates the store and allows everything.
    openSettings: async () =>
      setHealthState(device, { availability: 'available', answer: 'granted' }),
    requestAccess: asyncNoop,
    getAccess: async () => ACCESS_BY_ANSWER[device.getState().health.answer],
    canReadNow: async () => !device.getState().health.isLocked,
    readWorkoutChanges: (cursor) => readChanges(device, 'workouts', cursor),
    readSleepChanges: (cursor) => readChanges(device, 'sleep', cursor),
    readWeighInChanges: (cursor) => readChanges(device, 'weighIns', cursor),

    async readWorkout({ externalId }) {
      const workout = findWorkout(device, externalId);
      return workout?.needsRouteConsent ? { ...workout, locations: [] } : workout;
    },

    async requestRouteConsent(externalId) {
      const workout = findWorkout(device, externalId);
      if (!workout) return;
      appendHealthChange(device, 'workouts', { record: { ...workout, needsRouteConsent: false } });
    },

    async writeEntry(entry, version) {
      const { answer, writtenEntries } = getWorkingState(device);
      if (ACCESS_BY_ANSWER[answer].write[entry.entity] === 'denied') return [];
      const rowId = entry.row.id;
      if (version > (writtenEntries[rowId]?.version ?? 0)) {
        setHealthState(device, {
          writtenEntries: { ...writtenEntries, [rowId]: { ...entry, version } },
        });
      }
      return [entry.entity];
    },

    async deleteEntry(rowId) {
      const { writtenEntries } = getWorkingState(device);
      setHealthState(device, { writtenEntries: omit(writtenEntries, [rowId]) });
    },

    async startObserving(onChange) {
      unsubscribe = device.subscribe(({ health }, previousState) => {
        if (health !== previousState.health) void onChange();
      });
    },

    stopObserving: async () => unsubscribe(),
  };
  return { healthStore };
}

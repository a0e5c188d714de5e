import {
  appendHealthChange,
  setHealthState,
} from '@workout-meal-log/dev/fakeHealth/editFakeHealth';
import { createSampleNight, createSampleRun } from '@workout-meal-log/dev/fakeHealth/sampleRecords';
import {
  addDays,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toInstant,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import type { WriteBackEntry } from '@workout-meal-log/domain/health';
import { ListCard } from '@workout-meal-log/mobile/src/components/list/ListCard';
import { ListRow } from '@workout-meal-log/mobile/src/components/list/ListRow';
import { round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { previewCoreServices } from '../previewCoreServices';
import { previewDevice } from '../previewDevice';
import { SelectRow } from './SelectRow';
import { SwitchRow } from './SwitchRow';

const AVAILABILITIES = ['available', 'updateRequired', 'unavailable'] as const;
const ANSWERS = ['granted', 'partlyGranted', 'writeOnly', 'denied'] as const;
const BEDTIME = '23:05';
const RUN_AGE_MS = 45 * MS_PER_MINUTE;

const { clock } = previewCoreServices;

// Each further night or run is one day earlier than the last.

function addNight(nightCount: number): void {
  const timeZone = clock.getTimeZone();
  const today = toLocalDateTime(clock.getNow(), timeZone).date;
  const start = toInstant({ date: addDays(today, -1 - nightCount), time: BEDTIME }, timeZone);
  appendHealthChange(previewDevice, 'sleep', { record: createSampleNight(start) });
}

function addRun(runCount: number): void {
  const startMs = Date.parse(clock.getNow()) - RUN_AGE_MS - runCount * MS_PER_DAY;
  const start = new Date(startMs).toISOString();
  appendHealthChange(previewDevice, 'workouts', { record: createSampleRun(start) });
}

function describeEntry({ entity, row }: WriteBackEntry): string {
  switch (entity) {
    case 'workout':
      return row.title;
    case 'foodEntry':
      return `${row.description}, ${round(row.kcal)} kcal`;
    case 'bodyMetric':
      return row.weightKg === null ? 'Measurement' : `Weigh-in, ${round(row.weightKg, 1)} kg`;
  }
}

export function HealthStoreCard(): ReactNode {
  const health = useStore(previewDevice, (state) => state.health);
  const nightCount = health.changes.sleep.length;
  const runCount = health.changes.workouts.length;
  const writtenLines = Object.values(health.writtenEntries).map(describeEntry);

  function setAvailability(availability: (typeof AVAILABILITIES)[number]): void {
    setHealthState(previewDevice, { availability });
    // The app checks the availability at start and on foreground.
    window.location.reload();
  }

  return (
    <ListCard>
      <ListRow
        title="Add a night"
        value={String(nightCount)}
        onPress={() => addNight(nightCount)}
      />
      <ListRow
        title="Add an outdoor run"
        value={String(runCount)}
        onPress={() => addRun(runCount)}
      />
      <SelectRow
        label="Availability"
        options={AVAILABILITIES}
        value={health.availability}
        onChange={setAvailability}
      />
      <SelectRow
        label="Access"
        options={ANSWERS}
        value={health.answer}
        onChange={(answer) => setHealthState(previewDevice, { answer })}
      />
      <SwitchRow
        label="Failing"
        value={health.isFailing}
        onChange={(isFailing) => setHealthState(previewDevice, { isFailing })}
      />
      <ListRow title="Written back" subtitle={writtenLines.join('\n') || 'Nothing yet'} />
    </ListCard>
  );
}

import { orderBy, sortBy, sumBy } from 'es-toolkit';

import { draftCreate } from '../../changes';
import {
  addDays,
  type LocalDate,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from '../../dates';
import { deriveSleepNightId, type SleepNight } from '../../sleep';
import type { RowReader } from '../cells/RowReader';
import type { ImportField } from '../mapping/fields';
import { addIgnoredRows } from '../report';
import { type ImportTask, mapInSlices } from '../task';
import {
  type CollectedEntries,
  type Collector,
  type CollectorContext,
  DELETED,
  IMPORTED,
  MISSING_DATE,
  type RowOutcome,
} from './collector';
import { QUANTITY_RULES } from './quantityRules';
import {
  readSleepDurations,
  readSleepInterval,
  type SleepDurations,
  type SleepInterval,
  sumAsleepSec,
} from './sleepFields';

type Sleep = SleepDurations & SleepInterval;

/** A sleep that is further than this from the night is a nap. */
const MAX_INTERRUPTION_MS = 3 * MINUTES_PER_HOUR * MS_PER_MINUTE;
const MAX_SLEEPS_PER_DATE = 50;
const ASLEEP_FIELDS: ImportField[] = ['asleep', 'deepSleep', 'lightSleep', 'remSleep'];

const NAP_REASON = 'Naps and repeated recordings';
const NO_SLEEP: RowOutcome = { status: 'ignored', reason: 'Days with no sleep recorded' };

function sortLongestFirst(sleeps: Sleep[]): Sleep[] {
  return orderBy(sleeps, [sumAsleepSec], ['desc']);
}

/** Returns the first of `candidates`, and those that continue it without overlapping it. */
function selectNightSleeps(candidates: Sleep[]): Sleep[] {
  const selectedSleeps: Sleep[] = [];
  for (const sleep of candidates) {
    // The gap between two sleeps that overlap is negative.
    const gapsMs = selectedSleeps.map(
      ({ startMs, endMs }) => Math.max(startMs, sleep.startMs) - Math.min(endMs, sleep.endMs),
    );
    const gapMs = gapsMs.length === 0 ? 0 : Math.min(...gapsMs);
    if (gapMs >= 0 && gapMs <= MAX_INTERRUPTION_MS) selectedSleeps.push(sleep);
  }
  return selectedSleeps;
}

function sumMinutes(sleeps: Sleep[], getSeconds: (sleep: Sleep) => number): number {
  const totalSec = sumBy(sleeps, getSeconds);
  const boundedSec = Math.min(totalSec, QUANTITY_RULES.sleepDuration.range.max);
  return Math.round(boundedSec / SECONDS_PER_MINUTE);
}

function createNight(date: LocalDate, sleeps: Sleep[], sourceName: string | null): SleepNight {
  // Rounding running totals keeps the sum of the stages equal to the rounded time asleep.
  const deepMin = sumMinutes(sleeps, (sleep) => sleep.deepSec);
  const nonRemMin = sumMinutes(sleeps, (sleep) => sleep.deepSec + sleep.lightSec);
  const stagedMin = sumMinutes(sleeps, (sleep) => sleep.deepSec + sleep.lightSec + sleep.remSec);
  return {
    id: deriveSleepNightId(date, 'import'),
    date,
    start: new Date(Math.min(...sleeps.map(({ startMs }) => startMs))).toISOString(),
    end: new Date(Math.max(...sleeps.map(({ endMs }) => endMs))).toISOString(),
    deepMin,
    lightMin: nonRemMin - deepMin,
    remMin: stagedMin - nonRemMin,
    unstagedMin: sumMinutes(sleeps, sumAsleepSec) - stagedMin,
    awakeMin: sumMinutes(sleeps, (sleep) => sleep.awakeSec),
    source: 'import',
    sourceName,
  };
}

/** Collects a file that has one row per sleep into one night per wake date. */
export function createSleepCollector(context: CollectorContext): Collector {
  const sourceName = context.preset?.name ?? null;
  const sleepsByDate = new Map<LocalDate, Sleep[]>();

  function addRow(row: RowReader): RowOutcome {
    if (row.readBoolean('isDeleted')) return DELETED;
    const durations = readSleepDurations(row);
    const inBedSec = sumAsleepSec(durations) + durations.awakeSec;
    const hasAsleepColumn = ASLEEP_FIELDS.some((field) => row.hasColumn(field));
    if (hasAsleepColumn && inBedSec === 0) return NO_SLEEP;
    const interval = readSleepInterval(row, inBedSec, context);
    if (!interval) return MISSING_DATE;
    if (!hasAsleepColumn) {
      durations.unstagedSec = (interval.endMs - interval.startMs) / MS_PER_SECOND - inBedSec;
      if (durations.unstagedSec < SECONDS_PER_MINUTE) return NO_SLEEP;
    }

    const sleeps = sleepsByDate.get(interval.wakeDate) ?? [];
    if (sleeps.length >= MAX_SLEEPS_PER_DATE) return { status: 'ignored', reason: NAP_REASON };
    sleepsByDate.set(interval.wakeDate, [...sleeps, { ...durations, ...interval }]);
    return IMPORTED;
  }

  function* finishEntries(): ImportTask<CollectedEntries> {
    const napSleeps = new Set([...sleepsByDate.values()].flat());
    const sortedEntries = sortBy([...sleepsByDate], [([date]) => date]);
    const drafts = yield* mapInSlices(sortedEntries, ([date, sleeps]) => {
      // The first part of an interrupted night can end before midnight.
      const previousSleeps = sleepsByDate.get(addDays(date, -1)) ?? [];
      const previousNaps = previousSleeps.filter((sleep) => napSleeps.has(sleep));
      const nightSleeps = selectNightSleeps([
        ...sortLongestFirst(sleeps),
        ...sortLongestFirst(previousNaps),
      ]);
      for (const sleep of nightSleeps) napSleeps.delete(sleep);
      return draftCreate('sleepNight', createNight(date, nightSleeps, sourceName));
    });
    addIgnoredRows(context.report, NAP_REASON, napSleeps.size);
    return { drafts, unmatchedExercises: [] };
  }

  return { addRow, finishEntries };
}

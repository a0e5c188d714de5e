import { groupBy, maxBy, orderBy, sortBy } from 'es-toolkit';

import { type LocalDate, MS_PER_MINUTE, toLocalDateTime } from '../dates';
import {
  computeAsleepMin,
  deriveSleepNightId,
  hasSleepStages,
  type SleepNight,
} from './sleepNight';

// A longer gap separates a night from a nap.
const MAX_GAP_MS = 180 * MS_PER_MINUTE;

/** In order of precedence: where intervals overlap, the time counts for the earlier stage. */
const SLEEP_STAGES = ['deep', 'rem', 'light', 'awake', 'unstaged'] as const;

export type SleepStage = (typeof SLEEP_STAGES)[number];

export interface SleepInterval {
  startMs: number;
  endMs: number;
  stage: SleepStage;
}

/** What one device or app recorded: a single interval or a whole night. */
export interface SleepRecording {
  sourceName: string;
  timeZone: string;
  intervals: SleepInterval[];
}

type SourcedInterval = SleepInterval & Omit<SleepRecording, 'intervals'>;

/** The intervals of one source between two long gaps, in order of their start. */
interface SleepSession extends SleepRecording {
  startMs: number;
  endMs: number;
}

function splitIntoSessions(intervalsOfSource: SourcedInterval[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const interval of sortBy(intervalsOfSource, ['startMs'])) {
    const session = sessions.at(-1);
    if (session && interval.startMs - session.endMs <= MAX_GAP_MS) {
      session.intervals.push(interval);
      session.endMs = Math.max(session.endMs, interval.endMs);
    } else {
      sessions.push({ ...interval, intervals: [interval] });
    }
  }
  return sessions;
}

function listSessions(recordings: SleepRecording[]): SleepSession[] {
  const sourcedIntervals = recordings.flatMap(({ sourceName, timeZone, intervals }) =>
    intervals.map((interval) => ({ sourceName, timeZone, ...interval })),
  );
  const intervalsBySource = groupBy(sourcedIntervals, ({ sourceName }) => sourceName);
  return Object.values(intervalsBySource).flatMap(splitIntoSessions);
}

/** Returns the length of the union of the intervals that have one of `stages`. */
function computeUnionMin({ intervals }: SleepSession, stages: SleepStage[]): number {
  let unionMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of intervals.filter(({ stage }) => stages.includes(stage))) {
    unionMs += Math.max(0, endMs - Math.max(startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return Math.round(unionMs / MS_PER_MINUTE);
}

/** Subtracts two rounded unions, so that the stages add up to the rounded total. */
function computeStageMin(session: SleepSession, stage: SleepStage): number {
  const precedingStages = SLEEP_STAGES.slice(0, SLEEP_STAGES.indexOf(stage));
  const precedingMin = computeUnionMin(session, precedingStages);
  return computeUnionMin(session, [...precedingStages, stage]) - precedingMin;
}

function getWakeDate({ endMs, timeZone }: SleepSession): LocalDate {
  return toLocalDateTime(new Date(endMs).toISOString(), timeZone).date;
}

function createNight(session: SleepSession, wakeDate: LocalDate): SleepNight {
  return {
    id: deriveSleepNightId(wakeDate, 'health'),
    date: wakeDate,
    start: new Date(session.startMs).toISOString(),
    end: new Date(session.endMs).toISOString(),
    deepMin: computeStageMin(session, 'deep'),
    lightMin: computeStageMin(session, 'light'),
    remMin: computeStageMin(session, 'rem'),
    unstagedMin: computeStageMin(session, 'unstaged'),
    awakeMin: computeStageMin(session, 'awake'),
    source: 'health',
    sourceName: session.sourceName,
  };
}

/**
 * Returns the longest sleep that ends on `wakeDate`, so naps are left out. Of the sources that
 * recorded that sleep it uses one, preferring stages and then duration.
 */
export function createRecordedNight(
  wakeDate: LocalDate,
  recordings: SleepRecording[],
): SleepNight | null {
  const candidates = listSessions(recordings)
    .filter((session) => getWakeDate(session) === wakeDate)
    .map((session) => createNight(session, wakeDate))
    .filter((night) => computeAsleepMin(night) > 0);
  const longest = maxBy(candidates, computeAsleepMin);
  if (!longest) return null;

  const copies = candidates.filter(({ start, end }) => start < longest.end && end > longest.start);
  const criteria = [hasSleepStages, computeAsleepMin, 'sourceName' as const];
  return orderBy(copies, criteria, ['desc', 'desc', 'asc'])[0] ?? longest;
}

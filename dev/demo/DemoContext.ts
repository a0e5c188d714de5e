import type { Actor, ChangeDraft } from '@workout-meal-log/domain/changes';
import {
  addDays,
  type Instant,
  instantSchema,
  listDates,
  type LocalDate,
  type LocalTime,
  MS_PER_MINUTE,
  toInstant,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { z } from 'zod';

// 26 weeks and today.
const DEMO_DAY_COUNT = 183;
const RANDOM_SEED = 7;

export const demoClockSchema = z.object({ now: instantSchema, timeZone: z.string() });

export type DemoClock = z.infer<typeof demoClockSchema>;

/** One commit of the demo history. It is left out when `createdAt` is after `now`. */
export interface DemoBatch {
  createdAt: Instant;
  actor: Actor;
  drafts: ChangeDraft[];
}

export interface DemoContext extends DemoClock {
  firstDate: LocalDate;
  today: LocalDate;
  /** From `firstDate` to `today`. */
  dates: LocalDate[];
  /** Seeded, so the history is the same on every run. Both bounds are inclusive. */
  getRandomInteger: (min: number, max: number) => number;
  /** Returns a random instant within `jitterMin` of the local time. */
  getInstantNear: (date: LocalDate, time: LocalTime, jitterMin: number) => Instant;
}

export function createDemoContext(
  { now, timeZone }: DemoClock,
  dayCount = DEMO_DAY_COUNT,
): DemoContext {
  const today = toLocalDateTime(now, timeZone).date;
  const firstDate = addDays(today, 1 - dayCount);
  const generator = mersenne(RANDOM_SEED);
  return {
    now,
    timeZone,
    firstDate,
    today,
    dates: listDates({ firstDate, lastDate: today }),
    getRandomInteger: (min, max) => uniformInt(generator, min, max),
    getInstantNear(date, time, jitterMin) {
      const offsetMs = uniformInt(generator, -jitterMin, jitterMin) * MS_PER_MINUTE;
      return new Date(Date.parse(toInstant({ date, time }, timeZone)) + offsetMs).toISOString();
    },
  };
}

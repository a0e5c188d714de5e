// apps/mobile/targets/watch/Model/Messages.swift declares the same types.
import { z } from 'zod';

import { localDateSchema } from '../dates';
import { idSchema, textSchema } from '../fields';
import { setLogSchema, workoutSchema } from '../workouts';

/** Keeps an event below WatchConnectivity's limit of about 65 kB for a message. */
export const MAX_WATCH_SET_COUNT = 200;

const timeMsSchema = z.number().min(0).max(Date.UTC(2200, 0));
const setFields = setLogSchema.shape;
const workoutFields = workoutSchema.shape;

// Swift's JSONEncoder omits a nil property, so every nullable field defaults to null.

const watchSetSchema = z.object({
  id: z.int(),
  exerciseId: setFields.exerciseId,
  kind: setFields.kind,
  /** `title`, `position` and `target` are display text in the user's units. */
  title: textSchema,
  position: textSchema,
  target: textSchema,
  measure: z.enum(['reps', 'time', 'distance']),
  isTimed: z.boolean(),
  countIn: z.boolean(),
  /** Includes the rest steps that follow the set. */
  restSec: z.int().nonnegative(),
  status: z.enum(['pending', 'done', 'skipped']),
  /** These four are the targets until the set is done, and then its results. */
  reps: setFields.reps.default(null),
  weightKg: setFields.weightKg.default(null),
  durationSec: setFields.durationSec.default(null),
  distanceM: setFields.distanceM.default(null),
});

const timerSchema = z.object({
  phase: z.enum(['countIn', 'work', 'rest']),
  startedAtMs: timeMsSchema,
  endsAtMs: timeMsSchema.nullable().default(null),
});

/** The fields of `PlayerState` with the same names. */
const progressSchema = z.object({
  currentSetId: z.int().nullable().default(null),
  timer: timerSchema.nullable().default(null),
  isAutoAdvancing: z.boolean(),
  pausedAtMs: timeMsSchema.nullable().default(null),
  pausedDurationMs: z.number(),
  lastSetElapsedSec: z.number().nonnegative(),
});

const watchWorkoutSchema = z.object({
  id: idSchema,
  userId: z.string(),
  plannedId: workoutFields.plannedId.default(null),
  title: workoutFields.title,
  type: workoutFields.type,
  isIndoor: z.boolean(),
  startedAtMs: timeMsSchema,
  /** The number of the watch's events that this copy includes. */
  sequence: z.int().nonnegative(),
  /** In the order of performance. */
  sets: z.array(watchSetSchema).max(MAX_WATCH_SET_COUNT),
  progress: progressSchema,
});

/** Holds the whole workout, so it replaces every earlier event of that workout. */
const watchEventSchema = z.object({
  type: z.enum(['update', 'finish', 'discard']),
  atMs: timeMsSchema,
  workout: watchWorkoutSchema,
  /** These two say what the watch has changed since its last acknowledged event. */
  changedSetIds: z.array(z.int()).max(MAX_WATCH_SET_COUNT),
  isProgressChanged: z.boolean(),
  /** The watch's workout session saves the workout to HealthKit. */
  isRecording: z.boolean(),
  /** The totals of the workout session. */
  distanceM: workoutFields.distanceM.unwrap(),
  kcal: workoutFields.kcal.unwrap(),
});

const receiptSchema = z.object({
  workoutId: idSchema,
  /** Acknowledges the workout's events up to this sequence. */
  sequence: z.int().nonnegative(),
  status: z.enum(['active', 'finished', 'discarded']),
  endedAtMs: timeMsSchema.nullable().default(null),
});

const unitSchema = z.object({
  symbol: z.string(),
  storedValuePerUnit: z.number().positive(),
  maxFractionDigits: z.int(),
});

const watchPlanSchema = z.object({
  date: localDateSchema,
  summary: textSchema,
  /** The watch replaces `id` and `startedAtMs` when it starts the workout. */
  workout: watchWorkoutSchema,
});

/** Everything that the watch needs from the phone. It replaces any snapshot of a lower revision. */
const snapshotSchema = z.object({
  type: z.literal('snapshot'),
  revision: z.int().nonnegative(),
  /** `null` while the phone is signed out. */
  userId: z.string().nullable().default(null),
  units: z.object({ weight: unitSchema, distance: unitSchema, weightStep: z.number().positive() }),
  plans: z.array(watchPlanSchema),
  workout: watchWorkoutSchema.nullable().default(null),
  receipts: z.array(receiptSchema),
});

/** The phone sends only `snapshot`, and the watch sends the others. */
export const watchMessageSchema = z.discriminatedUnion('type', [
  snapshotSchema,
  watchEventSchema,
  z.object({ type: z.literal('heartRate'), workoutId: idSchema, bpm: z.int().positive() }),
  z.object({ type: z.literal('snapshotRequest') }),
]);

export type WatchSet = z.infer<typeof watchSetSchema>;
export type WatchProgress = z.infer<typeof progressSchema>;
export type WatchWorkout = z.infer<typeof watchWorkoutSchema>;
export type WatchEvent = z.infer<typeof watchEventSchema>;
export type WatchReceipt = z.infer<typeof receiptSchema>;
export type WatchPlan = z.infer<typeof watchPlanSchema>;
export type PhoneSnapshot = z.infer<typeof snapshotSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;

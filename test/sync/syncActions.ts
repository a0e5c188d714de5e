import {
  type Change,
  type ChangeDraft,
  draftCreate,
  draftDelete,
  draftSave,
} from '@workout-meal-log/domain/changes';
import { addDays } from '@workout-meal-log/domain/dates';
import { deriveId } from '@workout-meal-log/domain/fields';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { readBatchChanges } from '@workout-meal-log/mobile/src/database/changeLog';
import { readRow } from '@workout-meal-log/mobile/src/database/rows';
import { undoChanges } from '@workout-meal-log/mobile/src/database/undoChanges';
import { commitChanges } from '@workout-meal-log/server/src/database/commitChanges';
import { invariant } from 'es-toolkit';
import fc from 'fast-check';

import { buildChange } from '../builders/changes';
import { buildFoodEntry } from '../builders/food';
import { buildSleepNight } from '../builders/sleep';
import { buildWorkout } from '../builders/workouts';
import { readAllChanges, readAllRows } from '../support/testLog';
import type { NetworkFault, TestPhone } from '../support/testPhone';
import { readServerRows, type TestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';

export const PHONE_COUNT = 3;

export interface Simulation {
  server: TestServer;
  user: TestUser;
  phones: TestPhone[];
  /** Every change that a phone committed, other than undos. */
  committedChanges: Change[];
}

const WRITE_KINDS = [
  'addMeals',
  'addWorkout',
  'editWorkout',
  'deleteWorkout',
  'saveNight',
] as const;
const ACTION_KINDS = [...WRITE_KINDS, 'undo', 'assistantEdit', 'restart', 'sync'] as const;

type WriteKind = (typeof WRITE_KINDS)[number];

interface Action {
  kind: (typeof ACTION_KINDS)[number];
  phoneIndex: number;
  /** Selects the affected row and supplies its new value. */
  value: number;
  fault: NetworkFault;
}

export const actionArbitrary: fc.Arbitrary<Action> = fc.record({
  kind: fc.oneof(
    { arbitrary: fc.constantFrom(...ACTION_KINDS), weight: 3 },
    { arbitrary: fc.constant('sync'), weight: 1 },
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  value: fc.nat(1000),
  fault: fc.constantFrom('none', 'none', 'requestLost', 'pushResponseLost', 'pullResponseLost'),
});

function selectItem<Item>(items: Item[], value: number): Item | undefined {
  return items[value % items.length];
}

function draftWorkoutEdit(workouts: Workout[], value: number): ChangeDraft[] {
  const workout = selectItem(workouts, value);
  const edit = value % 3 === 0 ? { notes: `Note ${value % 2}` } : { durationSec: value % 4 };
  return workout ? [draftSave('workout', workout, { ...workout, ...edit })] : [];
}

function draftWorkoutDeletion(workouts: Workout[], value: number): ChangeDraft[] {
  const workout = selectItem(workouts, value);
  return workout ? [draftDelete('workout', workout)] : [];
}

/** With only two dates, phones often create the same derived id. */
function draftNight({ log }: TestPhone, value: number): ChangeDraft {
  const night = buildSleepNight({ date: addDays('2026-06-10', value % 2), unstagedMin: value });
  return draftSave('sleepNight', readRow(log.database, 'sleepNight', night.id), night);
}

function draftWrite(phone: TestPhone, kind: WriteKind, value: number): ChangeDraft[] {
  switch (kind) {
    case 'addMeals':
      return [buildFoodEntry(), buildFoodEntry()].map((entry) => draftCreate('foodEntry', entry));
    case 'addWorkout':
      return [draftCreate('workout', buildWorkout({ id: deriveId('workout', String(value)) }))];
    case 'editWorkout':
      return draftWorkoutEdit(readAllRows(phone.log, 'workout'), value);
    case 'deleteWorkout':
      return draftWorkoutDeletion(readAllRows(phone.log, 'workout'), value);
    case 'saveNight':
      return [draftNight(phone, value)];
  }
}

/** Meals are never undone, so every meal that was added must exist at the end. */
function undoBatch({ log }: TestPhone, value: number): void {
  const candidates = readAllChanges(log).filter(
    ({ entity, undoesChangeId }) => entity !== 'foodEntry' && undoesChangeId === null,
  );
  const change = selectItem(candidates.slice(-3), value);
  if (change) undoChanges(log, readBatchChanges(log.database, change.batchId));
}

async function editAsAssistant({ server, user }: Simulation, value: number): Promise<void> {
  const drafts = draftWorkoutEdit(await readServerRows(server, user, 'workout'), value);
  const changes = drafts.map((draft) => buildChange(draft, { actor: 'assistant' }));
  await commitChanges(server.services, user.session.userId, changes);
}

export async function runAction(simulation: Simulation, action: Action): Promise<void> {
  const phone = simulation.phones[action.phoneIndex];
  invariant(phone, `No phone has the index ${action.phoneIndex}`);

  switch (action.kind) {
    case 'sync':
      await phone.synchronize(action.fault);
      break;
    case 'restart':
      await phone.restart();
      break;
    case 'assistantEdit':
      await editAsAssistant(simulation, action.value);
      break;
    case 'undo':
      undoBatch(phone, action.value);
      break;
    default: {
      const drafts = draftWrite(phone, action.kind, action.value);
      simulation.committedChanges.push(...phone.commit(...drafts));
    }
  }
}

import type { PlayerAction } from '@workout-meal-log/domain/player';
import type { PhoneSnapshot, WatchAction, WatchEvent } from '@workout-meal-log/domain/watch';
import {
  discardWorkout,
  finishWorkout,
} from '@workout-meal-log/mobile/src/features/player/store/endWorkout';
import { compact } from 'es-toolkit';
import fc from 'fast-check';

import { buildHoldStep, buildLiftStep } from '../builders/player';
import { createWatchPair, type WatchPair } from '../support/watchPair';

type Command =
  | { type: 'startOnPhone' | 'startOnWatch' | 'restartPhone' }
  | { type: 'end'; device: 'phone' | 'watch'; ending: 'finish' | 'discard' }
  | { type: 'tapPhone'; action: PlayerAction }
  | { type: 'tapWatch'; action: WatchAction }
  | { type: 'advanceClock'; durationSec: number }
  /** Delivers the message that was sent `age` messages ago, whether or not it has arrived before. */
  | { type: 'deliverEvent' | 'deliverSnapshot'; age: number };

interface Simulation {
  pair: WatchPair;
  sentEvents: WatchEvent[];
  sentSnapshots: PhoneSnapshot[];
  startedIds: Set<string>;
  endedIds: Record<'finish' | 'discard', Set<string>>;
}

const setIdArbitrary = fc.integer({ min: 1, max: 7 });
const weightArbitrary = fc.constantFrom(60, 82.5, 100);

const phoneActionArbitrary = fc.oneof<fc.Arbitrary<PlayerAction>[]>(
  fc.record({
    type: fc.constantFrom('completeSet', 'reopenSet', 'removeSet'),
    setId: setIdArbitrary,
  }),
  fc.record({ type: fc.constantFrom('play', 'pause', 'skipSet', 'skipRest', 'tick') }),
  fc.record({
    type: fc.constant('editSet'),
    setId: setIdArbitrary,
    changes: fc.record({ weightKg: weightArbitrary }),
  }),
  fc.constantFrom<PlayerAction>(
    { type: 'addSet', stepId: 1 },
    { type: 'moveStep', stepId: 1, offset: 1 },
  ),
);

const watchActionArbitrary = fc.oneof<fc.Arbitrary<WatchAction>[]>(
  fc.constant({ type: 'completeSet' }),
  fc.record({ type: fc.constantFrom('play', 'pause', 'skip', 'tick') }),
  fc.record({ type: fc.constant('editWeight'), weightKg: weightArbitrary }),
);

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom('startOnPhone', 'startOnWatch', 'restartPhone') }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('end'),
      device: fc.constantFrom('phone', 'watch'),
      ending: fc.constantFrom('finish', 'discard'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('tapPhone'), action: phoneActionArbitrary }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('tapWatch'), action: watchActionArbitrary }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('advanceClock'),
      durationSec: fc.constantFrom(2, 50, 86_400),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constantFrom('deliverEvent', 'deliverSnapshot'),
      age: fc.oneof(fc.constant(0), fc.nat(30)),
    }),
  },
);

export const commandsArbitrary = fc.array(commandArbitrary, {
  minLength: 20,
  maxLength: 80,
  size: 'max',
});

function endWorkout(
  { pair, endedIds }: Simulation,
  { device, ending }: Extract<Command, { type: 'end' }>,
) {
  const workoutId =
    device === 'phone' ? pair.getPhoneWorkout()?.workoutId : pair.getWatch().workout?.id;
  if (!workoutId) return;
  endedIds[ending].add(workoutId);
  if (device === 'watch') pair.tapWatch({ type: ending });
  else if (ending === 'finish') finishWorkout(pair.log);
  else discardWorkout(pair.log);
}

function runCommand(simulation: Simulation, command: Command) {
  const { pair, sentEvents, sentSnapshots } = simulation;
  switch (command.type) {
    case 'end':
      endWorkout(simulation, command);
      break;
    case 'tapPhone':
      pair.tapPhone(command.action);
      break;
    case 'tapWatch':
      pair.tapWatch(command.action);
      break;
    case 'advanceClock':
      pair.advanceClock(command.durationSec);
      break;
    case 'deliverEvent':
      pair.deliverEvents(compact([sentEvents.at(-1 - command.age)]));
      break;
    case 'deliverSnapshot':
      pair.deliverSnapshot(sentSnapshots.at(-1 - command.age));
      break;
    default:
      pair[command.type]();
  }
}

/** Runs `commands` over an unreliable link, then brings the devices into range. */
export function runSimulation(commands: Command[]): Simulation {
  const pair = createWatchPair({ steps: [buildLiftStep(3), buildHoldStep(3, { restSec: 20 })] });
  const simulation: Simulation = {
    pair,
    sentEvents: [],
    sentSnapshots: [],
    startedIds: new Set(),
    endedIds: { finish: new Set(), discard: new Set() },
  };
  const listWorkoutIds = () =>
    compact([pair.getPhoneWorkout()?.workoutId, pair.getWatch().workout?.id]);

  for (const command of commands) {
    runCommand(simulation, command);
    simulation.sentEvents.push(...pair.getWatch().pendingEvents);
    simulation.sentSnapshots.push(pair.createSnapshot());
    for (const workoutId of listWorkoutIds()) simulation.startedIds.add(workoutId);
  }
  pair.synchronize();
  // Two workouts that were started separately stay separate until the user ends one.
  if (new Set(listWorkoutIds()).size > 1) {
    endWorkout(simulation, { type: 'end', device: 'phone', ending: 'finish' });
    pair.synchronize();
  }
  return simulation;
}

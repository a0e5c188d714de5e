import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import heartRate from '../../packages/domain/src/watch/examples/heartRate.json';
import snapshot from '../../packages/domain/src/watch/examples/snapshot.json';
import update from '../../packages/domain/src/watch/examples/update.json';

const swiftSource = readFileSync('apps/mobile/targets/watch/Model/Messages.swift', 'utf8');

function listSwiftProperties(structName: string) {
  const body = new RegExp(`^struct ${structName}:.*?^}`, 'ms').exec(swiftSource)?.[0] ?? '';
  return [...body.matchAll(/^ {2}(?:let|var) (\w+):/gm)].map(([, name]) => name);
}

test.each([
  ['PhoneSnapshot', snapshot],
  ['WatchUnits', snapshot.units],
  ['WatchUnit', snapshot.units.weight],
  ['WatchPlan', snapshot.plans[0]],
  ['WatchReceipt', snapshot.receipts[0]],
  ['WatchWorkout', snapshot.workout],
  ['WatchSet', snapshot.workout.sets[0]],
  ['WatchProgress', snapshot.workout.progress],
  ['WatchTimer', snapshot.workout.progress.timer],
  ['WatchEvent', update],
  ['HeartRateMessage', heartRate],
])('the Swift struct %s has the fields of its JSON example', (structName, example) => {
  expect(listSwiftProperties(structName)).toEqual(Object.keys({ ...example }));
});

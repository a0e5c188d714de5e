import { describe, expect, test } from 'vitest';

import { countRounds, groupLinkedSteps, moveLinkedStep, removeLinkedStep } from './stepGroups';

const STEPS = [
  { name: 'squat', isLinkedToNext: false, restSec: 90 },
  { name: 'curl', isLinkedToNext: true, restSec: 0 },
  { name: 'pushdown', isLinkedToNext: false, restSec: 90 },
  { name: 'plank', isLinkedToNext: false, restSec: 90 },
];

function listGroupNames(steps: typeof STEPS) {
  return groupLinkedSteps(steps).map((group) => group.map(({ name }) => name));
}

test('groups a linked step with the step after it', () => {
  expect(listGroupNames(STEPS)).toEqual([['squat'], ['curl', 'pushdown'], ['plank']]);
});

test('ignores a link on the last step', () => {
  expect(listGroupNames([{ name: 'curl', isLinkedToNext: true, restSec: 0 }])).toEqual([['curl']]);
});

test('counts the sets of the longest step as the rounds of a group', () => {
  expect(countRounds([{ sets: [1, 2] }, { sets: [1, 2, 3] }])).toBe(3);
});

describe('moveLinkedStep', () => {
  test('moves a single step past a whole superset', () => {
    const steps = moveLinkedStep(STEPS, 0, 1);

    expect(listGroupNames(steps)).toEqual([['curl', 'pushdown'], ['squat'], ['plank']]);
  });

  test('reorders the steps inside a superset', () => {
    const steps = moveLinkedStep(STEPS, 1, 1);

    expect(listGroupNames(steps)).toEqual([['squat'], ['pushdown', 'curl'], ['plank']]);
  });

  test('keeps the rest at the end of a reordered superset', () => {
    expect(moveLinkedStep(STEPS, 1, 1).map(({ restSec }) => restSec)).toEqual([90, 0, 90, 90]);
  });

  test('moves the whole superset when its first step moves up', () => {
    const steps = moveLinkedStep(STEPS, 1, -1);

    expect(listGroupNames(steps)).toEqual([['curl', 'pushdown'], ['squat'], ['plank']]);
  });

  test('keeps the order when the first step moves up', () => {
    expect(moveLinkedStep(STEPS, 0, -1)).toEqual(STEPS);
  });
});

test('does not link the following step when the last step of a superset is removed', () => {
  expect(listGroupNames(removeLinkedStep(STEPS, 2))).toEqual([['squat'], ['curl'], ['plank']]);
});

test('keeps the rest of a superset whose last step is removed', () => {
  expect(removeLinkedStep(STEPS, 2)[1]).toMatchObject({ name: 'curl', restSec: 90 });
});

import { without, zipWith } from 'es-toolkit';

import type { Step } from './step';

type Linkable = Pick<Step, 'isLinkedToNext'>;

/** Splits `steps` into runs of linked steps. A step that is not linked is a group of one. */
export function groupLinkedSteps<Item extends Linkable>(steps: Item[]): Item[][] {
  const groups: Item[][] = [];
  for (const step of steps) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.isLinkedToNext) lastGroup.push(step);
    else groups.push([step]);
  }
  return groups;
}

/** A group has as many rounds as its longest step has sets. */
export function countRounds(group: { sets: unknown[] }[]): number {
  return Math.max(0, ...group.map(({ sets }) => sets.length));
}

/** The inverse of `groupLinkedSteps`: links every step but the last of each group. */
function flattenGroups<Item extends Linkable>(groups: Item[][]): Item[] {
  return groups.flatMap((group) =>
    group.map((step, index) => ({ ...step, isLinkedToNext: index < group.length - 1 })),
  );
}

/** Returns `null` when the item has no neighbour in `direction`. */
function moveItem<Item>(items: Item[], item: Item, direction: 1 | -1): Item[] | null {
  const targetIndex = items.indexOf(item) + direction;
  if (targetIndex < 0 || targetIndex >= items.length) return null;

  const otherItems = without(items, item);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}

/** Moves a step within its group. At the end of the group, the whole group moves instead. */
export function moveLinkedStep<Item extends Linkable & Pick<Step, 'restSec'>>(
  steps: Item[],
  stepIndex: number,
  direction: 1 | -1,
): Item[] {
  const step = steps[stepIndex];
  const groups = groupLinkedSteps(steps);
  const ownGroup = step && groups.find((group) => group.includes(step));
  if (!ownGroup) return steps;

  const reorderedGroup = moveItem(ownGroup, step, direction);
  if (!reorderedGroup) return flattenGroups(moveItem(groups, ownGroup, direction) ?? groups);

  // Rests keep their positions, so that a superset still rests at the end of its round.
  const newGroup = zipWith(reorderedGroup, ownGroup, (item, { restSec }) => ({ ...item, restSec }));
  return flattenGroups(groups.map((group) => (group === ownGroup ? newGroup : group)));
}

/**
 * Removes a step without linking the rest of its group to the following step. The rest at the end
 * of the group's round is kept.
 */
export function removeLinkedStep<Item extends Linkable & Pick<Step, 'restSec'>>(
  steps: Item[],
  stepIndex: number,
): Item[] {
  const groups = groupLinkedSteps(steps).map((group) => {
    const keptSteps = group.filter((step) => step !== steps[stepIndex]);
    const lastStep = keptSteps.at(-1);
    if (lastStep?.restSec !== 0) return keptSteps;
    return [...keptSteps.slice(0, -1), { ...lastStep, restSec: group.at(-1)?.restSec ?? 0 }];
  });
  return flattenGroups(groups);
}

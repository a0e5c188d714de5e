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

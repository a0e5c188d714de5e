import { randomUUID } from 'node:crypto';

import { createPlanUpdate, describeDate } from '@workout-meal-log/domain/coach';
import { addDays, DAYS_PER_WEEK } from '@workout-meal-log/domain/dates';
import { getWeekday } from '@workout-meal-log/domain/planner';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { compact, isEqual, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { daySchema, resolveDay } from '../dayInput';
import { createReply, defineTool, type ToolContext, type ToolResult } from '../logTool';
import { filterByName, listNameTerms, workoutNameSchema } from '../nameInput';
import { readOpenPlans } from '../userLog';
import { applyPlanEdit, findPlannedExercise, planEditSchema } from './planEdit';

const inputSchema = z.object({
  workout: workoutNameSchema,
  day: daySchema.describe('The day that it is planned for'),
  ...planEditSchema.shape,
});

/** Other edits default to the next workout, but a move or a removal is never guessed. */
function isTargetAmbiguous(
  { action, workout, day }: z.infer<typeof inputSchema>,
  savedPlans: PlannedWorkout[],
  { proposedPlans }: ToolContext,
): boolean {
  const isUnnamed = day === null && listNameTerms(workout).length === 0;
  const candidates = proposedPlans.length > 0 ? proposedPlans : savedPlans;
  return (action === 'move' || action === 'remove') && isUnnamed && candidates.length > 1;
}

/** Prefers the first match, and among matches one that has the named exercise. */
function findTargetPlan(
  plans: PlannedWorkout[],
  { workout, day, exercise, action }: z.infer<typeof inputSchema>,
  context: ToolContext,
): PlannedWorkout | undefined {
  const namedDate = day && resolveDay(day, context.today, 'future');
  const matches = filterByName(plans, workout).filter(
    ({ date }) => !day || date === namedDate || getWeekday(date) === day.toLowerCase(),
  );
  const preferredPlan = matches.find((plan) =>
    action === 'addExercise'
      ? plan.type === 'strength'
      : exercise && findPlannedExercise(plan, exercise, context),
  );
  return preferredPlan ?? matches[0];
}

/** The revision is a proposal of its own, so its rows get new ids. */
function reviseProposal(
  before: PlannedWorkout,
  after: PlannedWorkout | null,
  { proposedPlans }: ToolContext,
): ToolResult {
  const revisedPlans = compact(proposedPlans.map((plan) => (plan === before ? after : plan)));
  if (revisedPlans.length === 0)
    return createReply('That session was never saved, so there’s nothing to remove.');

  const plannedWorkouts = sortBy(revisedPlans, ['date']).map((plan) => ({
    ...plan,
    id: randomUUID(),
  }));
  return createReply('Here’s the plan with that change.', {
    id: randomUUID(),
    kind: 'plan',
    plannedWorkouts,
  });
}

export const updatePlanTool = defineTool({
  name: 'updatePlan',
  description: 'Propose a change to one planned workout.',
  inputSchema,
  async run(input, context) {
    // A workout that was missed in the last week can still be moved, but a coming one is preferred.
    const openPlans = await readOpenPlans(context, addDays(context.today, -DAYS_PER_WEEK));
    const savedPlans = sortBy(openPlans, [({ date }) => date < context.today]);
    if (isTargetAmbiguous(input, savedPlans, context)) {
      return createReply('Which workout do you mean? Ask again with its name or its day.');
    }

    const before = findTargetPlan([...context.proposedPlans, ...savedPlans], input, context);
    if (!before)
      return createReply('I couldn’t find that workout in your plan. Which day is it on?');

    const after = await applyPlanEdit(before, input, context);
    const subject = `${before.title} on ${describeDate(before.date)}`;
    if (isEqual(before, after)) return createReply(`That leaves ${subject} as it is.`);
    if (context.proposedPlans.includes(before)) return reviseProposal(before, after, context);

    return createReply(`Here’s the change to ${subject}.`, {
      id: randomUUID(),
      kind: 'planUpdate',
      reason: '',
      updates: [createPlanUpdate(before, after, context)],
    });
  },
});

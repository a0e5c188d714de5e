import { isEqual, range } from 'es-toolkit';
import { Hono } from 'hono';
import {
  parse as parseJson,
  parseNumberAndBigInt,
  stringify as stringifyJson,
} from 'lossless-json';
import { z } from 'zod';

import type { FakeGarminAccount, FakeGarminState } from './fakeGarminState';

const MAX_STEP_COUNT = 100;
// Above 2^53, so that a client which reads ids as JavaScript numbers fails.
const FIRST_ID = 2n ** 62n + 1n;
const OWNER_ID = FIRST_ID - 2n;

export interface AccountEnvironment {
  Variables: { account: FakeGarminAccount };
}

const numberedStepSchema = z.object({ stepOrder: z.coerce.number() });
const stepOrdersSchema = z
  .array(numberedStepSchema.extend({ steps: z.array(numberedStepSchema).default([]) }))
  .transform((steps) =>
    steps.flatMap((step) => [step, ...step.steps]).map(({ stepOrder }) => stepOrder),
  )
  .pipe(z.array(z.number()).min(1).max(MAX_STEP_COUNT))
  .refine((stepOrders) => isEqual(stepOrders, range(1, stepOrders.length + 1)));

const workoutSchema = z
  .object({
    workoutName: z.string().min(1),
    description: z.string().max(1024),
    workoutProvider: z.string().max(20),
    segments: z.tuple([z.object({ steps: stepOrdersSchema })]),
  })
  .transform(({ workoutName, segments }) => ({
    name: workoutName,
    stepCount: segments[0].steps.length,
  }));

const scheduleSchema = z.object({ workoutId: z.bigint().transform(String), date: z.iso.date() });

async function readBody(request: { text: () => Promise<string> }): Promise<unknown> {
  return parseJson(await request.text(), null, { parseNumber: parseNumberAndBigInt });
}

function createJsonResponse(value: unknown): Response {
  return new Response(stringifyJson(value), { headers: { 'Content-Type': 'application/json' } });
}

export function createFakeTrainingRoutes(state: FakeGarminState): Hono<AccountEnvironment> {
  let nextId = FIRST_ID;
  const routes = new Hono<AccountEnvironment>();

  routes.onError((error, context) =>
    context.text(error.message, error instanceof z.ZodError ? 400 : 500),
  );
  routes.use(async (context, next) =>
    context.var.account.permissions.includes('WORKOUT_IMPORT') ? next() : context.body(null, 412),
  );

  routes.post('/workoutportal/workout/v2', async (context) => {
    const workout = workoutSchema.parse(await readBody(context.req));
    const workoutId = nextId++;
    context.var.account.workoutsById.set(String(workoutId), workout);
    return createJsonResponse({ workoutId, ownerId: OWNER_ID });
  });

  routes.put('/training-api/workout/v2/:id', async (context) => {
    const id = context.req.param('id');
    const { workoutsById } = context.var.account;
    if (!workoutsById.has(id)) return context.body(null, 404);

    const body = await readBody(context.req);
    z.object({ workoutId: z.literal(BigInt(id)), ownerId: z.literal(OWNER_ID) }).parse(body);
    workoutsById.set(id, workoutSchema.parse(body));
    return context.body(null, 204);
  });

  routes.delete('/training-api/workout/v2/:id', (context) => {
    const isDeleted = context.var.account.workoutsById.delete(context.req.param('id'));
    return context.body(null, isDeleted ? 204 : 404);
  });

  routes.get('/training-api/schedule', (context) => {
    const { startDate = '', endDate = '' } = context.req.query();
    const schedules = [...context.var.account.schedulesById]
      .filter(([, { date }]) => date >= startDate && date <= endDate)
      .map(([id, { workoutId, date }]) => ({
        scheduleId: BigInt(id),
        workoutId: BigInt(workoutId),
        date,
      }));
    return createJsonResponse(schedules);
  });

  routes.post('/training-api/schedule/', async (context) => {
    const schedule = scheduleSchema.parse(await readBody(context.req));
    if (!context.var.account.workoutsById.has(schedule.workoutId)) return context.body(null, 404);

    const scheduleId = nextId++;
    context.var.account.schedulesById.set(String(scheduleId), schedule);
    if (state.scheduleResponse === 'empty') return context.body(null, 204);
    return createJsonResponse(state.scheduleResponse === 'number' ? scheduleId : { scheduleId });
  });

  routes.put('/training-api/schedule/:id', async (context) => {
    const id = context.req.param('id');
    const { schedulesById } = context.var.account;
    if (!schedulesById.has(id)) return context.body(null, 404);

    schedulesById.set(id, scheduleSchema.parse(await readBody(context.req)));
    return context.body(null, 204);
  });

  routes.delete('/training-api/schedule/:id', (context) => {
    const isDeleted = context.var.account.schedulesById.delete(context.req.param('id'));
    return context.body(null, isDeleted ? 204 : 404);
  });

  return routes;
}

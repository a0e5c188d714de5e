import { stringify as stringifyJson } from 'lossless-json';
import { z } from 'zod';

import {
  GarminError,
  type GarminErrorReason,
  type GarminSchedule,
  type GarminUserApi,
  isGarminError,
} from '../../services/GarminServices';
import { sendGarminRequest } from './sendGarminRequest';

const USER_PATH = '/wellness-api/rest/user';
const WORKOUT_PATH = '/training-api/workout/v2';
// Garmin creates a workout under another prefix than the one that changes it.
const WORKOUT_CREATION_PATH = '/workoutportal/workout/v2';
const SCHEDULE_PATH = '/training-api/schedule';

const REASON_BY_STATUS: Partial<Record<number, GarminErrorReason>> = {
  400: 'invalidRequest',
  401: 'unauthorized',
  403: 'permissionMissing',
  404: 'notFound',
  412: 'permissionMissing',
  429: 'rateLimited',
};

const int64Schema = z.string().regex(/^\d+$/);
const userSchema = z.object({ userId: z.string().min(1) });
const permissionsSchema = z.object({ permissions: z.array(z.string()) });
const workoutKeySchema = z.object({ workoutId: int64Schema, ownerId: int64Schema });
const scheduleListSchema = z.array(z.object({ scheduleId: int64Schema, workoutId: int64Schema }));
// Garmin answers with a bare id, an object or an empty body.
const createdScheduleIdSchema = z.union([
  int64Schema,
  z.object({ scheduleId: int64Schema }).transform(({ scheduleId }) => scheduleId),
  z.null(),
]);

function encodeSchedule({ workoutId, date }: GarminSchedule): object {
  return { workoutId: BigInt(workoutId), date };
}

export function createGarminUserApi(apiUrl: string, accessToken: string): GarminUserApi {
  function sendRequest<Result>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result> {
    return sendGarminRequest({
      operation: `${method} ${path.replace(/(\/\d+|\?.*)$/, '')}`,
      url: `${apiUrl}${path}`,
      method,
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: stringifyJson(body),
      responseSchema,
      getErrorReason: (status) => REASON_BY_STATUS[status] ?? 'unavailable',
    });
  }

  async function deleteResource(path: string): Promise<void> {
    try {
      await sendRequest('DELETE', path, z.unknown());
    } catch (error) {
      if (!isGarminError(error, 'notFound')) throw error;
    }
  }

  async function findScheduleId({ workoutId, date }: GarminSchedule): Promise<string | null> {
    const path = `${SCHEDULE_PATH}?startDate=${date}&endDate=${date}`;
    const schedules = await sendRequest('GET', path, scheduleListSchema);
    return schedules.find((schedule) => schedule.workoutId === workoutId)?.scheduleId ?? null;
  }

  return {
    async fetchUserId() {
      return (await sendRequest('GET', `${USER_PATH}/id`, userSchema)).userId;
    },
    async fetchPermissions() {
      return (await sendRequest('GET', `${USER_PATH}/permissions`, permissionsSchema)).permissions;
    },
    deleteRegistration: () => deleteResource(`${USER_PATH}/registration`),

    createWorkout: (workout) =>
      sendRequest('POST', WORKOUT_CREATION_PATH, workoutKeySchema, workout),
    async updateWorkout({ workoutId, ownerId }, workout) {
      const body = { ...workout, workoutId: BigInt(workoutId), ownerId: BigInt(ownerId) };
      await sendRequest('PUT', `${WORKOUT_PATH}/${workoutId}`, z.unknown(), body);
    },
    deleteWorkout: (workoutId) => deleteResource(`${WORKOUT_PATH}/${workoutId}`),

    findScheduleId,
    async createSchedule(schedule) {
      const body = encodeSchedule(schedule);
      const createdId = await sendRequest(
        'POST',
        `${SCHEDULE_PATH}/`,
        createdScheduleIdSchema,
        body,
      );
      const scheduleId = createdId ?? (await findScheduleId(schedule));
      if (scheduleId === null) {
        throw new GarminError('unavailable', 'Garmin does not list the schedule that it accepted');
      }
      return scheduleId;
    },
    async updateSchedule(scheduleId, schedule) {
      const body = { ...encodeSchedule(schedule), scheduleId: BigInt(scheduleId) };
      await sendRequest('PUT', `${SCHEDULE_PATH}/${scheduleId}`, z.unknown(), body);
    },
    deleteSchedule: (scheduleId) => deleteResource(`${SCHEDULE_PATH}/${scheduleId}`),
  };
}

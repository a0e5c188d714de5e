import { hash } from 'node:crypto';

import { type GarminUserApi, isGarminError } from '../../../services/GarminServices';
import type { GarminSession } from '../link/garminSession';
import type { UpcomingWorkout } from './readUpcomingWorkouts';
import { deleteSentWorkout, saveSentWorkout, type SentWorkout } from './sentWorkoutQueries';

function hashContent({ content }: UpcomingWorkout): string {
  return hash('sha256', JSON.stringify(content));
}

export async function removeFromGarmin(api: GarminUserApi, sent: SentWorkout): Promise<void> {
  if (sent.scheduleId !== null) await api.deleteSchedule(sent.scheduleId);
  await api.deleteWorkout(sent.workoutId);
}

export async function removeWorkout(session: GarminSession, sent: SentWorkout): Promise<void> {
  await session.callApi((api) => removeFromGarmin(api, sent));
  await deleteSentWorkout(session.connection, sent);
}

/** Stores the result of each request before the next, so that a retry creates nothing twice. */
async function createWorkout(
  { connection, link, callApi }: GarminSession,
  workout: UpcomingWorkout,
): Promise<void> {
  const key = await callApi((api) => api.createWorkout(workout.content));
  const sent = await saveSentWorkout(connection, {
    ...key,
    userId: link.userId,
    plannedId: workout.plannedId,
    contentHash: hashContent(workout),
    date: workout.date,
    scheduleId: null,
  });
  const scheduleId = await callApi((api) => api.createSchedule(sent));
  await saveSentWorkout(connection, { ...sent, scheduleId });
}

async function updateContent(
  { connection, callApi }: GarminSession,
  workout: UpcomingWorkout,
  sent: SentWorkout,
): Promise<SentWorkout> {
  const contentHash = hashContent(workout);
  if (contentHash === sent.contentHash) return sent;

  await callApi((api) => api.updateWorkout(sent, workout.content));
  return saveSentWorkout(connection, { ...sent, contentHash });
}

async function updateSchedule(
  { connection, callApi }: GarminSession,
  { date }: UpcomingWorkout,
  sent: SentWorkout,
): Promise<void> {
  if (sent.scheduleId !== null && sent.date === date) return;

  const schedule = { workoutId: sent.workoutId, date };
  const scheduleId = await callApi(async (api) => {
    // An earlier attempt may have created the schedule and lost the response.
    const existingId = sent.scheduleId ?? (await api.findScheduleId(sent));
    if (existingId === null) return api.createSchedule(schedule);

    if (sent.date !== date) await api.updateSchedule(existingId, schedule);
    return existingId;
  });
  await saveSentWorkout(connection, { ...sent, date, scheduleId });
}

/** Makes Garmin's copy equal to `workout`. Makes no request when `sent` already is. */
export async function sendWorkout(
  session: GarminSession,
  workout: UpcomingWorkout,
  sent: SentWorkout | undefined,
): Promise<void> {
  if (!sent) return createWorkout(session, workout);

  try {
    await updateSchedule(session, workout, await updateContent(session, workout, sent));
  } catch (error) {
    if (!isGarminError(error, 'notFound')) throw error;
    // The user deleted the workout or its calendar entry in Garmin Connect.
    await removeWorkout(session, sent);
    await createWorkout(session, workout);
  }
}

import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { setGarminAiConsent } from '@workout-meal-log/test/support/coachTest';
import { describe, expect } from 'vitest';

const GARMIN_SOURCE = { source: 'garmin', sourceName: 'Garmin Forerunner 265' } as const;
const ATTRIBUTION = 'Includes data from Garmin Forerunner 265.';
const LISTING_TOOLS = ['get_overview', 'get_days', 'list_workouts', 'get_records', 'list_changes'];

const appRun = buildWorkout({ type: 'run', date: '2026-06-11', distanceM: 2000, durationSec: 600 });
const garminRun = { ...appRun, ...GARMIN_SOURCE };
const { id } = appRun;
const garminSamples = buildWorkoutSamples({
  ...GARMIN_SOURCE,
  id,
  route: buildRoute([330, 270]),
  heartRates: [{ offsetSec: 0, bpm: 150 }],
});

describe('without consent', () => {
  test.for(LISTING_TOOLS)('%s omits a Garmin workout', async (name, { callTool, log }) => {
    await log.addRows('workout', [garminRun]);

    expect(JSON.stringify(await callTool(name))).not.toContain(id);
  });

  test.for([
    ['get_workout', { id }],
    ['compare_workouts', { id }],
    ['edit_entry', { id, workout: { title: 'Jog' } }],
    ['delete_entries', { ids: [id] }],
  ] as const)('%s does not find a Garmin workout', async ([name, input], { callTool, log }) => {
    await log.addRows('workout', [garminRun]);

    await expect(callTool(name, input)).rejects.toThrow(`has the id ${id}`);
  });

  test('get_workout omits the Garmin samples of another workout', async ({ callTool, log }) => {
    await log.addRows('workout', [appRun]);
    await log.addRows('workoutSamples', [garminSamples]);

    const result = await callTool('get_workout', { id, includeHeartRateSeries: true });

    expect(result.heartRateSeries).toEqual([]);
    expect(result).not.toHaveProperty('splits');
  });

  test('a record uses the average pace instead of a Garmin route', async ({ callTool, log }) => {
    await log.addRows('workout', [appRun]);
    await log.addRows('workoutSamples', [garminSamples]);

    const { records } = await callTool('get_records');

    expect(records).toContainEqual(expect.objectContaining({ distance: '1 km', durationSec: 300 }));
  });

  test('undo does not find an edit that was made with consent', async ({
    callTool,
    log,
    server,
    subscriber,
  }) => {
    await log.addRows('workout', [garminRun]);
    await setGarminAiConsent(server, subscriber, true);
    const { batchId } = await callTool('edit_entry', { id, workout: { title: 'Jog' } });
    await setGarminAiConsent(server, subscriber, false);

    await expect(callTool('undo', { batchId })).rejects.toThrow('No batch has the batchId');
  });

  describe('import_csv with a run that Garmin logged', () => {
    const csv = 'Date,Activity,Duration (min)\n2026-06-11 05:02,Run,10';
    const sameGarminRun = { ...garminRun, startedAt: '2026-06-11T03:00:00.000Z' };

    test('previews the same as without that run', async ({ callTool, log }) => {
      const expectedPreview = await callTool('import_csv', { csv, previewOnly: true });
      await log.addRows('workout', [sameGarminRun]);

      expect(await callTool('import_csv', { csv, previewOnly: true })).toEqual(expectedPreview);
    });

    test('leaves one workout in the log', async ({ callTool, log }) => {
      await log.addRows('workout', [sameGarminRun]);

      await callTool('import_csv', { csv });

      expect(await log.readRows('workout')).toMatchObject([{ source: 'import' }]);
    });

    test('restores the Garmin run when it is undone', async ({ callTool, log }) => {
      await log.addRows('workout', [sameGarminRun]);
      await log.addRows('workoutSamples', [garminSamples]);
      const { batchId } = await callTool('import_csv', { csv });

      await callTool('undo', { batchId });

      expect(await log.readRows('workout')).toEqual([sameGarminRun]);
      expect(await log.readRows('workoutSamples')).toEqual([garminSamples]);
    });

    test('leaves one workout when it is undone and redone', async ({ callTool, log }) => {
      await log.addRows('workout', [sameGarminRun]);
      const { batchId } = await callTool('import_csv', { csv });
      const undoResult = await callTool('undo', { batchId });

      await callTool('undo', { batchId: undoResult.batchId });

      expect(await log.readRows('workout')).toMatchObject([{ source: 'import' }]);
    });
  });

  test('the consent of another user reveals nothing', async ({ callTool, log, server, user }) => {
    await log.addRows('workout', [garminRun]);
    await setGarminAiConsent(server, user, true);

    expect(await callTool('list_workouts')).toEqual({ workouts: [] });
  });
});

describe('with consent', () => {
  test.for(LISTING_TOOLS)(
    '%s attributes a Garmin workout',
    async (name, { callTool, log, server, subscriber }) => {
      await log.addRows('workout', [garminRun]);
      await setGarminAiConsent(server, subscriber, true);

      expect(JSON.stringify(await callTool(name))).toContain(ATTRIBUTION);
    },
  );

  test('get_workout attributes the Garmin samples of another workout', async ({
    callTool,
    log,
    server,
    subscriber,
  }) => {
    await log.addRows('workout', [appRun]);
    await log.addRows('workoutSamples', [garminSamples]);
    await setGarminAiConsent(server, subscriber, true);

    expect(await callTool('get_workout', { id })).toMatchObject({
      heartRate: { averageBpm: 150 },
      attribution: ATTRIBUTION,
    });
  });
});

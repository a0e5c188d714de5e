import {
  type BodyMetric,
  bodyMetricSchema,
  omitLoggedMeasurements,
} from '@workout-meal-log/domain/body';
import {
  type ChangeDraft,
  draftCreate,
  draftDelete,
  draftSave,
} from '@workout-meal-log/domain/changes';
import {
  getHealthWeighInId,
  type HealthWeighIn,
  toBodyMetric,
} from '@workout-meal-log/domain/health';

import { isInList } from '../../../database/isInList';
import { readRow } from '../../../database/rows';
import { bodyMetrics } from '../../../database/tables/body';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { isEditedInApp } from '../rowHistory';
import type { ReadRun } from './ReadRun';

function isEdited(database: SqliteDatabase, { id }: BodyMetric): boolean {
  return isEditedInApp(database, { entity: 'bodyMetric', entityId: id });
}

function draftUpdate(stored: BodyMetric, received: BodyMetric): ChangeDraft {
  // The stored date stays when only the phone's time zone has changed.
  const { date } = stored.measuredAt === received.measuredAt ? stored : received;
  return draftSave('bodyMetric', stored, { ...received, date });
}

export function saveWeighIns({ log, commitDrafts }: ReadRun, weighIns: HealthWeighIn[]): void {
  const { database } = log;
  const timeZone = log.clock.getTimeZone();
  const metrics = weighIns
    .map((weighIn) => toBodyMetric(weighIn, timeZone))
    .filter((metric) => bodyMetricSchema.safeParse(metric).success && !isEdited(database, metric));
  const dates = metrics.map(({ date }) => date);
  const loggedMetrics = database
    .select()
    .from(bodyMetrics)
    .where(isInList(bodyMetrics.date, dates))
    .all();

  const drafts: ChangeDraft[] = [];
  for (const metric of metrics) {
    const stored = readRow(database, 'bodyMetric', metric.id);
    if (stored) {
      drafts.push(draftUpdate(stored, metric));
    } else if (omitLoggedMeasurements(metric, loggedMetrics) !== null) {
      drafts.push(draftCreate('bodyMetric', metric));
      loggedMetrics.push(metric);
    }
  }
  commitDrafts(drafts);
}

export function deleteWeighIns({ log, commitDrafts }: ReadRun, externalIds: string[]): void {
  const drafts = externalIds
    .flatMap(
      (externalId) => readRow(log.database, 'bodyMetric', getHealthWeighInId(externalId)) ?? [],
    )
    .filter((metric) => !isEdited(log.database, metric))
    .map((metric) => draftDelete('bodyMetric', metric));
  commitDrafts(drafts);
}

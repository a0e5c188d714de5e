import { defineColumns, defineLocalTimeColumn, type ExportTable } from '../columns';

export const BODY_TABLES: ExportTable[] = [
  {
    entity: 'bodyMetric',
    fileName: 'body-metrics',
    idColumnName: 'body_metric_id',
    columns: [
      ...defineColumns({ date: 'date' }),
      defineLocalTimeColumn('measuredAt'),
      ...defineColumns({
        weightKg: 'number',
        waistCm: 'number',
        bodyFatPct: 'number',
        measuredAt: 'string',
        source: 'string',
      }),
    ],
    lists: [],
  },
  {
    entity: 'sleepNight',
    fileName: 'sleep-nights',
    idColumnName: 'sleep_night_id',
    columns: [
      ...defineColumns({ date: 'date' }),
      defineLocalTimeColumn('start', 'local_bedtime'),
      defineLocalTimeColumn('end', 'local_wake_time'),
      ...defineColumns({
        deepMin: 'number',
        lightMin: 'number',
        remMin: 'number',
        unstagedMin: 'number',
        awakeMin: 'number',
        start: 'string',
        end: 'string',
        source: 'string',
        sourceName: 'string',
      }),
    ],
    lists: [],
  },
  {
    entity: 'profile',
    fileName: 'profile',
    idColumnName: 'profile_id',
    columns: defineColumns({
      units: 'string',
      sex: 'string',
      figure: 'string',
      heightCm: 'number',
      birthYear: 'number',
      startWeightKg: 'number',
      goal: 'string',
      paceKgPerWeek: 'number',
      activity: 'string',
      targetMode: 'string',
      timeZone: 'string',
    }),
    lists: [],
  },
];

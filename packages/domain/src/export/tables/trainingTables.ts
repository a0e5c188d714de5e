import {
  type Column,
  defineColumns,
  defineLocalTimeColumn,
  type ExportTable,
  type ItemList,
} from '../columns';

const EXERCISE_COLUMNS: Column[] = [
  { name: 'exercise_name', field: 'exerciseId', type: 'exerciseName' },
  { name: 'exercise_id', field: 'exerciseId', type: 'string' },
];

const SOURCE_COLUMNS = defineColumns({ source: 'string', sourceName: 'string' });

const SET_LIST: ItemList = {
  field: 'sets',
  positionColumnName: 'set_number',
  columns: [
    ...EXERCISE_COLUMNS,
    ...defineColumns({
      kind: 'string',
      reps: 'number',
      weightKg: 'number',
      durationSec: 'number',
      distanceM: 'number',
      rpe: 'number',
      done: 'boolean',
      notes: 'text',
    }),
  ],
};

const STEP_LIST: ItemList = {
  field: 'steps',
  positionColumnName: 'step_number',
  columns: [
    ...EXERCISE_COLUMNS,
    ...defineColumns({ kind: 'string', notes: 'text' }, 'step_'),
    ...defineColumns({
      restSec: 'number',
      countIn: 'boolean',
      isLinkedToNext: 'boolean',
      paceSecPerKm: 'number',
      effort: 'string',
      sets: 'json',
    }),
  ],
};

const HEART_RATE_LIST: ItemList = {
  field: 'heartRates',
  positionColumnName: 'heart_rate_number',
  columns: defineColumns({ offsetSec: 'number', bpm: 'number' }),
};

const ROUTE_LIST: ItemList = {
  field: 'route',
  positionColumnName: 'route_point_number',
  columns: defineColumns({
    offsetSec: 'number',
    latitude: 'number',
    longitude: 'number',
    distanceM: 'number',
  }),
};

export const TRAINING_TABLES: ExportTable[] = [
  {
    entity: 'workout',
    fileName: 'workouts',
    idColumnName: 'workout_id',
    columns: [
      ...defineColumns({ date: 'date' }),
      defineLocalTimeColumn('startedAt'),
      ...defineColumns({ title: 'string', type: 'string' }),
      ...defineColumns(
        { durationSec: 'number', distanceM: 'number', kcal: 'number', notes: 'text' },
        'workout_',
      ),
      ...defineColumns({ startedAt: 'string', plannedId: 'string' }),
      ...SOURCE_COLUMNS,
    ],
    lists: [SET_LIST],
  },
  {
    entity: 'workoutSamples',
    fileName: 'workout-samples',
    idColumnName: 'workout_id',
    columns: SOURCE_COLUMNS,
    lists: [HEART_RATE_LIST, ROUTE_LIST],
  },
  {
    entity: 'plannedWorkout',
    fileName: 'planned-workouts',
    idColumnName: 'planned_workout_id',
    columns: [
      ...defineColumns({
        date: 'date',
        title: 'string',
        type: 'string',
        status: 'string',
        notes: 'text',
        createdBy: 'string',
      }),
      ...defineColumns({ routineId: 'string' }, 'source_'),
    ],
    lists: [STEP_LIST],
  },
  {
    entity: 'routine',
    fileName: 'routines',
    idColumnName: 'routine_id',
    columns: defineColumns({ title: 'string', type: 'string', notes: 'text' }),
    lists: [STEP_LIST],
  },
  {
    entity: 'customExercise',
    fileName: 'custom-exercises',
    idColumnName: 'exercise_id',
    columns: defineColumns({
      name: 'string',
      category: 'string',
      equipment: 'string',
      loadType: 'string',
      measure: 'string',
      primaryMuscles: 'json',
      animationId: 'string',
      isArchived: 'boolean',
    }),
    lists: [],
  },
];

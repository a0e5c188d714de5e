import { defineColumns, defineLocalTimeColumn, type ExportTable } from '../columns';

const NUTRIENT_COLUMNS = defineColumns({
  kcal: 'number',
  proteinG: 'number',
  carbsG: 'number',
  fatG: 'number',
});

// `items` stays in one cell, so that the sum of a nutrient column counts each entry once.
const PORTION_COLUMNS = defineColumns({
  portionLabel: 'string',
  portionWeightG: 'number',
  catalogFoodId: 'string',
  barcode: 'string',
  items: 'json',
});

export const NUTRITION_TABLES: ExportTable[] = [
  {
    entity: 'foodEntry',
    fileName: 'food-entries',
    idColumnName: 'food_entry_id',
    columns: [
      ...defineColumns({ date: 'date' }),
      defineLocalTimeColumn('eatenAt'),
      ...defineColumns({ meal: 'string', description: 'string' }),
      ...NUTRIENT_COLUMNS,
      ...defineColumns({ eatenAt: 'string', source: 'string', portionFactor: 'number' }),
      ...PORTION_COLUMNS,
    ],
    lists: [],
  },
  {
    entity: 'savedFood',
    fileName: 'saved-foods',
    idColumnName: 'saved_food_id',
    columns: [
      ...defineColumns({ name: 'string', kind: 'string' }),
      ...NUTRIENT_COLUMNS,
      ...PORTION_COLUMNS,
    ],
    lists: [],
  },
  {
    entity: 'dailyTarget',
    fileName: 'daily-targets',
    idColumnName: 'daily_target_id',
    columns: [
      ...defineColumns({ date: 'date' }),
      ...NUTRIENT_COLUMNS,
      ...defineColumns({ reason: 'string', setAt: 'string', adjustment: 'json' }),
    ],
    lists: [],
  },
];

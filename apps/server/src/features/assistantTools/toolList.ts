import type { AssistantTool } from './assistantTool';
import { compareWorkoutsTool } from './readTools/compareWorkouts';
import { getDaysTool } from './readTools/getDays';
import { getOverviewTool } from './readTools/getOverview';
import { getPlanTool } from './readTools/getPlan';
import { getRecordsTool } from './readTools/getRecords';
import { getSleepTool } from './readTools/getSleep';
import { getWeightTrendTool } from './readTools/getWeightTrend';
import { getWorkoutTool } from './readTools/getWorkout';
import { listChangesTool } from './readTools/listChanges';
import { listWorkoutsTool } from './readTools/listWorkouts';
import { searchExercisesTool } from './readTools/searchExercises';
import { searchFoodsTool } from './readTools/searchFoods';
import { createExerciseTool } from './writeTools/createExercise';
import { createPlanTool } from './writeTools/createPlan';
import { deleteEntriesTool } from './writeTools/deleteEntries';
import { editEntryTool } from './writeTools/editEntry/editEntry';
import { generatePlanTool } from './writeTools/generatePlan';
import { importCsvTool } from './writeTools/importCsv/importCsv';
import { logBodyMetricsTool } from './writeTools/logBodyMetrics';
import { logFoodTool } from './writeTools/logFood';
import { logSleepTool } from './writeTools/logSleep';
import { logWorkoutTool } from './writeTools/logWorkout';
import { undoTool } from './writeTools/undo';
import { updatePlanTool } from './writeTools/updatePlan';

export const ASSISTANT_TOOLS: AssistantTool[] = [
  getOverviewTool,
  getDaysTool,
  listWorkoutsTool,
  getWorkoutTool,
  compareWorkoutsTool,
  getRecordsTool,
  getWeightTrendTool,
  getSleepTool,
  getPlanTool,
  searchExercisesTool,
  searchFoodsTool,
  listChangesTool,
  logFoodTool,
  logWorkoutTool,
  logBodyMetricsTool,
  logSleepTool,
  generatePlanTool,
  createPlanTool,
  updatePlanTool,
  createExerciseTool,
  editEntryTool,
  deleteEntriesTool,
  importCsvTool,
  undoTool,
];

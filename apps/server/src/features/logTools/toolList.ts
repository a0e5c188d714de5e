import type { LogTool } from './logTool';
import { compareWorkoutsTool } from './tools/compareWorkouts';
import { createPlanTool } from './tools/createPlan';
import { logBodyMetricTool } from './tools/logBodyMetric';
import { logFoodTool } from './tools/logFood';
import { logWorkoutTool } from './tools/logWorkout';
import { readLogTool } from './tools/readLog';
import { showExerciseTool } from './tools/showExercise';
import { updatePlanTool } from './tools/updatePlan';

export const LOG_TOOLS: LogTool[] = [
  createPlanTool,
  updatePlanTool,
  logFoodTool,
  logWorkoutTool,
  logBodyMetricTool,
  showExerciseTool,
  compareWorkoutsTool,
  readLogTool,
];

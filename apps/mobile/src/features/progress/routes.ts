import { SHEET_ROUTE, TASK_ROUTE } from '../../components/screen/routePresentation';
import { CompareScreen } from './comparison/CompareScreen';
import { ExerciseDetailScreen } from './exerciseDetail/ExerciseDetailScreen';
import { RecordsScreen } from './recordList/RecordsScreen';
import { WorkoutDetailScreen } from './workoutDetail/WorkoutDetailScreen';
import { WorkoutOptionsSheet } from './workoutDetail/WorkoutOptionsSheet';
import { WorkoutRouteScreen } from './workoutDetail/WorkoutRouteScreen';

export const progressRoutes = {
  Compare: CompareScreen,
  ExerciseDetail: ExerciseDetailScreen,
  Records: RecordsScreen,
  WorkoutDetail: WorkoutDetailScreen,
  WorkoutOptions: { screen: WorkoutOptionsSheet, ...SHEET_ROUTE },
  WorkoutRoute: { screen: WorkoutRouteScreen, ...TASK_ROUTE },
};

import { TASK_ROUTE } from '../../components/screen/routePresentation';
import { ExerciseDetailScreen } from './exerciseDetail/ExerciseDetailScreen';
import { RecordsScreen } from './recordList/RecordsScreen';
import { WorkoutDetailScreen } from './workoutDetail/WorkoutDetailScreen';
import { WorkoutRouteScreen } from './workoutDetail/WorkoutRouteScreen';

export const progressRoutes = {
  ExerciseDetail: ExerciseDetailScreen,
  Records: RecordsScreen,
  WorkoutDetail: WorkoutDetailScreen,
  WorkoutRoute: { screen: WorkoutRouteScreen, ...TASK_ROUTE },
};

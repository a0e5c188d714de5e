import { FORM_ROUTE, TASK_ROUTE } from '../../components/screen/routePresentation';
import { LogWorkoutScreen } from './form/LogWorkoutScreen';

export const workoutRoutes = {
  LogWorkout: { screen: LogWorkoutScreen, ...TASK_ROUTE, ...FORM_ROUTE },
};

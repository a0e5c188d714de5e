import { TASK_ROUTE } from '../../components/screen/routePresentation';
import { CustomExerciseScreen } from './custom/CustomExerciseScreen';
import { ExerciseLookupScreen } from './ExerciseLookupScreen';

export const exerciseRoutes = {
  ExerciseLookup: ExerciseLookupScreen,
  CustomExercise: { screen: CustomExerciseScreen, ...TASK_ROUTE },
};

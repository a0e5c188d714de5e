import { TASK_ROUTE } from '../../components/screen/routePresentation';
import { ExerciseGuideScreen } from './guide/ExerciseGuideScreen';

export const exerciseAnimationRoutes = {
  ExerciseGuide: { screen: ExerciseGuideScreen, ...TASK_ROUTE },
};

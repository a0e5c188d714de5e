import { TASK_ROUTE } from '../../components/screen/routePresentation';
import { ExerciseGuideScreen } from './ExerciseGuideScreen';

export const exerciseAnimationRoutes = {
  ExerciseGuide: { screen: ExerciseGuideScreen, ...TASK_ROUTE },
};

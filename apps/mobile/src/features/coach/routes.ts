import { TASK_ROUTE } from '../../components/screen/routePresentation';
import { PlatePhotoScreen } from './review/PlatePhotoScreen';
import { ProposedFoodScreen } from './review/ProposedFoodScreen';
import { ProposedWorkoutScreen } from './review/ProposedWorkoutScreen';

export const coachRoutes = {
  PlatePhoto: { screen: PlatePhotoScreen, ...TASK_ROUTE },
  ProposedFood: { screen: ProposedFoodScreen, ...TASK_ROUTE },
  ProposedWorkout: ProposedWorkoutScreen,
};

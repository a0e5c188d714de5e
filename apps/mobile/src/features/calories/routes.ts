import { SHEET_ROUTE } from '../../components/screen/routePresentation';
import { CaloriesScreen } from './CaloriesScreen';
import { CalorieTargetSheet } from './CalorieTargetSheet';

export const calorieRoutes = {
  Calories: CaloriesScreen,
  CalorieTarget: { screen: CalorieTargetSheet, ...SHEET_ROUTE },
};

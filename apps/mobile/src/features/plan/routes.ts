import { SHEET_ROUTE } from '../../components/screen/routePresentation';
import { ReuseWorkoutSheet } from './sheets/ReuseWorkoutSheet';

export const planRoutes = {
  ReuseWorkout: { screen: ReuseWorkoutSheet, ...SHEET_ROUTE },
};

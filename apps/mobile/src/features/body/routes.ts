import { SHEET_ROUTE } from '../../components/screen/routePresentation';
import { WeighInHistoryScreen } from './WeighInHistoryScreen';
import { WeighInSheet } from './WeighInSheet';

export const bodyRoutes = {
  WeighIn: { screen: WeighInSheet, ...SHEET_ROUTE },
  WeighInHistory: WeighInHistoryScreen,
};

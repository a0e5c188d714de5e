import { SHEET_ROUTE } from '../../components/screen/routePresentation';
import { BodyScreen } from './BodyScreen';
import { MeasurementScreen } from './MeasurementScreen';
import { WeighInHistoryScreen } from './WeighInHistoryScreen';
import { WeighInSheet } from './WeighInSheet';

export const bodyRoutes = {
  Body: BodyScreen,
  BodyMeasurement: MeasurementScreen,
  WeighIn: { screen: WeighInSheet, ...SHEET_ROUTE },
  WeighInHistory: WeighInHistoryScreen,
};

import { SHEET_ROUTE } from '../../components/screen/routePresentation';
import { SleepEntrySheet } from './SleepEntrySheet';
import { SleepScreen } from './SleepScreen';

export const sleepRoutes = {
  Sleep: SleepScreen,
  SleepEntry: { screen: SleepEntrySheet, ...SHEET_ROUTE },
};

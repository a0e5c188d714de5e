import { SHEET_ROUTE, TASK_ROUTE } from '../../components/screen/routePresentation';
import { PlayerOverviewScreen } from './overview/PlayerOverviewScreen';
import { PlayerScreen } from './screen/PlayerScreen';
import { WorkoutInProgressSheet } from './start/WorkoutInProgressSheet';
import { WorkoutSummaryScreen } from './summary/WorkoutSummaryScreen';

export const playerRoutes = {
  Player: { screen: PlayerScreen, ...TASK_ROUTE },
  PlayerOverview: PlayerOverviewScreen,
  WorkoutInProgress: { screen: WorkoutInProgressSheet, ...SHEET_ROUTE },
  WorkoutSummary: { screen: WorkoutSummaryScreen, ...TASK_ROUTE },
};

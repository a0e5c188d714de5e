import { SHEET_ROUTE, TASK_ROUTE } from '../../components/screen/routePresentation';
import { EditPlannedWorkoutScreen } from './planned/EditPlannedWorkoutScreen';
import { PlannedWorkoutScreen } from './planned/PlannedWorkoutScreen';
import { EditRoutineScreen } from './routines/EditRoutineScreen';
import { RoutineScreen } from './routines/RoutineScreen';
import { RoutinesScreen } from './routines/RoutinesScreen';
import { NewWorkoutSheet } from './sheets/NewWorkoutSheet';
import { PlanWorkoutSheet } from './sheets/PlanWorkoutSheet';
import { ReuseWorkoutSheet } from './sheets/ReuseWorkoutSheet';

export const planRoutes = {
  PlannedWorkout: PlannedWorkoutScreen,
  EditPlannedWorkout: { screen: EditPlannedWorkoutScreen, ...TASK_ROUTE },
  Routines: RoutinesScreen,
  Routine: RoutineScreen,
  EditRoutine: { screen: EditRoutineScreen, ...TASK_ROUTE },
  NewWorkout: { screen: NewWorkoutSheet, ...SHEET_ROUTE },
  PlanWorkout: { screen: PlanWorkoutSheet, ...SHEET_ROUTE },
  ReuseWorkout: { screen: ReuseWorkoutSheet, ...SHEET_ROUTE },
};

import { accountDataRoutes } from '../features/accountData';
import { activityRoutes } from '../features/activity';
import { bodyRoutes } from '../features/body';
import { calorieRoutes } from '../features/calories';
import { coachRoutes } from '../features/coach';
import { connectionRoutes } from '../features/connections';
import { exerciseAnimationRoutes } from '../features/exerciseAnimation';
import { exerciseRoutes } from '../features/exercises';
import { foodRoutes } from '../features/food';
import { garminRoutes } from '../features/garmin';
import { healthRoutes } from '../features/health';
import { importRoutes } from '../features/import';
import { planRoutes } from '../features/plan';
import { playerRoutes } from '../features/player';
import { profileRoutes } from '../features/profile';
import { progressRoutes } from '../features/progress';
import { sleepRoutes } from '../features/sleep';
import { subscriptionRoutes } from '../features/subscriptions';
import { workoutRoutes } from '../features/workouts';
import { tabNavigator } from './tabNavigator';

/** The screens of a signed-in user with a profile. Each one is pushed over the tabs. */
export const mainRoutes = {
  Tabs: tabNavigator,
  ...accountDataRoutes,
  ...activityRoutes,
  ...bodyRoutes,
  ...calorieRoutes,
  ...coachRoutes,
  ...connectionRoutes,
  ...exerciseAnimationRoutes,
  ...exerciseRoutes,
  ...foodRoutes,
  ...garminRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...planRoutes,
  ...playerRoutes,
  ...profileRoutes,
  ...progressRoutes,
  ...sleepRoutes,
  ...subscriptionRoutes,
  ...workoutRoutes,
};

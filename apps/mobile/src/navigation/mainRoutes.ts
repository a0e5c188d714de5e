import { activityRoutes } from '../features/activity';
import { bodyRoutes } from '../features/body';
import { calorieRoutes } from '../features/calories';
import { coachRoutes } from '../features/coach';
import { exerciseAnimationRoutes } from '../features/exerciseAnimation';
import { exerciseRoutes } from '../features/exercises';
import { foodRoutes } from '../features/food';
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
  ...activityRoutes,
  ...bodyRoutes,
  ...calorieRoutes,
  ...coachRoutes,
  ...exerciseAnimationRoutes,
  ...exerciseRoutes,
  ...foodRoutes,
  ...planRoutes,
  ...playerRoutes,
  ...profileRoutes,
  ...progressRoutes,
  ...sleepRoutes,
  ...subscriptionRoutes,
  ...workoutRoutes,
};

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CoachScreen } from '../features/coach';
import { FoodScreen } from '../features/food';
import { PlanScreen } from '../features/plan';
import { ProgressScreen } from '../features/progress';
import { TodayScreen } from '../features/today';
import { TabBar } from './TabBar';

export const tabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Today: TodayScreen,
    Plan: PlanScreen,
    Food: FoodScreen,
    Progress: ProgressScreen,
    Coach: CoachScreen,
  },
});

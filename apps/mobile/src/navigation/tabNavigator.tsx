import {
  type BottomTabBarProps,
  createBottomTabNavigator,
  TabBarLayoutCallbackContext,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { CompactText } from '../components/largeText';
import { CoachScreen } from '../features/coach';
import { FoodScreen } from '../features/food';
import { PlanScreen } from '../features/plan';
import { ResumeBar } from '../features/player';
import { ProgressScreen } from '../features/progress';
import { TodayScreen } from '../features/today';
import { TabBar } from './TabBar';

/** Reports the height of both bars as the tab bar's, because screens offset their footer by it. */
function BottomBars(props: BottomTabBarProps): ReactNode {
  const reportLayout = use(TabBarLayoutCallbackContext);
  return (
    <View onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}>
      <CompactText>
        <ResumeBar />
        <TabBar {...props} />
      </CompactText>
    </View>
  );
}

export const tabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <BottomBars {...props} />,
  screens: {
    Today: TodayScreen,
    Plan: PlanScreen,
    Food: FoodScreen,
    Progress: ProgressScreen,
    Coach: CoachScreen,
  },
});

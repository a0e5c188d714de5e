import { type BottomTabBarProps, TabBarLayoutCallbackContext } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { CompactText } from '../components/largeText';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, size, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const TABS = [
  { name: 'Today', icon: Sun },
  { name: 'Plan', icon: CalendarDays },
  { name: 'Food', icon: Utensils },
  { name: 'Progress', icon: ChartLine },
  { name: 'Coach', icon: MessageCircle },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const reportLayout = use(TabBarLayoutCallbackContext);
  const selectedName = state.routes[state.index]?.name;

  return (
    <Row
      role="tablist"
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.bar, { borderColor: colors.separator, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'textPrimary' : 'textTertiary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.control : colors.background },
              ]}
            >
              <Icon glyph={icon} color={color} />
            </View>
            <CompactText>
              <Text variant="caption" color={color}>
                {name}
              </Text>
            </CompactText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: spacing.sm },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', gap: spacing.xxs, paddingTop: 5 },
  indicator: {
    width: 52,
    height: 28,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

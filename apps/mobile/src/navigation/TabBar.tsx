import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { invariant } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, size, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const TAB_ICONS: Record<string, LucideIcon> = {
  Today: Sun,
  Plan: CalendarDays,
  Food: Utensils,
  Progress: ChartLine,
  Coach: MessageCircle,
};

interface TabProps {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactNode {
  const colors = useColors();
  const icon = TAB_ICONS[name];
  invariant(icon, `TAB_ICONS has no icon for the tab ${name}`);
  const color = isSelected ? 'textPrimary' : 'textTertiary';
  const backgroundColor = isSelected ? colors.control : colors.background;
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon glyph={icon} color={color} />
      </View>
      <Text variant="caption" color={color}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();

  function openTab({ key, name }: Route<string>): void {
    // On this event, a tab that is already open scrolls to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Row
      role="tablist"
      style={[styles.bar, { borderColor: colors.separator, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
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

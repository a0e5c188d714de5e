import { Icon } from '@workout-meal-log/mobile/src/components/Icon';
import { Row } from '@workout-meal-log/mobile/src/components/Stack';
import { Text } from '@workout-meal-log/mobile/src/components/Text';
import { radius } from '@workout-meal-log/mobile/src/theme/tokens';
import { useColors } from '@workout-meal-log/mobile/src/theme/useColors';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

// The insets of an iPhone with a Dynamic Island.
const INSETS = { top: 54, bottom: 34, left: 0, right: 0 };

/** Provides a phone's insets, and draws its status bar and home indicator over the app. */
export function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Row style={styles.statusBar}>
          <Row flex={1} justify="center">
            <Text variant="headline" allowFontScaling={false}>
              9:41
            </Text>
          </Row>
          <View style={styles.island} />
          <Row flex={1} gap="sm" justify="center">
            <Icon glyph={Wifi} />
            <Icon glyph={BatteryFull} size="large" />
          </Row>
        </Row>
        <View style={[styles.homeIndicator, { backgroundColor: colors.textPrimary }]} />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', justifyContent: 'space-between' },
  statusBar: { paddingTop: 11 },
  island: { width: 120, height: 34, borderRadius: radius.full, backgroundColor: 'black' },
  homeIndicator: {
    width: 136,
    height: 5,
    borderRadius: radius.full,
    alignSelf: 'center',
    marginBottom: 8,
  },
});

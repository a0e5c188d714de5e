import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { motion, radius, size } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const DIAMETER = 26;

const DONE_MARK = { glyph: Check, fill: 'actionTraining', color: 'onActionTraining' } as const;
const RECORD_MARK = { glyph: Trophy, fill: 'recordBadge', color: 'onRecordBadge' } as const;

interface SetCheckboxProps {
  setName: string;
  isDone: boolean;
  isRecord: boolean;
  onPress: () => void;
}

export function SetCheckbox({ setName, isDone, isRecord, onPress }: SetCheckboxProps): ReactNode {
  const colors = useColors();
  const mark = isRecord ? RECORD_MARK : DONE_MARK;
  const spring = isRecord ? motion.spring.recordBadge : motion.spring.control;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isDone ? withSpring(1, spring) : 0 }],
  }));

  return (
    <Touchable
      role="checkbox"
      aria-label={isRecord ? `${setName} done, new record` : `${setName} done`}
      aria-checked={isDone}
      onPress={() => onPress()}
      style={styles.target}
    >
      {!isDone && <View style={[styles.circle, styles.outline, { borderColor: colors.outline }]} />}
      <Animated.View style={[styles.circle, { backgroundColor: colors[mark.fill] }, scaleStyle]}>
        <Icon glyph={mark.glyph} size="small" color={mark.color} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { position: 'absolute', borderWidth: 1.5 },
});

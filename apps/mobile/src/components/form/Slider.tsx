import { clamp, range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../services/ServicesContext';
import { applyOpacity, type ColorName } from '../../theme/colors';
import { opacity, radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../Stack';

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  accessibilityLabel: string;
  /** What a screen reader says for the current step. */
  valueText: string;
  stepIndex: number;
  maxStepIndex: number;
  onChange: (stepIndex: number) => void;
  color: ColorName;
}

/** Selects one of the steps from 0 to `maxStepIndex`. */
export function Slider({
  stepIndex,
  maxStepIndex,
  onChange,
  color,
  ...props
}: SliderProps): ReactNode {
  const colors = useColors();
  const { playHaptic } = useServices();
  const [trackWidth, setTrackWidth] = useState(0);
  const position = `${(stepIndex / maxStepIndex) * 100}%` as const;

  function selectStep(requestedIndex: number): void {
    const newIndex = clamp(Math.round(requestedIndex), 0, maxStepIndex);
    if (newIndex === stepIndex) return;
    playHaptic('selection');
    onChange(newIndex);
  }

  function selectStepAtTouch({ x }: { x: number }): void {
    selectStep(((x - THUMB_SIZE / 2) / trackWidth) * maxStepIndex);
  }

  // The pan waits for a horizontal movement, so that a vertical one scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-spacing.xs, spacing.xs])
      .onUpdate(selectStepAtTouch),
    Gesture.Tap().runOnJS(true).onEnd(selectStepAtTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={props.accessibilityLabel}
        aria-valuetext={props.valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.slider}
      >
        <View
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={[
            styles.track,
            { backgroundColor: applyOpacity(colors[color], opacity.ringTrack) },
          ]}
        >
          <View style={[styles.track, { width: position, backgroundColor: colors[color] }]} />
          <View
            style={[
              styles.thumb,
              { left: position, borderColor: colors[color], backgroundColor: colors.onToast },
            ]}
          />
        </View>
        <Row justify="space-between">
          {range(maxStepIndex + 1).map((index) => (
            <View key={index} style={[styles.tick, { backgroundColor: colors.outline }]} />
          ))}
        </Row>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    minHeight: size.minTouchTarget,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 6, borderRadius: radius.full, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: 3,
  },
  tick: { width: 1, height: 5 },
});

import { minBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../services/ServicesContext';
import type { ChartLayout } from './chartLayout';

// A drag that first moves this far sideways selects. One that first moves this far vertically scrolls.
const DRAG_THRESHOLD = 8;

const ACCESSIBILITY_ACTIONS = [
  { name: 'next', label: 'Next value' },
  { name: 'previous', label: 'Previous value' },
];

export interface ChartSelection {
  /** The selectable items, in ascending order of `x`. */
  targets: { index: number; x: number }[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  /** Called when the selected value is pressed again. */
  onDeselect?: () => void;
}

interface ChartTouchAreaProps extends ChartSelection {
  accessibilityLabel: string;
  layout: ChartLayout;
}

export function ChartTouchArea({
  accessibilityLabel,
  layout,
  targets,
  selectedIndex,
  onSelect,
  onDeselect,
}: ChartTouchAreaProps): ReactNode {
  const { playHaptic } = useServices();

  function findNearestIndex(touchX: number): number {
    return minBy(targets, ({ x }) => Math.abs(layout.scaleX(x) - touchX))?.index ?? 0;
  }

  function selectIndex(index: number): void {
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelect(index);
  }

  function toggleIndex(index: number): void {
    if (index === selectedIndex) onDeselect?.();
    else selectIndex(index);
  }

  function selectAdjacentIndex({ nativeEvent }: AccessibilityActionEvent): void {
    const target =
      nativeEvent.actionName === 'next'
        ? targets.find(({ index }) => index > (selectedIndex ?? -1))
        : targets.findLast(({ index }) => index < (selectedIndex ?? Infinity));
    if (target) selectIndex(target.index);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectIndex(findNearestIndex(x)));
  const press = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => toggleIndex(findNearestIndex(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, press)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentIndex}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

import type { StepInterval } from '@workout-meal-log/exercise-animation';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column, Row } from '../../../components/Stack';
import { applyOpacity } from '../../../theme/colors';
import { opacity, radius } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { GuideStepRow } from './GuideStepRow';

/** Returns the step index at `phase` plus the completed fraction of that step, such as 1.5. */
function computeStepPosition(intervals: StepInterval[], phase: number): number {
  'worklet';
  for (const { stepIndex, startPhase, endPhase } of intervals) {
    if (phase < endPhase) return stepIndex + (phase - startPhase) / (endPhase - startPhase);
  }
  return 0;
}

interface StepSegmentProps {
  stepIndex: number;
  stepPosition: DerivedValue<number>;
}

function StepSegment({ stepIndex, stepPosition }: StepSegmentProps): ReactNode {
  const { training } = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: clamp(stepPosition.get() - stepIndex, 0, 1) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: applyOpacity(training, opacity.ringTrack) }]}>
      <Animated.View style={[styles.fill, { backgroundColor: training }, fillStyle]} />
    </View>
  );
}

interface GuideStepsProps {
  steps: readonly string[];
  intervals: StepInterval[];
  phase: DerivedValue<number>;
}

/** Renders once per step. The segments fill on the UI thread. */
export function GuideSteps({ steps, intervals, phase }: GuideStepsProps): ReactNode {
  const [currentIndex, setCurrentIndex] = useState(0);
  const stepPosition = useDerivedValue(() => computeStepPosition(intervals, phase.get()));

  useAnimatedReaction(
    () => Math.floor(stepPosition.get()),
    (stepIndex, previousIndex) => {
      if (stepIndex !== previousIndex) scheduleOnRN(setCurrentIndex, stepIndex);
    },
  );

  return (
    <Column gap="md">
      <Row gap="xs">
        {steps.map((step, index) => (
          <StepSegment key={step} stepIndex={index} stepPosition={stepPosition} />
        ))}
      </Row>
      <View>
        {steps.map((step, index) => (
          <GuideStepRow
            key={step}
            stepNumber={index + 1}
            text={step}
            isCurrent={index === currentIndex}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: 4, transformOrigin: 'left' },
});

import type { Exercise } from '@workout-meal-log/domain/exercises';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { describeMuscles } from '../../../components/exerciseLabels';
import { Chip } from '../../../components/form/Chip';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';
import { FigureView } from '../FigureView';
import type { FigureSpec } from '../rendering/figureCache';
import { usePlayback } from '../usePlayback';
import { GuideSteps } from './GuideSteps';
import { useStepTiming } from './useStepTiming';

const HALF_SPEED = 0.5;

export function AnimatedGuide({
  exercise,
  spec,
}: {
  exercise: Exercise;
  spec: FigureSpec;
}): ReactNode {
  const { cuePlayer } = useServices();
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const playback = usePlayback(spec, { speed: isHalfSpeed ? HALF_SPEED : 1 });
  const stepTiming = useStepTiming(spec.animation, playback);

  return (
    <Screen
      header={
        <NavigationBar
          dismissIcon="close"
          title={exercise.name}
          subtitle={describeMuscles(exercise) || undefined}
          trailing={
            <IconButton
              icon={Volume2}
              accessibilityLabel="Read the steps aloud"
              onPress={() => cuePlayer.speak(exercise.steps.join(' '))}
            />
          }
        />
      }
      footer={
        <Row gap="sm" align="stretch">
          <Chip
            role="checkbox"
            label="0.5×"
            accessibilityLabel="Half speed"
            isSelected={isHalfSpeed}
            onPress={() => setIsHalfSpeed(!isHalfSpeed)}
            style={styles.speedButton}
          />
          <Button
            icon={playback.isPaused ? Play : Pause}
            isIconFilled
            label={playback.isPaused ? 'Play' : 'Pause'}
            onPress={playback.togglePause}
            style={styles.pauseButton}
          />
        </Row>
      }
    >
      <View style={styles.figure}>
        <FigureView exerciseName={exercise.name} playback={playback} />
      </View>
      <GuideSteps steps={exercise.steps} {...stepTiming} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: 180, marginHorizontal: -spacing.screenMargin },
  speedButton: { minWidth: 96 },
  pauseButton: { flex: 1 },
});

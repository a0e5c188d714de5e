import { Canvas, FitBox, Picture, type SkSize } from '@shopify/react-native-skia';
import { memo, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { spacing } from '../../theme/tokens';
import type { Recording } from './rendering/useRecording';
import type { Playback } from './usePlayback';

const FIGURE_INSET = spacing.md;

interface FigureCanvasProps extends SkSize {
  recording: Recording;
  phase: DerivedValue<number>;
}

// Memoized, because each render of a Canvas rebuilds its drawing commands.
const FigureCanvas = memo(function FigureCanvas({
  recording: { viewport, frames, poster },
  phase,
  width,
  height,
}: FigureCanvasProps): ReactNode {
  const picture = useDerivedValue(() => frames[Math.floor(phase.get() * frames.length)] ?? poster);
  const target = {
    x: FIGURE_INSET,
    y: FIGURE_INSET,
    width: width - 2 * FIGURE_INSET,
    height: height - 2 * FIGURE_INSET,
  };
  return (
    <Canvas style={{ width, height }}>
      <FitBox src={viewport} dst={target}>
        <Picture picture={picture} />
      </FitBox>
    </Canvas>
  );
});

interface FigureViewProps {
  exerciseName: string;
  playback: Playback;
}

/** Fills its parent with the figure. A tap pauses or resumes it. */
export function FigureView({ exerciseName, playback }: FigureViewProps): ReactNode {
  const { recording, phase, isPaused, togglePause, attachView } = playback;
  const [size, setSize] = useState<SkSize | null>(null);
  const viewRef = useRef<View>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setSize(nativeEvent.layout);
    attachView(viewRef.current);
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={`${exerciseName} animation, ${isPaused ? 'paused' : 'playing'}`}
      onPress={togglePause}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.canvasContainer}>
        {recording && size && size.width > 0 && (
          <FigureCanvas
            recording={recording}
            phase={phase}
            width={size.width}
            height={size.height}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ canvasContainer: { pointerEvents: 'none' } });

import { random, range, sample } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { ColorName } from '../../../theme/colors';
import { motion } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const PIECE_COUNT = 60;
const PIECE_COLORS: ColorName[] = ['recordBadge', 'recordBadge', 'training', 'textPrimary'];
// Keeps the pieces clear of the text below the trophy.
const MIN_OFFSET_X = 70;
const MAX_OFFSET_Y = 80;
const FALL_DISTANCE = 130;
const MAX_ROTATION_DEG = 540;
const OPACITY_KEYFRAMES = { progress: [0, 0.05, 0.7, 1], opacity: [0, 1, 1, 0] };

interface Piece {
  color: ColorName;
  /** Where the burst throws the piece, relative to the trophy. */
  offsetX: number;
  offsetY: number;
  rotationDeg: number;
}

function createPiece(maxOffsetX: number): Piece {
  const distanceX = MIN_OFFSET_X + Math.random() * (maxOffsetX - MIN_OFFSET_X);
  return {
    color: sample(PIECE_COLORS),
    offsetX: sample([-distanceX, distanceX]),
    offsetY: random(-MAX_OFFSET_Y, MAX_OFFSET_Y),
    rotationDeg: random(-MAX_ROTATION_DEG, MAX_ROTATION_DEG),
  };
}

function ConfettiPiece({
  piece,
  progress,
}: {
  piece: Piece;
  progress: SharedValue<number>;
}): ReactNode {
  const colors = useColors();
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burstFraction = 1 - (1 - time) ** 4;
    return {
      opacity: interpolate(time, OPACITY_KEYFRAMES.progress, OPACITY_KEYFRAMES.opacity),
      transform: [
        { translateX: piece.offsetX * burstFraction },
        { translateY: piece.offsetY * burstFraction + FALL_DISTANCE * time ** 2 },
        { rotate: `${piece.rotationDeg * time}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.piece, { backgroundColor: colors[piece.color] }, flightStyle]} />
  );
}

/** One burst from behind the trophy, after the screen has slid in. */
export function Confetti(): ReactNode {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [pieces] = useState(() => range(PIECE_COUNT).map(() => createPiece(width / 2)));
  const progress = useSharedValue(0);

  useEffect(() => {
    const flight = withTiming(1, { duration: motion.durationMs.confetti, easing: Easing.linear });
    progress.set(withDelay(motion.durationMs.transition, flight));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {pieces.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 56, left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 10, borderRadius: 2 },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const FRAME_SIZE = { width: 264, height: 166 };
const CORNERS_PATH =
  'M2 40V20Q2 2 20 2H40 M224 2H244Q262 2 262 20V40 M262 126V146Q262 164 244 164H224 M40 164H20Q2 164 2 146V126';

/** Draws the corners of the scan area over `children`, the camera's picture. */
export function Viewfinder({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.surface }]}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.frame}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_SIZE.width} ${FRAME_SIZE.height}`}>
            <Path
              d={CORNERS_PATH}
              stroke={colors.calories}
              strokeWidth={3.5}
              strokeLinecap="round"
              fill="none"
            />
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.screenMargin,
    marginBottom: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  frame: { ...FRAME_SIZE, maxHeight: '90%' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

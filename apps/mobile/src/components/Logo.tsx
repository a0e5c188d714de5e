import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO } from '../theme/logo';
import { useColors } from '../theme/useColors';

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={LOGO.viewBox} fill="none" strokeLinecap="round">
      {LOGO.arcs.map(({ path, color }) => (
        <Path key={color} d={path} stroke={colors[color]} strokeWidth={LOGO.strokeWidth} />
      ))}
    </Svg>
  );
}

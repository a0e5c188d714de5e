import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';
import { useIsLargeText } from './largeText';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

interface AdaptiveRowProps extends StackProps {
  /** Replaces `align` while the children are stacked. */
  stackedAlign?: FlexStyle['alignItems'];
}

/** A `Row` that stacks its children when the text is large. */
export function AdaptiveRow({ stackedAlign = 'stretch', ...props }: AdaptiveRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const stackedStyle = { flexDirection: 'column', alignItems: stackedAlign } as const;
  return <Row {...props} style={[props.style, isStacked && stackedStyle]} />;
}

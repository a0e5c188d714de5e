import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { typography } from '../../theme/typography';
import { CompactText } from '../largeText';
import { Text } from '../Text';

// The box is larger than any label, so a label is positioned without measuring it.
const BOX_WIDTH = 120;
const BOX_HEIGHT = 20;

const ANCHORS = {
  start: { offset: 0, alignItems: 'flex-start' },
  middle: { offset: BOX_WIDTH / 2, alignItems: 'center' },
  end: { offset: BOX_WIDTH, alignItems: 'flex-end' },
} satisfies Record<string, { offset: number; alignItems: FlexStyle['alignItems'] }>;

export interface ChartTextProps {
  x: number;
  /** The vertical centre. */
  y: number;
  /** The part of the text that is at `x`. */
  anchor?: keyof typeof ANCHORS;
  color?: ColorName;
  isStrong?: boolean;
  children: string;
}

/** Native text over a chart. Unlike text in a canvas, it follows the system's text size. */
export function ChartText({
  x,
  y,
  anchor = 'middle',
  color = 'textSecondary',
  isStrong,
  children,
}: ChartTextProps): ReactNode {
  const { offset, alignItems } = ANCHORS[anchor];
  return (
    <View style={[styles.box, { left: x - offset, top: y - BOX_HEIGHT / 2, alignItems }]}>
      <CompactText>
        <Text
          variant="caption"
          color={isStrong ? 'textPrimary' : color}
          numberOfLines={1}
          style={isStrong && styles.strong}
        >
          {children}
        </Text>
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', width: BOX_WIDTH, height: BOX_HEIGHT, justifyContent: 'center' },
  strong: { fontFamily: typography.footnoteStrong.fontFamily },
});

import type { ReactNode } from 'react';

import { useMaxFontScale } from './largeText';
import { Text, type TextProps } from './Text';

// Captures a number with its sign and separators, or the leading dash of an unknown value.
// U+202F groups thousands in French.
const NUMBER_PATTERN = /(^–|[+\u2212]?\d+(?:[.,:’\u202F\u00A0]\d+)*)/;

const UNIT_VARIANTS = {
  timer: 'title',
  metricLarge: 'body',
  metricMedium: 'body',
  metric: 'footnote',
  metricSmall: 'footnote',
  bodyStrong: 'footnote',
} as const;

interface MetricProps extends TextProps {
  variant?: keyof typeof UNIT_VARIANTS;
  /** Formatted text such as `7 h 24 min`. */
  children: string;
  /** Follows in the unit style even where it has digits, such as `/ 144 g`. */
  suffix?: string;
}

/** Shows numbers large, and their units small on the same baseline. */
export function Metric({ variant = 'metric', children, suffix, ...props }: MetricProps): ReactNode {
  const unitProps = {
    variant: UNIT_VARIANTS[variant],
    color: 'textSecondary',
    // A unit stops growing with its number.
    maxFontSizeMultiplier: useMaxFontScale(variant),
  } as const;
  return (
    <Text variant={variant} {...props}>
      {children.split(NUMBER_PATTERN).map((part, index) =>
        part === '' || NUMBER_PATTERN.test(part) ? (
          part
        ) : (
          <Text key={index} {...unitProps}>
            {part}
          </Text>
        ),
      )}
      {suffix !== undefined && <Text {...unitProps}> {suffix}</Text>}
    </Text>
  );
}

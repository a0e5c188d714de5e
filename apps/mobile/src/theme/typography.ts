import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles select a weight with fontFamily, never fontWeight. */
export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const typography = {
  timer: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 76,
    lineHeight: 80,
    letterSpacing: -3,
    fontVariant: ['tabular-nums'],
  },
  metricLarge: {
    fontFamily: 'Inter_700Bold',
    fontSize: 48,
    lineHeight: 52,
    letterSpacing: -1.9,
    fontVariant: ['tabular-nums'],
  },
  metricMedium: {
    fontFamily: 'Inter_700Bold',
    fontSize: 34,
    lineHeight: 38,
    letterSpacing: -1.2,
    fontVariant: ['tabular-nums'],
  },
  metric: {
    fontFamily: 'Inter_700Bold',
    fontSize: 26,
    lineHeight: 30,
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  metricSmall: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.45,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: { fontFamily: 'Inter_700Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.55 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.35 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  bodyStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  footnote: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  footnoteStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.1,
  },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14, letterSpacing: 0.05 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest font scale of bars, tables and charts. */
export const COMPACT_FONT_SCALE = 1.2;

/** Above this font scale, content that shares a row is stacked. */
export const MAX_INLINE_FONT_SCALE = 1.3;

/** As on both platforms, a large style grows less than body text, so that its words fit a line. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  timer: 1.2,
  metricLarge: 1.2,
  metricMedium: 1.2,
  metric: 1.3,
  metricSmall: 1.6,
  largeTitle: 1.25,
  title: 1.5,
  headline: 1.8,
  body: 2,
  bodyStrong: 2,
  footnote: 2,
  footnoteStrong: 2,
  caption: 2,
};

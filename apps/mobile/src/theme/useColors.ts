import { useColorScheme } from 'react-native';

import { type Colors, COLORS_BY_SCHEME } from './colors';

/** The app follows the system theme. */
export function useThemeName(): 'dark' | 'light' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useThemeName()];
}

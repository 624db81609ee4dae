import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { RADIUS } from './radius';
import { SHADOWS } from './shadows';
import { SIZES, SPACING } from './spacing';
import { TEXT_STYLES } from './textStyles';

const SHARED_TOKENS = {
  spacing: SPACING,
  sizes: SIZES,
  radius: RADIUS,
  shadows: SHADOWS,
  textStyles: TEXT_STYLES,
};

export type Theme = typeof SHARED_TOKENS & { isDark: boolean; colors: Colors };

export const LIGHT_THEME: Theme = { ...SHARED_TOKENS, isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { ...SHARED_TOKENS, isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that reads the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return () => (useTheme().isDark ? darkStyles : lightStyles);
}

import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from '.';

/** Extends `DefaultTheme`, because Paper's Babel plugin bundles the whole library for `MD3DarkTheme`. */
export function createPaperTheme({ isDark, colors, textStyles }: Theme): MD3Theme {
  const { card } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: textStyles.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onHue,
      primaryContainer: colors.tint.primary,
      onPrimaryContainer: colors.primary,
      secondary: colors.navy,
      onSecondary: colors.onHue,
      secondaryContainer: colors.tint.navy,
      onSecondaryContainer: colors.navy,
      error: colors.danger,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Poppins_700Bold };

export const TEXT_STYLES = {
  figure: { fontFamily: 'Poppins_700Bold', fontSize: 30, lineHeight: 38 },
  screenTitle: { fontFamily: 'Poppins_700Bold', fontSize: 24, lineHeight: 32 },
  compactTitle: { fontFamily: 'Poppins_700Bold', fontSize: 20, lineHeight: 28 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 28 },
  rowTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, { fontFamily: keyof typeof FONT_FILES; fontSize: number; lineHeight: number }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The `maxFontSizeMultiplier` of headers, buttons, tags and icons. Content follows the system without a limit. */
export const MAX_CHROME_FONT_SCALE = 1.4;

import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createI18n, findLanguage } from '@/i18n/createI18n';
import type { Preferences } from '@/redux/settingsSlice';
import { useServices } from '@/services/ServicesContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme';
import { createPaperTheme } from '@/theme/paperTheme';

/** Provides the language and the theme that `preferences` and the system settings select. */
export function AppearanceProvider({
  preferences,
  children,
}: {
  preferences: Preferences;
  children: ReactNode;
}): ReactElement {
  const { getLocales, setColorScheme } = useServices();
  const systemAppearance = useColorScheme();
  const appearance = preferences.appearance === 'system' ? systemAppearance : preferences.appearance;
  const theme = appearance === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = preferences.language === 'system' ? findLanguage(getLocales()) : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    setColorScheme(preferences.appearance);
  }, [setColorScheme, preferences.appearance]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}

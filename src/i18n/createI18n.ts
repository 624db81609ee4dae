import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/domain/primitives';

import { getTranslation, type Translation } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getTranslation(language) } },
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes the translated string.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the first supported language among the BCP 47 tags in `locales`, or English. */
export function findLanguage(locales: readonly string[]): Language {
  const supportedLanguages = locales.flatMap((locale) =>
    LANGUAGES.filter((language) => locale.split('-')[0] === language),
  );
  return supportedLanguages[0] ?? 'en';
}

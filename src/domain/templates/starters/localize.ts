import type { Language } from '../../primitives';

/** Selects one of two texts. A template stores plain text, so a starter is translated once, when it is copied. */
export type Localize = (english: string, german: string) => string;

export function createLocalize(language: Language): Localize {
  return (english, german) => ({ en: english, de: german })[language];
}

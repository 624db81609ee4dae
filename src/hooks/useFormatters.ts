import { useTranslation } from 'react-i18next';

import { findLanguage } from '@/i18n/createI18n';
import { FORMATTERS, type Formatters } from '@/i18n/formatters';

export function useFormatters(): Formatters {
  return FORMATTERS[findLanguage([useTranslation().i18n.language])];
}

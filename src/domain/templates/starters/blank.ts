import type { TemplateContent } from '../../entities/template';
import type { Language } from '../../primitives';
import { createLocalize } from './localize';

/** Has one section, so that the first step is to add a field. */
export function createBlankTemplate(language: Language): TemplateContent {
  const title = createLocalize(language)('General', 'Allgemeines');
  return {
    kind: 'custom',
    title: '',
    isGpsRequired: false,
    schema: { sections: [{ key: 'general', title, fields: [] }] },
  };
}

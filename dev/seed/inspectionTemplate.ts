import type { TemplateContent } from '@/domain/entities/template';

/** A short form with a condition, a photo and a signature. */
export const STAIRWELL_INSPECTION: TemplateContent = {
  kind: 'inspection',
  title: 'Stairwell inspection',
  isGpsRequired: false,
  schema: {
    sections: [
      {
        key: 'condition',
        title: 'Condition',
        fields: [
          { key: 'hasDamage', label: 'Any damage?', type: 'yes_no', required: true },
          {
            key: 'damage',
            label: 'Describe the damage',
            type: 'text',
            required: true,
            showIf: { key: 'hasDamage', equals: true },
          },
          { key: 'brokenLampCount', label: 'Broken lamps', type: 'number', required: true, min: 0, max: 50 },
          { key: 'notes', label: 'Notes', type: 'text', required: false },
        ],
      },
      {
        key: 'evidence',
        title: 'Evidence',
        fields: [
          { key: 'photo', label: 'Photo of the stairwell', type: 'photo', required: true },
          { key: 'signature', label: 'Inspector', type: 'signature', required: false },
        ],
      },
    ],
  },
};

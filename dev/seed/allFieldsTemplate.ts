import type { TemplateContent } from '@/domain/entities/template';

/** Every field type and section option in one form. */
export const ALL_FIELDS_TEMPLATE: TemplateContent = {
  kind: 'tenant_change',
  title: 'Flat check',
  isGpsRequired: false,
  schema: {
    sections: [
      {
        key: 'general',
        title: 'General',
        description: 'Fill this in with the tenant present.',
        fields: [
          {
            key: 'occasion',
            label: 'Occasion',
            type: 'single_choice',
            required: true,
            options: ['Move-in', 'Move-out', 'Pre-inspection'],
          },
          { key: 'date', label: 'Date', type: 'date', required: true },
          { key: 'isSwept', label: 'Swept', type: 'yes_no', required: true },
          { key: 'temperature', label: 'Temperature', type: 'number', required: false, min: -40, max: 2000 },
          {
            key: 'weather',
            label: 'Weather',
            type: 'single_choice',
            required: false,
            options: ['Sun', 'Cloud', 'Rain', 'Snow', 'Ice', 'Storm'],
          },
          {
            key: 'extras',
            label: 'Included',
            type: 'multi_choice',
            required: false,
            options: ['Cellar', 'Parking space', 'Garden'],
          },
          { key: 'stamp', label: 'On site', type: 'gps_stamp', required: false },
        ],
      },
      {
        key: 'rooms',
        title: 'Rooms',
        isRepeatable: true,
        instanceNames: ['Kitchen', 'Bathroom', 'Bedroom'],
        fields: [
          {
            key: 'condition',
            label: 'Condition',
            type: 'checklist',
            required: true,
            options: ['Walls', 'Floor', 'Windows', 'Sockets and switches'],
          },
        ],
      },
      {
        key: 'meters',
        title: 'Meters',
        fields: [{ key: 'meter', label: 'Meter', type: 'meter_reading', required: false }],
      },
      {
        key: 'result',
        title: 'Result',
        fields: [
          { key: 'defects', label: 'Other defects', type: 'defect_list', required: false },
          { key: 'notes', label: 'Notes', type: 'text', required: false },
          { key: 'photo', label: 'Photos', type: 'photo', required: false },
          { key: 'tenant', label: 'Tenant', type: 'signature', required: false, canDecline: true },
        ],
      },
    ],
  },
};

import type { TemplateContent } from '@/domain/entities/template';

/** A template that the demo company built itself. */
export const SMOKE_ALARM_TEMPLATE: TemplateContent = {
  kind: 'custom',
  title: 'Smoke alarm test',
  isGpsRequired: false,
  schema: {
    sections: [
      {
        key: 'alarms',
        title: 'Alarms',
        isRepeatable: true,
        instanceNames: ['Hallway', 'Living room', 'Bedroom'],
        fields: [
          {
            key: 'alarmChecklist',
            label: 'Test',
            type: 'checklist',
            required: true,
            options: ['Test tone sounds', 'Openings clear', 'Firmly mounted'],
          },
          { key: 'replacementDate', label: 'Replace by', type: 'date', required: false },
        ],
      },
      {
        key: 'confirmation',
        title: 'Confirmation',
        fields: [
          { key: 'tenantSignature', label: 'Tenant', type: 'signature', required: true, canDecline: true },
        ],
      },
    ],
  },
};

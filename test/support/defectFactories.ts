import type { SubmittedForm } from '@/domain/defects/defectRecords';
import type { Attachment } from '@/domain/entities/attachment';
import type { FormSchema } from '@/domain/forms/schema';
import type { DefectCheck, FormValues } from '@/domain/forms/values';

import { createField } from './domainFactories';

export function createTestDefectCheck(outcome: DefectCheck['outcome']): DefectCheck {
  return {
    outcome,
    location: 'Stairs · Handrail',
    description: 'Handrail is loose',
    severity: 'danger',
    reportedAt: Date.parse('2027-01-04T12:00Z'),
  };
}

export function createRoomsSchema(itemLabels = ['Walls', 'Floor']): FormSchema {
  const fields = [createField('condition', 'checklist', { options: itemLabels })];
  return { sections: [{ key: 'rooms', title: 'Rooms', isRepeatable: true, fields }] };
}

export function createSubmittedForm(
  schema: FormSchema,
  values: FormValues,
  attachments: Attachment[] = [],
): SubmittedForm {
  return { template: { templateId: 'template', schema }, values, attachments };
}

import { getChildKey } from '@/domain/forms/valueKeys';
import type { FormValue } from '@/domain/forms/values';

import { createTemplateContent } from './seedInspection';

export const CHECKLIST_FORM = createTemplateContent([
  { key: 'stairs', label: 'Stairs', type: 'checklist', required: false, options: ['Handrail'] },
  { key: 'position', label: 'Position', type: 'gps_stamp', required: false },
]);

export const LOOSE_HANDRAIL: Record<string, FormValue> = {
  [getChildKey('stairs', 0)]: { rating: 'defect', note: 'Loose', severity: 'urgent' },
};
